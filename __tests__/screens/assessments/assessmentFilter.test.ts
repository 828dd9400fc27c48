import {
  applyFilter,
  DEFAULT_FILTER,
  filterByOwnership,
} from '../../../src/screens/assessments/assessmentFilter';
import {
  buildAssessment,
  buildSeekerDetails,
  RECRUITER_ID,
} from '../../support/assessments';

const jose = buildAssessment({
  seeker: buildSeekerDetails({ displayName: 'José Nguyễn' }),
  seekerCode: 'K7MQ4X',
  overall: 3,
  followUp: 'maybe',
});
const sam = buildAssessment({
  overall: 5,
  followUp: 'interview',
  comment: 'Coaches track',
});
const mei = buildAssessment({
  walkUpName: 'Mei Larsen',
  overall: 3,
  recruiterId: 'colleague',
});
const NEWEST_FIRST = [jose, sam, mei];

test.each([
  ['a name, ignoring case and accents', 'JOSE NGUYEN', jose],
  ['a profile code', 'k7mq', jose],
  ['a certification area', 'math', jose],
  ['a comment', 'track', sam],
])('searches %s', (_field, searchText, expected) => {
  expect(applyFilter(NEWEST_FIRST, DEFAULT_FILTER, searchText)).toEqual([
    expected,
  ]);
});

test('combines follow-up values with OR', () => {
  const filter = { ...DEFAULT_FILTER, followUps: ['maybe', 'interview'] };

  expect(applyFilter(NEWEST_FIRST, filter, '')).toEqual([jose, sam]);
});

test('combines search and follow-up with AND', () => {
  const filter = { ...DEFAULT_FILTER, followUps: ['interview'] };

  expect(applyFilter(NEWEST_FIRST, filter, 'jose')).toEqual([]);
});

test('sorts by overall rating, newest first in a tie', () => {
  const filter = { ...DEFAULT_FILTER, sortOrder: 'rating' };

  expect(applyFilter(NEWEST_FIRST, filter, '')).toEqual([sam, jose, mei]);
});

test('sorts a rejected assessment first', () => {
  const rejected = buildAssessment({
    syncState: {
      status: 'rejected',
      errorCode: 'invalid',
      message: 'Invalid.',
    },
  });

  expect(applyFilter([jose, rejected], DEFAULT_FILTER, '')).toEqual([
    rejected,
    jose,
  ]);
});

test("'mine' omits colleagues' assessments", () => {
  expect(filterByOwnership(NEWEST_FIRST, 'mine', RECRUITER_ID)).toEqual([
    jose,
    sam,
  ]);
});
