import { createTextSearch } from '../../src/utils/textSearch';

const RECORDS = [
  ['St. Brigid’s Academy', 'Salem', 'A-12'],
  ['Alder-Cedar Schools', 'Houston', 'A13'],
  ['Lakeview Unified School District', 'San José', null],
  ['100% Prep', 'Austin', 'B 7'],
];
const [BRIGID, ALDER, LAKEVIEW, PREP] = RECORDS;
const search = createTextSearch(RECORDS, record => record);

test.each([
  ['', RECORDS],
  ['KEVIE', [LAKEVIEW]],
  ['jose', [LAKEVIEW]],
  ['st brigid', [BRIGID]],
  ['brigids', [BRIGID]],
  ["St. Brigid's", [BRIGID]],
  ['alder cedar', [ALDER]],
  ['lakeview school', [LAKEVIEW]],
  ['houston, alder', [ALDER]],
  ['alder & cedar', [ALDER]],
  ['a12', [BRIGID]],
  ['a-13', [ALDER]],
  ['b-7', [PREP]],
  ['%', [PREP]],
])('%j matches as typed', (query, items) => {
  expect(search(query)).toMatchObject({ items, isApproximate: false });
});

test.each([
  ['a missing letter', 'huston', [ALDER]],
  ['an extra letter', 'sallem', [BRIGID]],
  ['a wrong letter', 'austen', [PREP]],
  ['swapped letters', 'perp', [PREP]],
  ['two errors in a long word', 'lakevuw', [LAKEVIEW]],
  ['a word that is typed in part', 'lakve', [LAKEVIEW]],
  ['one of two words', 'school huston', [ALDER]],
])('finds near spellings for %s', (_, query, items) => {
  expect(search(query)).toMatchObject({ items, isApproximate: true });
});

test.each([
  ['words of two records', 'alder salem'],
  ['another booth number', 'a14'],
  ['an unrelated word', 'zebra'],
])('finds nothing for %s', (_, query) => {
  expect(search(query)).toMatchObject({ items: [], isApproximate: false });
});

test('a subject’s short name finds its certificate', () => {
  const titles = ['Special Education EC-12', 'Spanish'];

  const { items } = createTextSearch(titles, title => [title])('sped');

  expect(items).toEqual(['Special Education EC-12']);
});
