import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';
import { SkeletonList } from './Skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
}

/** Renders the data of `query`, or its skeleton or error state. */
export function QueryContent<Data>({
  query,
  children,
  skeleton = <SkeletonList />,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <ScrollContent>
        <ErrorState error={query.error} onRetry={() => query.refetch()} />
      </ScrollContent>
    );
  }
  return skeleton;
}
