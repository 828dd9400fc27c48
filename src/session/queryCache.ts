import { QueryClient, type QueryFilters } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: string[] };
  }
}

export function createQueryClient(): QueryClient {
  // SQLite needs no network, and a failed request is shown with a retry button.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: options, mutations: options },
  });
}

export function buildMediaQueryKey(mediaUrl: string | null): unknown[] {
  return ['mediaUri', mediaUrl];
}

/** Matches the queries that read one of `tableNames`. */
export function matchTableQueries(
  tableNames: ReadonlySet<string>,
): QueryFilters {
  return {
    predicate: query =>
      query.meta?.tableNames.some(name => tableNames.has(name)) ?? false,
  };
}

export async function reloadQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  // A screen that mounts later must not start from outdated rows.
  queryClient.removeQueries({ ...filters, type: 'inactive' });
  // Invalidation alone reuses a first fetch in progress, which may predate the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
