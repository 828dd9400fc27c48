import type { JSX } from 'react';
import { Outlet, useParams } from 'react-router';

import { PageHeader } from '../components/PageHeader';
import { QueryContent } from '../components/QueryContent';
import { useFairs } from '../hooks/useFair';
import { FairSwitcher } from './FairSwitcher';
import { Frame, type NavigationItem } from './Frame';
import { NotFoundPage } from './NotFoundPage';

/** `items` have paths relative to the fair. */
export function FairLayout({
  items,
}: {
  items: NavigationItem[];
}): JSX.Element {
  const { fairId } = useParams();
  const fairsQuery = useFairs();
  const fair = fairsQuery.data?.find(({ id }) => id === fairId);
  return (
    <Frame
      fairItems={items.map(item => ({
        ...item,
        path: `/fairs/${fairId}/${item.path}`,
      }))}
    >
      {fairsQuery.data && fair ? (
        <>
          <FairSwitcher fairs={fairsQuery.data} currentFair={fair} />
          {/* The key discards a page's state when the fair changes. */}
          <Outlet key={fair.id} context={fair} />
        </>
      ) : (
        <>
          {!fairsQuery.data && <PageHeader title="Fair" />}
          <QueryContent query={fairsQuery}>
            {() => <NotFoundPage />}
          </QueryContent>
        </>
      )}
    </Frame>
  );
}
