import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { Reader } from '../db/database';
import { useSession } from './useSession';

interface DatabaseQueryOptions<TRows, TData> extends Pick<
  UseQueryOptions<TRows, Error, TData>,
  'enabled' | 'gcTime' | 'placeholderData' | 'queryKey' | 'select'
> {
  /** Every table that `queryFn` reads. A commit to one of them runs it again. */
  tables: Table[];
  queryFn(reader: Reader): Promise<TRows>;
}

export function useDatabaseQuery<TRows, TData = TRows>({
  tables,
  queryFn,
  ...options
}: DatabaseQueryOptions<TRows, TData>): UseQueryResult<TData> {
  const { database } = useSession();
  return useQuery({
    ...options,
    queryFn: () => queryFn(database.reader),
    staleTime: Infinity,
    meta: { tableNames: tables.map(getTableName) },
  });
}
