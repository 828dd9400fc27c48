import { Checkbox, Group } from '@mantine/core';
import { compact, union } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { ExpandableTable } from '../ExpandableTable';
import type { Figure } from '../FigureCards';
import { SectionCard } from '../SectionCard';

const MAX_STATUS_COUNT = 20;

interface SkippedRowsCardProps {
  rows: Schemas['SkippedRow'][];
  acceptedStatuses: string[];
  onChange: (changes: { acceptedStatuses: string[] }) => void;
}

export function buildSkippedFigure(rows: Schemas['SkippedRow'][]): Figure {
  return {
    label: 'Skipped',
    value: rows.length,
    icon: 'eye-off-outline',
    tone: 'warning',
  };
}

/** Lists the rows that an import leaves out, and offers to import those of a status. */
export function SkippedRowsCard({
  rows,
  acceptedStatuses,
  onChange,
}: SkippedRowsCardProps): ReactNode {
  const statuses = union(acceptedStatuses, compact(rows.map(row => row.status)))
    .slice(0, MAX_STATUS_COUNT + acceptedStatuses.length)
    .sort();
  if (rows.length === 0 && statuses.length === 0) {
    return null;
  }
  return (
    <SectionCard title="Skipped rows">
      {rows.length > 0 && (
        <ExpandableTable
          headers={['Row', 'Name', 'Reason']}
          items={rows}
          renderCells={({ row, name, reason }) => [row, name, reason]}
        />
      )}
      {statuses.length > 0 && (
        <Checkbox.Group
          mt="sm"
          label="Import anyway, if the status is"
          value={acceptedStatuses}
          onChange={values => onChange({ acceptedStatuses: values })}
        >
          <Group gap="lg" py="xs">
            {statuses.map(status => (
              <Checkbox key={status} value={status} label={status} />
            ))}
          </Group>
        </Checkbox.Group>
      )}
    </SectionCard>
  );
}
