import { getCatalogOverview } from '../../src/db/catalogOverview';
import {
  countFacetValues,
  searchExhibitors,
} from '../../src/db/exhibitorSearch';
import { EMPTY_FILTERS } from '../../src/db/exhibitorSearchCriteria';
import { storeFavorites } from '../../src/db/favoriteRepository';
import {
  BASE_TIMESTAMP,
  buildBooth,
  buildExhibitor,
  buildFair,
  FAIR_ID,
} from '../support/factories';
import { openTestDatabase, storeCatalog } from '../support/testDatabase';

const BOOTH_A2 = buildBooth({ label: 'A2' });
const BOOTH_A10 = buildBooth({ label: 'A10' });
const ALDER = buildExhibitor({
  name: 'Alder',
  type: 'district',
  city: 'Salem',
  subjects: ['Math', 'Applied Math'],
  gradeLevels: ['Elementary'],
  regions: ['Valley'],
  openPositions: 3,
  boothId: BOOTH_A10.id,
});
const BRIGHT = buildExhibitor({
  name: 'bright 100% Academy',
  type: 'charter',
  subjects: ['Math'],
  gradeLevels: ['Middle'],
  regions: ['Coast'],
  startingSalary: 48_000,
});
const ECOLE = buildExhibitor({
  name: 'École St. Mary’s',
  type: 'private',
  subjects: ['French'],
  regions: ['Coast'],
  openPositions: 20,
  startingSalary: 61_000,
  boothId: BOOTH_A2.id,
});
const FERN = buildExhibitor({
  name: 'Fern',
  type: 'charter',
  subjects: ['Art'],
});

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await storeCatalog(database, buildFair(), {
    exhibitors: [FERN, ECOLE, BRIGHT, ALDER],
    booths: [BOOTH_A2, BOOTH_A10],
  });
});

afterEach(() => database.close());

async function runSearch({ filters = {}, ...options } = {}) {
  const { fairText } = await getCatalogOverview(database.reader, FAIR_ID);
  return searchExhibitors(
    database.reader,
    {
      fairId: FAIR_ID,
      filters: { ...EMPTY_FILTERS, ...filters },
      sort: 'name',
      matchCriteria: { subjectGroups: [], gradeLevels: [] },
      rowLimit: 10,
      ...options,
    },
    fairText,
  );
}

async function searchNames(options?) {
  return (await runSearch(options)).rows.map(row => row.name);
}

function listNames(...exhibitors) {
  return exhibitors.map(exhibitor => exhibitor.name);
}

describe('query', () => {
  test.each([
    ['a substring of the name, in any case', 'LDE', [ALDER]],
    ['a name without its accents', 'ecole', [ECOLE]],
    ['a name with a plain apostrophe', "mary's", [ECOLE]],
    ['the city', ' salem ', [ALDER]],
    ['subjects, with each exhibitor once', 'math', [ALDER, BRIGHT]],
    ['the booth label', 'a10', [ALDER]],
    ['% as a literal', '%', [BRIGHT]],
    ['_ as a literal', '_', []],
    ['words in two fields', 'salem alder', [ALDER]],
  ])('matches %s', async (_, query, expected) => {
    expect(await searchNames({ filters: { query } })).toEqual(
      listNames(...expected),
    );
  });

  test('excludes the exhibitors of another fair', async () => {
    const otherFair = buildFair({ id: 'other-fair' });
    await storeCatalog(database, otherFair, {
      exhibitors: [buildExhibitor({ name: 'Alder Two', fairId: otherFair.id })],
    });

    expect(await searchNames({ filters: { query: 'alder' } })).toEqual([
      'Alder',
    ]);
  });
});

describe('filters', () => {
  test('values of one filter combine with OR', async () => {
    const filters = { subjects: ['Art', 'French'] };

    expect(await searchNames({ filters })).toEqual(listNames(ECOLE, FERN));
  });

  test.each([
    [{ type: ['charter'], query: 'math' }],
    [{ regions: ['Coast'], gradeLevels: ['Middle', 'Elementary'] }],
  ])('%j combine with AND', async filters => {
    expect(await searchNames({ filters })).toEqual(listNames(BRIGHT));
  });

  test('favorites only leaves out an exhibitor that was unstarred', async () => {
    await database.runInTransaction(transaction =>
      storeFavorites(transaction, [
        { exhibitorId: FERN.id, isFavorite: true, updatedAt: BASE_TIMESTAMP },
        { exhibitorId: ALDER.id, isFavorite: false, updatedAt: BASE_TIMESTAMP },
      ]),
    );

    expect(await searchNames({ filters: { isFavoritesOnly: true } })).toEqual(
      listNames(FERN),
    );
  });

  test('the result count includes rows past the limit', async () => {
    const { rows, resultCount } = await runSearch({ rowLimit: 2 });

    expect([rows.length, resultCount]).toEqual([2, 4]);
  });

  test('value counts apply the other filters and ignore their own', async () => {
    const filters = { ...EMPTY_FILTERS, type: ['charter'], subjects: ['Art'] };

    expect(
      await countFacetValues(
        database.reader,
        { fairId: FAIR_ID, filters },
        [],
        'subjects',
      ),
    ).toEqual([
      { value: 'Art', exhibitorCount: 1 },
      { value: 'Math', exhibitorCount: 1 },
    ]);
  });
});

describe('sorting', () => {
  test.each([
    ['name', [ALDER, BRIGHT, ECOLE, FERN]],
    ['booth', [ECOLE, ALDER, BRIGHT, FERN]],
    ['openPositions', [ECOLE, ALDER, BRIGHT, FERN]],
    ['startingSalary', [ECOLE, BRIGHT, ALDER, FERN]],
  ])('by %s puts unknown values last', async (sort, expected) => {
    expect(await searchNames({ sort })).toEqual(listNames(...expected));
  });

  test('by best match puts good matches first', async () => {
    const matchCriteria = { subjectGroups: [['Art']], gradeLevels: [] };

    const [firstName] = await searchNames({ sort: 'bestMatch', matchCriteria });

    expect(firstName).toBe('Fern');
  });
});

describe('good match', () => {
  test.each([
    ['needs a fitting subject', [], ['Middle'], []],
    ['is ruled out by other grade levels', ['Math'], ['Middle'], [BRIGHT]],
    ['accepts an exhibitor with no grade levels', ['Art'], ['Middle'], [FERN]],
    ['accepts any grade with no preference', ['Math'], [], [ALDER, BRIGHT]],
  ])('%s', async (_, subjects, gradeLevels, expected) => {
    const { rows } = await runSearch({
      matchCriteria: { subjectGroups: [subjects], gradeLevels },
    });

    expect(
      listNames(...rows.filter(row => row.matchingSubjects.length > 0)),
    ).toEqual(listNames(...expected));
  });
});
