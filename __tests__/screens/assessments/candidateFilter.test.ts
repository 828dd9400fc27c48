import {
  applyFilter,
  DEFAULT_FILTER,
  listCertAreas,
} from '../../../src/screens/assessments/candidateFilter';
import { groupByCandidate } from '../../../src/screens/assessments/candidates';
import {
  findMatchingDetail,
  getSearchFields,
} from '../../../src/screens/assessments/candidateSearch';
import { createTextSearch, parseQuery } from '../../../src/utils/textSearch';
import { buildAssessment, buildSeekerDetails } from '../../support/assessments';

const candidates = groupByCandidate([
  buildAssessment({
    seeker: buildSeekerDetails({
      displayName: 'José Nguyễn',
      email: 'jn@example.org',
      certArea: 'Math, Physics',
      university: 'Rice University',
    }),
    seekerCode: 'K7MQ4X',
    overall: 3,
    followUp: 'maybe',
  }),
  buildAssessment({
    walkUpContact: '(512) 555-0100',
    overall: 5,
    followUp: 'interview',
    comment: 'Coaches track',
  }),
  buildAssessment({
    seeker: buildSeekerDetails({ displayName: 'Mei Larsen', certArea: 'math' }),
    seekerCode: 'ABC234',
    overall: 3,
  }),
]);
const [jose, sam, mei] = candidates;

function filterCandidates(filter) {
  return applyFilter(candidates, { ...DEFAULT_FILTER, ...filter });
}

test.each([
  ['a name, ignoring case and accents', 'JOSE NGUYEN', jose],
  ['a profile code', 'k7mq', jose],
  ['a certification area', 'physics', jose],
  ['an e-mail address', 'jn@example', jose],
  ['a university', 'rice', jose],
  ["a walk-up's phone number", '5550100', sam],
  ['a comment', 'track', sam],
])('searches %s', (_field, query, expected) => {
  expect(createTextSearch(candidates, getSearchFields)(query).items).toEqual([
    expected,
  ]);
});

test('finds the comment that explains a match', () => {
  expect(findMatchingDetail(sam, parseQuery('sam track'))).toBe(
    'Coaches track',
  );
});

test('combines follow-up values with OR', () => {
  expect(filterCandidates({ followUps: ['maybe', 'interview'] })).toEqual([
    jose,
    sam,
  ]);
});

test('combines certification area and follow-up with AND', () => {
  expect(
    filterCandidates({ certAreas: ['math'], followUps: ['none'] }),
  ).toEqual([mei]);
});

test('counts each certification area of a profile, ignoring case', () => {
  expect(listCertAreas(candidates)).toEqual([
    { key: 'math', label: 'Math', candidateCount: 2 },
    { key: 'physics', label: 'Physics', candidateCount: 1 },
  ]);
});

test('sorts by average rating, newest first in a tie', () => {
  expect(filterCandidates({ sortOrder: 'rating' })).toEqual([sam, jose, mei]);
});

test('sorts a candidate with a rejected assessment first', () => {
  const [rejected] = groupByCandidate([
    buildAssessment({
      syncState: { status: 'rejected', errorCode: 'invalid', message: 'No.' },
    }),
  ]);

  expect(applyFilter([jose, rejected], DEFAULT_FILTER)).toEqual([
    rejected,
    jose,
  ]);
});
