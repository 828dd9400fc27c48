import { FakeKeyValueStore } from '../../dev/standIns/FakeKeyValueStore';
import { ServerClock } from '../../src/api/ServerClock';
import { listFollowUps } from '../../src/db/followUpQueries';
import { updateVisit } from '../../src/db/visitRepository';
import { buildExhibitor, buildFair } from '../support/factories';
import { buildOffer, storeSeekerInterviews } from '../support/seekerInterviews';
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

describe('an interview', () => {
  async function listFollowUpsAt(timestamp, status) {
    const database = await openTestDatabase();
    await storeCatalog(database, fair, {});
    await database.runInTransaction(transaction =>
      storeSeekerInterviews(transaction, [buildOffer(2, { status })]),
    );
    return listFollowUps(database.reader, Date.parse(timestamp));
  }

  test('counts as met, also after its exhibitor has withdrawn', async () => {
    expect(await listFollowUpsAt(fair.endsAt, 'accepted')).toMatchObject([
      { exhibitor: { name: 'Cedar Ridge', fairName: fair.name } },
    ]);
  });

  test('does not count before it starts', async () => {
    expect(await listFollowUpsAt(fair.startsAt, 'accepted')).toEqual([]);
  });

  test.each(['offered', 'declined', 'canceled'])(
    'does not count when %s',
    async status => {
      expect(await listFollowUpsAt(fair.endsAt, status)).toEqual([]);
    },
  );
});
