import Papa from 'papaparse';

import { buildCsv, buildCsvFileName } from '../../src/utils/csv';

function roundTripCell(cell) {
  const csv = buildCsv({ header: ['Value', 'End'], rows: [[cell, 'end']] });
  return Papa.parse(csv, { delimiter: ',' }).data[1][0];
}

describe('buildCsv', () => {
  test('starts with a byte order mark and separates records with CRLF', () => {
    const csv = buildCsv({ header: ['Name', 'Rating'], rows: [['Ada', 5]] });

    expect(csv).toBe('\uFEFFName,Rating\r\nAda,5');
  });

  test('writes null as an empty cell', () => {
    expect(roundTripCell(null)).toBe('');
  });

  test.each([
    'José Nguyễn',
    '李明',
    'Rivera, Jordan',
    'Said "yes".\nCoaches track, too.\nCall Friday.',
    'Grades 6-8 + algebra',
  ])('preserves %j', cell => {
    expect(roundTripCell(cell)).toBe(cell);
  });

  test.each([
    '=1+1',
    '+1+1',
    '-1+1',
    '@SUM(A1)',
    '\t=1+1',
    '  =1+1',
    '＝1+1',
    '=1+1\nsecond line',
    '234E56',
  ])('prefixes %j with an apostrophe so that it stays text', cell => {
    expect(roundTripCell(cell)).toBe(`'${cell}`);
  });
});

describe('buildCsvFileName', () => {
  test('joins the parts as ASCII slugs', () => {
    expect(buildCsvFileName('Spring Fair 2027', 'École St. José')).toBe(
      'spring-fair-2027_ecole-st-jose.csv',
    );
  });

  test('removes path separators', () => {
    expect(buildCsvFileName('../K-12/Charter')).toBe('k-12-charter.csv');
  });

  test('omits a part with no ASCII letters', () => {
    expect(buildCsvFileName('李明', 'Notes')).toBe('notes.csv');
  });

  test('truncates a long part', () => {
    expect(buildCsvFileName('a'.repeat(300))).toBe(`${'a'.repeat(60)}.csv`);
  });
});
