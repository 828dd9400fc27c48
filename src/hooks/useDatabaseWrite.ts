import { useCallback } from 'react';

import type { ServerClock } from '../api/ServerClock';
import type { Transaction } from '../db/database';
import { useSession } from './useSession';

export type RepositoryWrite<TInput, TResult> = (
  transaction: Transaction,
  input: TInput,
  clock: ServerClock,
) => Promise<TResult>;

export type DatabaseWrite<TInput, TResult = void> = (
  input: TInput,
) => Promise<TResult>;

/** Binds a repository function to a transaction of the session's database. */
export function useDatabaseWrite<TInput, TResult>(
  write: RepositoryWrite<TInput, TResult>,
): DatabaseWrite<TInput, TResult> {
  const { clock, database } = useSession();
  return useCallback(
    input =>
      database.runInTransaction(transaction =>
        write(transaction, input, clock),
      ),
    [clock, database, write],
  );
}
