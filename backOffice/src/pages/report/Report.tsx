import { Card, NativeSelect, Stack, Table, Text } from '@mantine/core';
import { orderBy } from 'es-toolkit/array';
import { type JSX, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { FigureCards } from '../../components/FigureCards';
import { SectionCard } from '../../components/SectionCard';
import { colors } from '../../theme/values';
import { formatCount, formatNumber } from '../../utils/format';
import { BarChart } from './BarChart';
import classes from './Report.module.css';
import {
  buildFigures,
  type ExhibitorStatistics,
  METRICS,
  type Statistics,
} from './statistics';

const MAX_BAR_COUNT = 10;

function ExhibitorTable({
  exhibitors,
}: {
  exhibitors: ExhibitorStatistics[];
}): JSX.Element {
  return (
    <Table
      className={classes.table}
      verticalSpacing="xs"
      horizontalSpacing="xs"
    >
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Exhibitor</Table.Th>
          {METRICS.map(({ key, label }) => (
            <Table.Th key={key}>{label}</Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {exhibitors.map(exhibitor => (
          <Table.Tr key={exhibitor.exhibitorId}>
            <Table.Th scope="row">{exhibitor.name}</Table.Th>
            {METRICS.map(({ key }) => (
              <Table.Td key={key}>{formatNumber(exhibitor[key])}</Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

export function Report({
  statistics,
}: {
  statistics: Statistics;
}): JSX.Element {
  const [metric, setMetric] = useState(METRICS[0]!);
  const figures = buildFigures(statistics);
  if (figures.every(({ value }) => value === 0)) {
    return (
      <Card>
        <EmptyState
          icon="bar-chart-outline"
          title="Nothing to report yet"
          message="Totals appear here once people star exhibitors, visit booths and meet recruiters."
        />
      </Card>
    );
  }
  const exhibitors = orderBy(statistics.exhibitors, [metric.key], ['desc']);
  const areas = statistics.certificationAreas;
  return (
    <Stack>
      <FigureCards figures={figures} />
      <div className={classes.charts}>
        <SectionCard
          title="Job seekers by certification area"
          description={
            areas.length > MAX_BAR_COUNT
              ? `The largest of ${areas.length}; the CSV has all.`
              : 'A person can be in several.'
          }
        >
          <BarChart
            color={colors.accent}
            bars={areas
              .slice(0, MAX_BAR_COUNT)
              .map(({ name, seekerCount }) => ({
                key: name,
                label: name,
                value: seekerCount,
              }))}
          />
        </SectionCard>
        <SectionCard
          title="Top exhibitors"
          description={`By ${metric.label.toLowerCase()}`}
          actions={
            <NativeSelect
              aria-label="Rank exhibitors by"
              data={METRICS.map(({ label }) => label)}
              value={metric.label}
              onChange={event =>
                setMetric(METRICS[event.currentTarget.selectedIndex]!)
              }
            />
          }
        >
          <BarChart
            color={colors.star}
            bars={exhibitors.slice(0, MAX_BAR_COUNT).map(exhibitor => ({
              key: exhibitor.exhibitorId,
              label: exhibitor.name,
              value: exhibitor[metric.key],
            }))}
          />
        </SectionCard>
      </div>
      <SectionCard
        title="All exhibitors"
        description={formatCount(exhibitors.length, 'exhibitor')}
      >
        <ExhibitorTable exhibitors={exhibitors} />
      </SectionCard>
      <Text size="sm" c="dimmed">
        Job seekers are app users who starred, visited, wrote a note, were
        assessed or have an interview. Candidates met counts each person once,
        and includes {formatCount(statistics.walkUpCount, 'walk-up')} without
        the app. Notes and ratings are never shown to organizers.
      </Text>
    </Stack>
  );
}
