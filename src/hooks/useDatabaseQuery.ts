import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Reader } from '../db/database';
import { trackReadTables } from '../session/queryCache';
import { useSession } from './useSession';

interface DatabaseQueryOptions<TRows, TData> extends Pick<
  UseQueryOptions<TRows, Error, TData>,
  'enabled' | 'gcTime' | 'placeholderData' | 'queryKey' | 'select'
> {
  queryFn(reader: Reader): Promise<TRows>;
}

/** Runs `queryFn` again after each commit to a table that it has read. */
export function useDatabaseQuery<TRows, TData = TRows>({
  queryFn,
  ...options
}: DatabaseQueryOptions<TRows, TData>): UseQueryResult<TData> {
  const { database } = useSession();
  return useQuery({
    ...options,
    queryFn: context =>
      queryFn(database.createReader(trackReadTables(context))),
    staleTime: Infinity,
  });
}
