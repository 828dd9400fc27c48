import { findDateConflict } from '../../../src/screens/assessments/entry/fairConflict';
import { buildFair, buildMembership } from '../../support/factories';

function buildFairOn(day: string) {
  return buildFair({
    id: day,
    startsAt: `2030-04-${day}T14:00:00Z`,
    endsAt: `2030-04-${day}T20:00:00Z`,
  });
}

const pastFair = buildFairOn('06');
const todaysFair = buildFairOn('13');
const futureFair = buildFairOn('20');
const fairs = [pastFair, todaysFair, futureFair];

// The evening of the 13th in Chicago, after closing time.
beforeEach(() => jest.useFakeTimers({ now: new Date('2030-04-14T02:00:00Z') }));
afterEach(() => jest.useRealTimers());

test("offers today's fair when the active one has ended", () => {
  expect(findDateConflict(pastFair, fairs, [])).toEqual({
    reason: 'ended',
    otherFair: todaysFair,
  });
});

test('reports nothing on the evening of the active fair', () => {
  expect(findDateConflict(todaysFair, fairs, [])).toBeNull();
});

test("offers today's booth when the active fair has not started", () => {
  const memberships = [buildMembership({ fairId: todaysFair.id })];

  expect(findDateConflict(futureFair, fairs, memberships)).toEqual({
    reason: 'notStarted',
    otherFair: todaysFair,
  });
});

test('reports nothing before a fair when the user has no booth today', () => {
  expect(findDateConflict(futureFair, fairs, [])).toBeNull();
});
