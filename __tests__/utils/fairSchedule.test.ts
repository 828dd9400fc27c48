import {
  formatCountdown,
  groupFairs,
  listRecruitingFairs,
} from '../../src/utils/fairSchedule';
import { buildFair } from '../support/factories';

function buildFairOn(date: string, overrides = {}) {
  return buildFair({
    startsAt: `${date}T09:00:00Z`,
    endsAt: `${date}T15:00:00Z`,
    timeZone: 'UTC',
    ...overrides,
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-04-13T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('keeps a fair upcoming until it ends, and lists the nearest fairs first', () => {
  const [older, recent, running, next] = [
    '2026-10-01',
    '2027-04-12',
    '2027-04-13',
    '2027-05-01',
  ].map(date => buildFairOn(date));

  expect(groupFairs([next!, older!, running!, recent!])).toEqual({
    upcoming: [running, next],
    past: [recent, older],
  });
});

test('lists as recruiting only upcoming fairs with recruiter access', () => {
  const recruitingFair = buildFairOn('2027-05-01', {
    hasRecruiterAccess: true,
  });
  const closedFair = buildFairOn('2027-05-01', { hasRecruiterAccess: false });
  const pastFair = buildFairOn('2027-01-01', { hasRecruiterAccess: true });

  expect(listRecruitingFairs([closedFair, recruitingFair, pastFair])).toEqual([
    recruitingFair,
  ]);
});

test.each([
  ['2027-04-13T09:00:00Z', 'Happening now'],
  ['2027-04-13T14:00:00Z', 'Today'],
  ['2027-04-14T09:00:00Z', 'Tomorrow'],
  ['2027-04-20T09:00:00Z', 'In 7 days'],
])('describes a start at %s as "%s"', (startsAt, expectedText) => {
  expect(formatCountdown(buildFair({ startsAt, timeZone: 'UTC' }))).toBe(
    expectedText,
  );
});
