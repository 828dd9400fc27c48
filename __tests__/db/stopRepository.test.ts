import { ServerClock } from '../../src/api/ServerClock';
import {
  listStops,
  setRouteFavorite,
  setRouteTopChoice,
  setVisited,
} from '../../src/db/stopRepository';
import { updateVisit } from '../../src/db/visitRepository';
import {
  buildBooth,
  buildExhibitor,
  buildFair,
  FAIR_ID,
} from '../support/factories';
import { openTestDatabase, storeCatalog } from '../support/testDatabase';

const BOOTHS = ['A1', 'A2', 'A3'].map(label => buildBooth({ label }));
const [FIRST, SECOND, THIRD] = BOOTHS.map(({ id }) =>
  buildExhibitor({ boothId: id }),
);
const NEIGHBOR = buildExhibitor({ boothId: FIRST.boothId });

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await storeCatalog(database, buildFair(), {
    booths: BOOTHS,
    exhibitors: [FIRST, SECOND, THIRD, NEIGHBOR],
  });
});

afterEach(() => database.close());

function runWrite(write, { id }, fields) {
  return database.runInTransaction(transaction =>
    write(transaction, { exhibitorId: id, ...fields }, new ServerClock()),
  );
}

async function starExhibitors(...exhibitors) {
  for (const exhibitor of exhibitors) {
    await runWrite(setRouteFavorite, exhibitor, { isFavorite: true });
  }
}

async function listLabels() {
  return (await listStops(database.reader, FAIR_ID)).map(stop => stop.label);
}

test('a visited stop stays first when an earlier booth is starred', async () => {
  await starExhibitors(SECOND, THIRD);
  await runWrite(setVisited, SECOND, { isVisited: true });

  await starExhibitors(FIRST);

  expect(await listLabels()).toEqual(['A2', 'A1', 'A3']);
});

describe('a visit that stored no number', () => {
  beforeEach(async () => {
    await starExhibitors(SECOND, THIRD);
    await runWrite(updateVisit, SECOND, { isVisited: true });
  });

  test('stays first when an earlier booth is starred', async () => {
    await starExhibitors(FIRST);

    expect(await listLabels()).toEqual(['A2', 'A1', 'A3']);
  });

  test('stays first when another stop becomes a top choice', async () => {
    await runWrite(setRouteTopChoice, THIRD, { isTopChoice: true });

    expect(await listLabels()).toEqual(['A2', 'A3']);
  });
});

test('undoing a visit releases its number', async () => {
  await starExhibitors(SECOND);
  await runWrite(setVisited, SECOND, { isVisited: true });
  await starExhibitors(FIRST);

  await runWrite(setVisited, SECOND, { isVisited: false });

  expect(await listLabels()).toEqual(['A1', 'A2']);
});

test('a top choice is the first stop', async () => {
  await starExhibitors(FIRST, THIRD);

  await runWrite(setRouteTopChoice, THIRD, { isTopChoice: true });

  expect(await listLabels()).toEqual(['A3', 'A1']);
});

test('a stop lists every exhibitor of a shared booth', async () => {
  await starExhibitors(FIRST);

  const [stop] = await listStops(database.reader, FAIR_ID);

  expect(stop.exhibitors).toHaveLength(2);
});
