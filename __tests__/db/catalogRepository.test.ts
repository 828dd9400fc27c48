import { FakeKeyValueStore } from '../../dev/standIns/FakeKeyValueStore';
import { ServerClock } from '../../src/api/ServerClock';
import { getExhibitorSummary } from '../../src/db/catalogRepository';
import type { Database } from '../../src/db/database';
import { exhibitors } from '../../src/db/schema';
import { updateVisit } from '../../src/db/visitRepository';
import { buildExhibitor, buildFair } from '../support/factories';
import { openTestDatabase, storeCatalog } from '../support/testDatabase';

const fair = buildFair();

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

test("a snapshot with more values than SQLite's parameter limit is stored", async () => {
  await storeCatalog(database, fair, {
    exhibitors: Array.from({ length: 3000 }, () => buildExhibitor()),
  });

  expect(await database.reader.$count(exhibitors)).toBe(3000);
});

test("a snapshot leaves another fair's rows unchanged", async () => {
  const exhibitor = buildExhibitor();
  await storeCatalog(database, fair, { exhibitors: [exhibitor] });

  await storeCatalog(database, buildFair({ id: 'otherFair' }), {});

  expect(await database.reader.select().from(exhibitors)).toMatchObject([
    exhibitor,
  ]);
});

test("getExhibitorSummary takes a withdrawn exhibitor's name from its visit", async () => {
  const exhibitor = buildExhibitor({ name: 'Lakeview Charter' });
  const clock = new ServerClock(new FakeKeyValueStore());
  await storeCatalog(database, fair, { exhibitors: [exhibitor] });
  await database.runInTransaction(transaction =>
    updateVisit(
      transaction,
      { exhibitorId: exhibitor.id, isVisited: true },
      clock,
    ),
  );

  await storeCatalog(database, fair, {});

  expect(
    await getExhibitorSummary(database.reader, exhibitor.id),
  ).toMatchObject({
    name: 'Lakeview Charter',
    fairName: fair.name,
  });
});

test('getExhibitorSummary returns a placeholder for an unknown exhibitor', async () => {
  expect(await getExhibitorSummary(database.reader, 'unknown')).toMatchObject({
    id: 'unknown',
    name: 'Withdrawn exhibitor',
  });
});
