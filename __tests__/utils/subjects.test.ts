import fs from 'node:fs';
import path from 'node:path';

import { difference, xor } from 'es-toolkit/array';
import Papa from 'papaparse';

import {
  findSubjects,
  resolveSubjects,
  SUBJECT_NAMES,
} from '../../src/utils/subjects';

// The names are those of twelve states' certificates. The
// expected subjects are model-labelled.
const CERTIFICATIONS = Papa.parse(
  fs.readFileSync(
    path.join(__dirname, 'fixtures/certificationNames.csv'),
    'utf8',
  ),
  { header: true, skipEmptyLines: true },
).data.map(row => ({
  name: row.name,
  expected: row.expected_subjects.split('|').filter(Boolean),
  actual: findSubjects(row.name),
}));

test('at least 95% of certification names give exactly their subjects', () => {
  const correctCount = CERTIFICATIONS.filter(
    ({ expected, actual }) => xor(expected, actual).length === 0,
  ).length;

  expect(correctCount / CERTIFICATIONS.length).toBeGreaterThanOrEqual(0.95);
});

test('no certification name gives a false subject', () => {
  expect(
    CERTIFICATIONS.filter(
      ({ expected, actual }) => difference(actual, expected).length > 0,
    ),
  ).toEqual([]);
});

test('the name of each subject gives that subject alone', () => {
  expect(SUBJECT_NAMES.map(findSubjects)).toEqual(
    SUBJECT_NAMES.map(name => [name]),
  );
});

test.each([
  ['Art, Elementary', ['Art']],
  ['Art, Elementary education', ['Art', 'Elementary education']],
  ['Elementary, Art', ['Elementary education', 'Art']],
  ['Science/Biology', ['Biology']],
  ['Biology and General Science', ['Biology', 'Science']],
  ['Middle Childhood Education, Mathematics', ['Math']],
  ['English as an Additional Language', ['ESL']],
  ['Orthopedic Impairments', ['Special education']],
])('%j gives %j', (text, expected) => {
  expect(findSubjects(text)).toEqual(expected);
});

test('an unknown subject stays as typed', () => {
  expect(resolveSubjects(['AVID Elective', 'maths'])).toEqual([
    'AVID Elective',
    'Math',
  ]);
});
