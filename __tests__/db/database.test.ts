import { setTimeout as sleep } from 'node:timers/promises';

import { eq, sql } from 'drizzle-orm';

import { getCursor, setCursor } from '../../src/db/cursorRepository';
import type { Database } from '../../src/db/database';
import { booths, exhibitors, favorites } from '../../src/db/schema';
import { openTestDatabase } from '../support/testDatabase';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function startFailingTransaction() {
  return database
    .runInTransaction(async transaction => {
      await setCursor(transaction, 'rolledBack', 'value');
      await sleep(10);
      throw new Error('Failed');
    })
    .catch(error => error);
}

test('a rollback does not discard a concurrent write', async () => {
  await Promise.all([
    startFailingTransaction(),
    database.runInTransaction(transaction =>
      setCursor(transaction, 'committed', 'value'),
    ),
  ]);

  expect(await getCursor(database.reader, 'committed')).toBe('value');
});

test('a read does not see an uncommitted write', async () => {
  startFailingTransaction();
  await sleep(5);

  expect(await getCursor(database.reader, 'rolledBack')).toBeUndefined();
});

test('a commit reports the tables that it wrote', async () => {
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await database.runInTransaction(transaction =>
    setCursor(transaction, 'key', 'value'),
  );

  expect(listener.mock.calls).toEqual([[new Set(['cursors'])]]);
});

test('a rollback reports nothing', async () => {
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await startFailingTransaction();

  expect(listener).not.toHaveBeenCalled();
});

test('a reader records the tables of joins and subqueries', async () => {
  const readTableNames = new Set<string>();

  await database
    .createReader(readTableNames)
    .select()
    .from(exhibitors)
    .leftJoin(booths, eq(booths.id, exhibitors.boothId))
    .where(sql`exists (select 1 from ${favorites})`);

  expect(readTableNames).toEqual(
    new Set(['exhibitors', 'booths', 'favorites']),
  );
});
