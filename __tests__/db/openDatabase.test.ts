import { sql } from 'drizzle-orm';

import { getCursor } from '../../src/db/cursorRepository';
import { migrationScripts } from '../../src/db/migrationScripts';
import { findNote } from '../../src/db/noteRepository';
import { openDatabase } from '../../src/db/openDatabase';
import { tips } from '../../src/db/schema';
import type { SqliteDriver } from '../../src/services/services';
import { createSqliteDriver } from '../support/testDatabase';
import version1Rows from './fixtures/version1Rows.sql';

const FILE_NAME = 'stored.db';
const ADD_COLUMN_SCRIPT = 'alter table notes add added_column text';

let driver: SqliteDriver;

/** Stores a file as the first schema version left it. */
beforeEach(async () => {
  driver = await createSqliteDriver();
  const script = `${migrationScripts[0]}--> statement-breakpoint\n${version1Rows}`;
  await (await openDatabase(driver, FILE_NAME, [script])).close();
});

test('the current schema reads the data of the first version', async () => {
  const { reader } = await openDatabase(driver, FILE_NAME, migrationScripts);

  expect(await getCursor(reader, 'notes')).toBe('stored cursor');
  expect(await findNote(reader, 'cedar')).toMatchObject({
    text: 'Unsent note',
    baseRevision: 7,
    replacedTexts: ['Older text'],
    syncState: { status: 'pending' },
  });
});

test('tips of the first version stay readable and are pulled again', async () => {
  const { reader } = await openDatabase(driver, FILE_NAME, migrationScripts);

  expect(await reader.select().from(tips)).toMatchObject([
    { title: 'Shoes', audience: 'all' },
  ]);
  expect(await getCursor(reader, 'tips:spring')).toBe('unknown');
});

test('a later migration runs once and keeps the data', async () => {
  const scripts = [...migrationScripts, ADD_COLUMN_SCRIPT];
  await (await openDatabase(driver, FILE_NAME, scripts)).close();

  const { reader } = await openDatabase(driver, FILE_NAME, scripts);

  expect(
    await reader.values(sql`select text, added_column from notes`),
  ).toEqual([['Unsent note', null]]);
});

test('a failed migration leaves the file unchanged', async () => {
  const scripts = [
    ...migrationScripts,
    'delete from notes',
    'invalid statement',
  ];
  await expect(openDatabase(driver, FILE_NAME, scripts)).rejects.toThrow();

  const { reader } = await openDatabase(driver, FILE_NAME, migrationScripts);

  expect(await findNote(reader, 'cedar')).toMatchObject({
    text: 'Unsent note',
  });
});

test('a file of a newer schema version is refused', async () => {
  await (
    await openDatabase(driver, FILE_NAME, [
      ...migrationScripts,
      ADD_COLUMN_SCRIPT,
    ])
  ).close();

  await expect(
    openDatabase(driver, FILE_NAME, migrationScripts),
  ).rejects.toThrow('user_version');
});
