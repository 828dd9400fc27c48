import { buildTermLookups } from '../../src/db/termLookup';

const FAIR_TEXT = {
  exhibitorText: '\nlakeview\n\nlakeside\n',
  boothText: '\na-12\na12\n',
  words: [],
};

test('a substring is looked up only in the table that contains it', () => {
  expect(
    buildTermLookups([['lakevew', 'lakeview'], ['a12']], FAIR_TEXT),
  ).toMatchObject([
    { exhibitorSubstrings: ['lakeview'], boothSubstrings: [] },
    { exhibitorSubstrings: [], boothSubstrings: ['a12'] },
  ]);
});

test('a substring that contains another one of its term is not looked up', () => {
  const [lookup] = buildTermLookups([['lakeview', 'lake']], FAIR_TEXT);

  expect(lookup.exhibitorSubstrings).toEqual(['lake']);
});
