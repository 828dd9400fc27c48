import { NativeSelect } from '@mantine/core';
import type { JSX } from 'react';

import type { Schemas } from '../../api/types';
import classes from './ColumnSelect.module.css';
import { getColumnProblem, type SpreadsheetField } from './spreadsheetSettings';

// A header is never blank, so neither value can be one.
const NO_COLUMN = '';
const UNDECIDED = ' ';

interface ColumnSelectProps {
  field: SpreadsheetField;
  layout: Schemas['TableLayout'];
  /** The organizer's choice, which `layout` may not reflect yet. */
  chosenHeader: string | null | undefined;
  onChange: (header: string | null) => void;
}

export function ColumnSelect({
  field,
  layout,
  chosenHeader,
  onChange,
}: ColumnSelectProps): JSX.Element {
  const problem = getColumnProblem(field, layout);
  const matchingHeader = problem
    ? UNDECIDED
    : layout.matchingHeaders[field.name]?.[0];
  const value =
    (chosenHeader === undefined ? matchingHeader : chosenHeader) ?? NO_COLUMN;
  const example = layout.columns.find(
    ({ header }) => header === value,
  )?.example;
  return (
    <NativeSelect
      label={field.label}
      value={value}
      error={problem}
      description={example && `For example: ${example}`}
      classNames={{ description: classes.example }}
      inputWrapperOrder={['label', 'input', 'description', 'error']}
      onChange={event => onChange(event.currentTarget.value || null)}
    >
      {value === UNDECIDED && <option value={UNDECIDED}>Choose…</option>}
      {!field.isRequired && (
        <option value={NO_COLUMN}>
          {field.isAutomatic ? 'Found automatically' : 'Not imported'}
        </option>
      )}
      {layout.columns.map(({ header }) => (
        <option key={header} value={header}>
          {header}
        </option>
      ))}
    </NativeSelect>
  );
}
