import {
  hashKey,
  type Query,
  QueryClient,
  type QueryFilters,
  type QueryFunctionContext,
} from '@tanstack/react-query';

const readTableNamesByQuery = new WeakMap<Query, Set<string>>();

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

/** Returns the set in which a running query records the tables that it reads. */
export function trackReadTables({
  client,
  queryKey,
}: QueryFunctionContext): Set<string> {
  const tableNames = new Set<string>();
  const query = client.getQueryCache().get(hashKey(queryKey))!;
  readTableNamesByQuery.set(query, tableNames);
  return tableNames;
}

/** Matches the queries that read one of `tableNames`. */
export function matchTableQueries(
  tableNames: ReadonlySet<string>,
): QueryFilters {
  return {
    predicate: query =>
      [...tableNames].some(name => readTableNamesByQuery.get(query)?.has(name)),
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
