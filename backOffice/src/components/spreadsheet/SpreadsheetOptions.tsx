import { Button, NativeSelect, SimpleGrid, Stack, Text } from '@mantine/core';
import { omit } from 'es-toolkit/object';
import { type JSX, useState } from 'react';

import type { Schemas } from '../../api/types';
import { SectionCard } from '../SectionCard';
import { ColumnSelect } from './ColumnSelect';
import {
  isLayoutComplete,
  isSheetUndecided,
  type SpreadsheetField,
  type SpreadsheetSettings,
  type TextEncoding,
} from './spreadsheetSettings';

const ENCODING_OPTIONS: { value: TextEncoding; label: string }[] = [
  { value: '', label: 'Not sure' },
  { value: 'windows-1252', label: 'Windows' },
  { value: 'macintosh', label: 'Macintosh' },
  { value: 'cp437', label: 'MS-DOS (United States)' },
  { value: 'cp850', label: 'MS-DOS (Western Europe)' },
];

interface SpreadsheetOptionsProps {
  fields: SpreadsheetField[];
  /** Absent while the file's encoding is unknown. */
  layout: Schemas['TableLayout'] | undefined;
  /** The headers that the import does not use, once a dry run has told them. */
  ignoredColumns?: string[];
  settings: SpreadsheetSettings;
  onChange: (settings: SpreadsheetSettings) => void;
}

/** Shows which column holds which field, and lets the organizer correct sheet, encoding and columns. */
export function SpreadsheetOptions({
  fields,
  layout,
  ignoredColumns = [],
  settings,
  onChange,
}: SpreadsheetOptionsProps): JSX.Element {
  const [isExpanded, setIsExpanded] = useState(false);
  const isComplete = layout !== undefined && isLayoutComplete(fields, layout);
  const hasColumns = layout !== undefined && !isSheetUndecided(layout);
  const showsColumns = hasColumns && (isExpanded || !isComplete);
  const showsSheets = layout !== undefined && layout.sheetNames.length > 1;
  const showsEncodings =
    !layout || layout.hasAssumedEncoding || settings.encoding !== '';
  const importedLabels = fields
    .filter(field => layout?.matchingHeaders[field.name])
    .map(field => field.label);

  function chooseColumn(field: SpreadsheetField, header: string | null): void {
    setIsExpanded(true);
    onChange({
      ...settings,
      columnMapping:
        header === null && field.isAutomatic
          ? omit(settings.columnMapping, [field.name])
          : { ...settings.columnMapping, [field.name]: header },
    });
  }

  return (
    <SectionCard
      title="Columns"
      description={
        isComplete
          ? `To import: ${importedLabels.join(', ')}`
          : 'Tell us how to read this file.'
      }
      actions={
        isComplete && (
          <Button
            variant="default"
            aria-expanded={isExpanded}
            onClick={() => setIsExpanded(!isExpanded)}
          >
            {isExpanded ? 'Hide columns' : 'Change columns'}
          </Button>
        )
      }
    >
      <Stack>
        {(showsSheets || showsEncodings) && (
          <SimpleGrid minColWidth="14rem">
            {showsSheets && (
              <NativeSelect
                label="Sheet"
                value={layout.sheetName ?? ''}
                error={!hasColumns && 'Choose a sheet'}
                data={[
                  ...(hasColumns ? [] : [{ value: '', label: 'Choose…' }]),
                  ...layout.sheetNames,
                ]}
                onChange={({ currentTarget: { value } }) =>
                  onChange({ ...settings, sheetName: value, columnMapping: {} })
                }
              />
            )}
            {showsEncodings && (
              <NativeSelect
                label="Encoding"
                value={settings.encoding}
                data={ENCODING_OPTIONS}
                onChange={({ currentTarget: { value } }) =>
                  onChange({ ...settings, encoding: value as TextEncoding })
                }
              />
            )}
          </SimpleGrid>
        )}
        {showsColumns && (
          <SimpleGrid minColWidth="14rem">
            {fields.map(field => (
              <ColumnSelect
                key={field.name}
                field={field}
                layout={layout}
                chosenHeader={settings.columnMapping[field.name]}
                onChange={header => chooseColumn(field, header)}
              />
            ))}
          </SimpleGrid>
        )}
        {isComplete && (
          <Text size="sm" c="dimmed">
            {ignoredColumns.length > 0
              ? `Not imported and never stored: ${ignoredColumns.join(', ')}`
              : 'Only the imported columns are stored.'}
          </Text>
        )}
      </Stack>
    </SectionCard>
  );
}
