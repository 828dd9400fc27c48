import {
  createConflictGetter,
  listNearestFreeSlots,
} from '../../../src/screens/interviews/booth/slotAvailability';
import { RECRUITER_ID } from '../../support/assessments';
import {
  buildBoothEntry,
  buildSlot,
  markAsPending,
  markAsRejected,
} from '../../support/boothInterviews';

const SLOTS = [0, 1, 2, 3, 4].map(buildSlot);

function createGetter(overrides) {
  return createConflictGetter({
    entries: [],
    interviewId: 'offer',
    interviewerId: RECRUITER_ID,
    schedules: [],
    isLookupCurrent: false,
    ...overrides,
  });
}

function buildSchedule(source: string, slotIndex: number) {
  return { source, busyStarts: [buildSlot(slotIndex).startMs] };
}

test.each([
  ['a synced offer', buildBoothEntry()],
  ['an unsent offer', markAsPending(buildBoothEntry())],
])("%s blocks the interviewer's slot", (_, entry) => {
  expect(createGetter({ entries: [entry] })(buildSlot(0))).toEqual({
    label: 'Interviewer busy',
    isBlocking: true,
  });
});

test.each([
  ["a colleague's interview", buildBoothEntry({ interviewerId: 'colleague' })],
  ['a declined offer', buildBoothEntry({ status: 'declined' })],
  ['a rejected offer', markAsRejected(buildBoothEntry())],
])('%s leaves the slot free', (_, entry) => {
  expect(createGetter({ entries: [entry] })(buildSlot(0))).toBeNull();
});

test.each([
  ['lookup', true, true],
  ['lookup', false, false],
  ['qrCode', true, false],
])(
  'a busy time from %s, with isLookupCurrent %s, has isBlocking %s',
  (source, isLookupCurrent, isBlocking) => {
    const getConflict = createGetter({
      schedules: [buildSchedule(source, 0)],
      isLookupCurrent,
    });

    expect(getConflict(buildSlot(0))).toEqual({
      label: 'Candidate busy',
      isBlocking,
    });
  },
);

test('an interview does not conflict with its own slot', () => {
  const getConflict = createGetter({
    entries: [buildBoothEntry({ id: 'offer' })],
    schedules: [buildSchedule('lookup', 0)],
    isLookupCurrent: true,
  });

  expect(getConflict(buildSlot(0))).toBeNull();
});

test('suggests the slots around a rejected one, the later one first', () => {
  const getConflict = createGetter({
    entries: [markAsRejected(buildBoothEntry({ id: 'offer', slotIndex: 2 }))],
  });

  const slots = listNearestFreeSlots(SLOTS, getConflict, buildSlot(2).startMs);

  expect(slots.map(({ index }) => index)).toEqual([3, 1, 4, 0]);
});
