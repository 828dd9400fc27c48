import { FakeKeyValueStore } from '../../dev/standIns/FakeKeyValueStore';
import { ServerClock } from '../../src/api/ServerClock';
import { listFollowUps } from '../../src/db/followUpQueries';
import { updateVisit } from '../../src/db/visitRepository';
import { buildExhibitor, buildFair } from '../support/factories';
import { openTestDatabase, storeCatalog } from '../support/testDatabase';

const fair = buildFair();
const exhibitor = buildExhibitor({ name: 'Cedar Ridge' });

async function openDatabaseWithVisit() {
  const database = await openTestDatabase();
  await storeCatalog(database, fair, { exhibitors: [exhibitor] });
  await database.runInTransaction(transaction =>
    updateVisit(
      transaction,
      { exhibitorId: exhibitor.id, isVisited: true },
      new ServerClock(new FakeKeyValueStore()),
    ),
  );
  return database;
}

test('has a contact address that the organizer added after the visit', async () => {
  const database = await openDatabaseWithVisit();
  const contactEmail = 'jobs@example.org';

  await storeCatalog(database, fair, {
    exhibitors: [{ ...exhibitor, contactEmail }],
  });

  expect(await listFollowUps(database.reader)).toMatchObject([
    { exhibitor: { contactEmail } },
  ]);
});

test('keeps the name of a withdrawn exhibitor', async () => {
  const database = await openDatabaseWithVisit();

  await storeCatalog(database, fair, { exhibitors: [] });

  expect(await listFollowUps(database.reader)).toMatchObject([
    { exhibitor: { name: 'Cedar Ridge' } },
  ]);
});
