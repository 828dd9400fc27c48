import Papa from 'papaparse';

import { buildCsv } from '../../src/utils/csv';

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
    'Strengths:\n- algebra\n- coaching',
  ])('preserves %j', cell => {
    expect(roundTripCell(cell)).toBe(cell);
  });

  test.each([
    '=1+1',
    '+1+1',
    '-1+1',
    '@SUM(A1)',
    '  =1+1',
    '＝1+1',
    '=1+1\nsecond line',
    '234E56',
  ])('prefixes %j with an apostrophe so that it stays text', cell => {
    expect(roundTripCell(cell)).toBe(`'${cell}`);
  });

  test.each([
    ['\t=1+1', "'\t'=1+1"],
    ['ok;=1+1', "ok;'=1+1"],
    ['ok; "@SUM(A1)', `ok;' "@SUM(A1)`],
    ['ok\t+1;-1', "ok\t'+1;'-1"],
    ['ok\n=1+1', "ok\n'=1+1"],
    ['ok\n- SUM(A1)', "ok\n'- SUM(A1)"],
  ])(
    'escapes the formula that another separator exposes in %j',
    (cell, expected) => {
      expect(roundTripCell(cell)).toBe(expected);
    },
  );
});
