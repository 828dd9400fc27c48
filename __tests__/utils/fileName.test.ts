import { buildFileName } from '../../src/utils/fileName';

test('joins the parts as ASCII slugs', () => {
  expect(buildFileName(['Spring Fair 2027', 'École St. José'], 'csv')).toBe(
    'spring-fair-2027_ecole-st-jose.csv',
  );
});

test('removes path separators', () => {
  expect(buildFileName(['../K-12/Charter'], 'csv')).toBe('k-12-charter.csv');
});

test('omits a part with no ASCII letters', () => {
  expect(buildFileName(['李明', 'Notes'], 'csv')).toBe('notes.csv');
});

test('truncates a long part', () => {
  expect(buildFileName(['a'.repeat(300)], 'csv')).toBe(`${'a'.repeat(60)}.csv`);
});
