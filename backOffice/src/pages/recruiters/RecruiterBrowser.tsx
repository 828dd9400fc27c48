import { Button, Card, Group, SegmentedControl, Stack } from '@mantine/core';
import { type JSX, useMemo, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { formatNumber } from '../../utils/format';
import { buildSearchText, createMatcher } from '../../utils/search';
import type { Recruiter } from './recruiterApi';
import { RecruiterTable } from './RecruiterTable';

const PAGE_SIZE = 50;

const STATUSES_BY_FILTER = {
  All: ['sending', 'invited', 'joined', 'bounced', 'revoked'],
  Invited: ['sending', 'invited'],
  Joined: ['joined'],
  Bounced: ['bounced'],
} satisfies Record<string, Recruiter['status'][]>;

type Filter = keyof typeof STATUSES_BY_FILTER;

const DEFAULT_VIEW = {
  query: '',
  filter: 'All' as Filter,
  rowCount: PAGE_SIZE,
};

function applyFilter(recruiters: Recruiter[], filter: Filter): Recruiter[] {
  const statuses: string[] = STATUSES_BY_FILTER[filter];
  return recruiters.filter(({ status }) => statuses.includes(status));
}

interface RecruiterBrowserProps {
  recruiters: Recruiter[];
  onReinvite: (recruiter: Recruiter) => void;
}

/** The table with its search and filters. */
export function RecruiterBrowser({
  recruiters,
  onReinvite,
}: RecruiterBrowserProps): JSX.Element {
  const [view, setView] = useState(DEFAULT_VIEW);
  const searchTexts = useMemo(
    () =>
      recruiters.map(({ name, email, accountEmail, exhibitorName }) =>
        buildSearchText([name, email, accountEmail, exhibitorName]),
      ),
    [recruiters],
  );
  const isMatch = createMatcher(view.query);
  const searchResults = recruiters.filter((_, index) =>
    isMatch(searchTexts[index]!),
  );
  const matches = applyFilter(searchResults, view.filter);
  const hiddenCount = matches.length - view.rowCount;

  return (
    <Stack>
      <Group justify="space-between" gap="sm">
        <SearchField
          label="Search people or exhibitors"
          value={view.query}
          onChange={query => setView({ ...view, query, rowCount: PAGE_SIZE })}
        />
        <SegmentedControl
          aria-label="Show"
          value={view.filter}
          data={(Object.keys(STATUSES_BY_FILTER) as Filter[]).map(filter => ({
            value: filter,
            label: `${filter} ${formatNumber(applyFilter(searchResults, filter).length)}`,
          }))}
          onChange={filter =>
            setView({ ...view, filter: filter as Filter, rowCount: PAGE_SIZE })
          }
        />
      </Group>
      <Card padding={0}>
        {matches.length > 0 ? (
          <RecruiterTable
            recruiters={matches.slice(0, view.rowCount)}
            onReinvite={onReinvite}
          />
        ) : (
          <EmptyState
            icon="search"
            title="No recruiters match"
            message="Try fewer words, or another filter."
            action={
              <Button variant="default" onClick={() => setView(DEFAULT_VIEW)}>
                Show all recruiters
              </Button>
            }
          />
        )}
      </Card>
      {hiddenCount > 0 && (
        <Button
          variant="default"
          mx="auto"
          onClick={() =>
            setView({ ...view, rowCount: view.rowCount + PAGE_SIZE })
          }
        >
          Show more ({formatNumber(hiddenCount)})
        </Button>
      )}
    </Stack>
  );
}
