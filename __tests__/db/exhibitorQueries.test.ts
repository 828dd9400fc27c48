import { getCatalogOverview } from '../../src/db/catalogOverview';
import { searchExhibitors } from '../../src/db/exhibitorSearch';
import { EMPTY_FILTERS } from '../../src/db/exhibitorSearchCriteria';
import { booths, exhibitors } from '../../src/db/schema';
import { openUserDatabase } from '../../src/session/userDatabase';
import { buildMatchCriteria } from '../../src/utils/profileMatch';
import {
  buildBooth,
  buildExhibitor,
  buildFair,
  FAIR_ID,
} from '../support/factories';
import { createSqliteDriver, storeCatalog } from '../support/testDatabase';

const BOOTH = buildBooth({ label: 'A-12' });
const ALDER = 'Alder-Cedar Academy';
const BAYOU = 'Bayou ISD';
const LAKEVIEW = 'Lakeview Unified School District';
const MATHIS = 'Mathis ISD';
const BRIGID = 'St. Brigid’s';
const EXHIBITORS = [
  {
    name: ALDER,
    type: 'charter',
    subjects: ['Mathematics'],
    openPositions: 90,
  },
  {
    name: BAYOU,
    city: 'Houston',
    subjects: ['Secondary Math', 'Special Ed'],
    openPositions: 2,
  },
  {
    name: LAKEVIEW,
    subjects: ['Math Education', 'Robotics'],
    gradeLevels: ['High school'],
  },
  { name: MATHIS, subjects: ['Art'] },
  { name: BRIGID, type: 'private', subjects: ['Math'], boothId: BOOTH.id },
].map(buildExhibitor);

let driver;
let database;

beforeEach(async () => {
  driver = await createSqliteDriver();
  database = await openUserDatabase(driver, 'test');
  await storeCatalog(database, buildFair(), {
    exhibitors: EXHIBITORS,
    booths: [BOOTH],
  });
});

afterEach(() => database.close());

async function runSearch(filters, { sort = 'name', certArea = '' } = {}) {
  const { facetValues, fairText } = await getCatalogOverview(
    database.reader,
    FAIR_ID,
  );
  const { rows, isApproximate } = await searchExhibitors(
    database.reader,
    {
      fairId: FAIR_ID,
      filters: { ...EMPTY_FILTERS, ...filters },
      sort,
      matchCriteria: buildMatchCriteria(facetValues.subjects, {
        certArea,
        gradePrefs: [],
      }),
      rowLimit: 10,
    },
    fairText,
  );
  return { names: rows.map(row => row.name), rows, isApproximate };
}

test.each([
  ['charter math', [ALDER]],
  ['math houston', [BAYOU]],
  ['math special', [BAYOU]],
  ['sped', [BAYOU]],
  ['st brigid', [BRIGID]],
  ['alder cedar', [ALDER]],
  ['lakeview school', [LAKEVIEW]],
  ['a12', [BRIGID]],
  ['booth A-12', [BRIGID]],
  ['private school', [BRIGID]],
  ['high school math', [LAKEVIEW]],
  ['mathematics', [ALDER, BAYOU, LAKEVIEW, BRIGID]],
  ['mathem', [ALDER, BAYOU, LAKEVIEW, BRIGID]],
  ['art', [MATHIS]],
])('%j matches as typed', async (query, names) => {
  expect(await runSearch({ query })).toMatchObject({
    names,
    isApproximate: false,
  });
});

test.each([
  ['lakevew', [LAKEVIEW]],
  ['math huston', [BAYOU]],
  ['chartr', [ALDER]],
  ['mathmatics', [ALDER, BAYOU, LAKEVIEW, BRIGID]],
])('%j matches near spellings', async (query, names) => {
  expect(await runSearch({ query })).toMatchObject({
    names,
    isApproximate: true,
  });
});

test('correctly spelled words with no common exhibitor find nothing', async () => {
  expect((await runSearch({ query: 'art houston' })).names).toEqual([]);
});

test('the spellings of a subject are one filter value, the commonest first', async () => {
  const { facetValues } = await getCatalogOverview(database.reader, FAIR_ID);

  expect(facetValues.subjects).toEqual([
    'Math',
    'Art',
    'Robotics',
    'Special education',
  ]);
});

test('a subject filter finds every spelling', async () => {
  const { names } = await runSearch({ subjects: ['Math'] });

  expect(names).toEqual([ALDER, BAYOU, LAKEVIEW, BRIGID]);
});

test('best match puts two fitting subjects above one with more openings', async () => {
  const { rows } = await runSearch(
    {},
    { sort: 'bestMatch', certArea: 'Math, SPED' },
  );

  expect(rows.slice(0, 2)).toMatchObject([
    { name: BAYOU, matchingSubjects: ['Math', 'Special education'] },
    { name: ALDER, matchingSubjects: ['Math'] },
  ]);
});

test('a fair stored before the vocabulary gains it when the database opens', async () => {
  await database.runInTransaction(async transaction => {
    await transaction
      .update(exhibitors)
      .set({ searchText: '', subjectNames: [], vocabularyVersion: 0 });
    await transaction.update(booths).set({ searchText: 'a-12' });
  });
  await database.close();

  database = await openUserDatabase(driver, 'test');

  const { names } = await runSearch({
    query: 'a12 brigids',
    subjects: ['Math'],
  });
  expect(names).toEqual([BRIGID]);
});
