import {
  Button,
  Card,
  Group,
  Pagination,
  SegmentedControl,
  Stack,
  Text,
} from '@mantine/core';
import { countBy } from 'es-toolkit/array';
import { type JSX, memo, useMemo, useState } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { formatNumber } from '../../../utils/format';
import type { Exhibitor } from '../exhibitorFields';
import {
  type FilterKey,
  FILTERS,
  indexExhibitors,
  searchExhibitors,
  sortExhibitors,
  type SortKey,
} from './exhibitorQuery';
import { ExhibitorTable } from './ExhibitorTable';

const PAGE_SIZE = 50;

interface View {
  query: string;
  filterKey: FilterKey;
  sortKey: SortKey;
  pageNumber: number;
}

export interface RowDialog {
  type: 'edit' | 'move';
  exhibitorId: string;
}

interface ExhibitorBrowserProps {
  exhibitors: Exhibitor[];
  onOpenDialog: (dialog: RowDialog) => void;
}

/** The table with its search, filters and pages. */
export const ExhibitorBrowser = memo(function ExhibitorBrowserView({
  exhibitors,
  onOpenDialog,
}: ExhibitorBrowserProps): JSX.Element {
  const [view, setView] = useState<View>({
    query: '',
    filterKey: 'all',
    sortKey: 'name',
    pageNumber: 1,
  });
  const index = useMemo(() => indexExhibitors(exhibitors), [exhibitors]);
  const sortedIndex = useMemo(
    () => sortExhibitors(index, view.sortKey),
    [index, view.sortKey],
  );
  const occupantCounts = useMemo(
    () =>
      countBy(
        exhibitors.filter(({ isWithdrawn }) => !isWithdrawn),
        ({ boothId }) => boothId ?? '',
      ),
    [exhibitors],
  );
  const searchResults = searchExhibitors(sortedIndex, view.query);
  const matches = searchResults.filter(FILTERS[view.filterKey].matches);
  const pageCount = Math.ceil(matches.length / PAGE_SIZE);
  const pageNumber = Math.min(view.pageNumber, pageCount);
  const offset = (pageNumber - 1) * PAGE_SIZE;
  const rows = matches.slice(offset, offset + PAGE_SIZE);

  function changeView(changes: Partial<View>): void {
    setView({ ...view, pageNumber: 1, ...changes });
  }

  function showPage(nextPageNumber: number): void {
    changeView({ pageNumber: nextPageNumber });
    scrollTo(0, 0);
  }

  return (
    <Stack>
      <Group justify="space-between" gap="sm">
        <SearchField
          label="Search name, city or booth"
          value={view.query}
          onChange={query => changeView({ query })}
        />
        <SegmentedControl
          aria-label="Show"
          value={view.filterKey}
          data={Object.entries(FILTERS).map(([value, filter]) => ({
            value,
            label: `${filter.label} ${formatNumber(searchResults.filter(filter.matches).length)}`,
          }))}
          onChange={value => changeView({ filterKey: value as FilterKey })}
        />
      </Group>
      <Card padding={0}>
        {rows.length > 0 ? (
          <ExhibitorTable
            exhibitors={rows}
            occupantCounts={occupantCounts}
            sortKey={view.sortKey}
            onSort={sortKey => changeView({ sortKey })}
            onEdit={({ id }) => onOpenDialog({ type: 'edit', exhibitorId: id })}
            onMove={({ id }) => onOpenDialog({ type: 'move', exhibitorId: id })}
          />
        ) : (
          <EmptyState
            icon="search"
            title="No exhibitors match"
            message="Try fewer words, or another filter."
            action={
              <Button
                variant="default"
                onClick={() => changeView({ query: '', filterKey: 'all' })}
              >
                Show all exhibitors
              </Button>
            }
          />
        )}
      </Card>
      {pageCount > 1 && (
        <Group justify="space-between">
          <Text size="sm" c="dimmed">
            {formatNumber(offset + 1)}–{formatNumber(offset + rows.length)} of{' '}
            {formatNumber(matches.length)}
          </Text>
          <Pagination
            size={44}
            radius="pill"
            styles={{ control: { fontSize: 14 } }}
            total={pageCount}
            value={pageNumber}
            getControlProps={control => ({ 'aria-label': `${control} page` })}
            onChange={showPage}
          />
        </Group>
      )}
    </Stack>
  );
});
