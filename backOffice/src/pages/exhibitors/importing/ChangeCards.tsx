import { Text } from '@mantine/core';
import { sortBy } from 'es-toolkit/array';
import { truncate } from 'es-toolkit/compat';
import type { JSX, ReactNode } from 'react';

import type { Schemas } from '../../../api/types';
import { ExpandableTable } from '../../../components/ExpandableTable';
import { SectionCard } from '../../../components/SectionCard';
import { StatusBadge } from '../../../components/StatusBadge';
import { colors, type Tone } from '../../../theme/values';
import {
  type Exhibitor,
  type ExhibitorField,
  FIELD_LABELS,
  TYPE_LABELS,
} from '../exhibitorFields';

type Change = Schemas['ExhibitorChange'];
type FieldValue = Schemas['FieldChange']['new'];

const MAX_VALUE_LENGTH = 120;

/** In the order in which the changes deserve a look. */
const ACTIONS: Record<Change['action'], { label: string; tone: Tone }> = {
  removed: { label: 'Removed', tone: 'danger' },
  restored: { label: 'Listed again', tone: 'warning' },
  updated: { label: 'Changed', tone: 'primary' },
  created: { label: 'New', tone: 'match' },
};

function formatValue(field: string, value: FieldValue): string {
  const text =
    field === 'type' && value
      ? TYPE_LABELS[value as Exhibitor['type']]
      : [value].flat().join(', ');
  return truncate(text, { length: MAX_VALUE_LENGTH }) || 'empty';
}

function getFieldLabel(field: string): string {
  return FIELD_LABELS[field as ExhibitorField];
}

function renderName(name: string): JSX.Element {
  return (
    <Text fz={14} fw={600} c={colors.heading} miw="10rem">
      {name}
    </Text>
  );
}

function renderDetails({ action, fields }: Change): ReactNode {
  const fieldChanges = Object.entries(fields);
  if (action === 'created') {
    const values = fieldChanges
      .filter(([field]) => field !== 'name')
      .map(
        ([field, change]) =>
          `${getFieldLabel(field)}: ${formatValue(field, change.new)}`,
      );
    return (
      <Text size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
        {values.join(' · ')}
      </Text>
    );
  }
  return fieldChanges.map(([field, change]) => (
    <Text key={field} fz={14} style={{ overflowWrap: 'anywhere' }}>
      {getFieldLabel(field)}: <del>{formatValue(field, change.old)}</del> →{' '}
      <b>{formatValue(field, change.new)}</b>
    </Text>
  ));
}

export function ChangesCard({ changes }: { changes: Change[] }): JSX.Element {
  const actionOrder = Object.keys(ACTIONS);
  return (
    <SectionCard title="Changes">
      <ExpandableTable
        headers={['Change', 'Exhibitor', 'Details']}
        items={sortBy(changes, [({ action }) => actionOrder.indexOf(action)])}
        renderCells={change => [
          <StatusBadge tone={ACTIONS[change.action].tone}>
            {ACTIONS[change.action].label}
          </StatusBadge>,
          renderName(change.name),
          renderDetails(change),
        ]}
      />
    </SectionCard>
  );
}

export function KeptEditsCard({
  edits,
}: {
  edits: Schemas['KeptEdit'][];
}): JSX.Element {
  return (
    <SectionCard
      title="Your edits stay"
      description="You changed these here, and their cells are the same as in the last import."
    >
      <ExpandableTable
        headers={['Exhibitor', 'Field', 'Stays', 'In the file']}
        items={edits}
        renderCells={({ name, field, value, fileValue }) => [
          renderName(name),
          getFieldLabel(field),
          formatValue(field, value),
          formatValue(field, fileValue),
        ]}
      />
    </SectionCard>
  );
}
