import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type {
  SqliteConnection,
  SqlValue,
  Unsubscribe,
} from '../services/services';

export type Reader = Pick<
  SqliteRemoteDatabase,
  '$count' | '$with' | 'select' | 'selectDistinct' | 'values' | 'with'
>;

export type Transaction = Reader &
  Pick<SqliteRemoteDatabase, 'delete' | 'insert' | 'run' | 'update'>;

type CommitListener = (writtenTableNames: ReadonlySet<string>) => void;

/** These match the SQL that Drizzle generates, also from an `sql` template. */
const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;
const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/g;

function createQueryBuilder(
  execute: SqliteConnection['execute'],
): SqliteRemoteDatabase {
  return drizzle(
    async (statement, parameters: SqlValue[], method) => {
      const rows = await execute(statement, parameters);
      // For `get`, Drizzle expects the first row itself, or undefined.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // No batch callback. The driver reads `casing` only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

/**
 * One SQLite connection. A connection has no isolation between callers, so a
 * mutex keeps other statements out of an open transaction.
 */
export class Database {
  /** Waits for open transactions: using it inside one is a deadlock. */
  readonly reader: Reader;
  private readonly mutex = new Mutex();
  private readonly commitListeners = new Set<CommitListener>();

  constructor(private readonly connection: SqliteConnection) {
    this.reader = this.createReader();
  }

  /** Returns a reader that adds each table that it reads to `readTableNames`. */
  createReader(readTableNames?: Set<string>): Reader {
    return createQueryBuilder((statement, parameters) => {
      for (const [, tableName] of statement.matchAll(READ_TABLE_PATTERN)) {
        readTableNames?.add(tableName!);
      }
      return this.mutex.runExclusive(() =>
        this.connection.execute(statement, parameters),
      );
    });
  }

  async runInTransaction<TResult>(
    callback: (transaction: Transaction) => Promise<TResult>,
  ): Promise<TResult> {
    const writtenTableNames = new Set<string>();
    const queryBuilder = createQueryBuilder((statement, parameters) => {
      const tableName = WRITTEN_TABLE_PATTERN.exec(statement)?.[1];
      if (tableName !== undefined) {
        writtenTableNames.add(tableName);
      }
      return this.connection.execute(statement, parameters);
    });
    const result = await this.mutex.runExclusive(() =>
      queryBuilder.transaction(callback),
    );
    this.commitListeners.forEach(listener => listener(writtenTableNames));
    return result;
  }

  subscribeToCommits(listener: CommitListener): Unsubscribe {
    this.commitListeners.add(listener);
    return () => this.commitListeners.delete(listener);
  }

  /** Closes the connection after the statements that are already queued. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}
