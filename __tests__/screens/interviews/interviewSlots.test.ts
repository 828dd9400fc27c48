import {
  decodeBusySlots,
  encodeBusySlots,
  listSlots,
} from '../../../src/screens/interviews/interviewSlots';
import { formatTime } from '../../../src/utils/dateFormat';
import { buildFair } from '../../support/factories';

function formatSlots(interviewsStartAt: string, interviewsEndAt: string) {
  const fair = buildFair({
    timeZone: 'America/Chicago',
    interviewsStartAt,
    interviewsEndAt,
  });
  return listSlots(fair).map(({ startMs }) =>
    formatTime(new Date(startMs).toISOString(), fair.timeZone).replace(
      /\s/g,
      ' ',
    ),
  );
}

test('omits a last slot that does not fit', () => {
  expect(
    formatSlots('2030-04-13T13:00-05:00', '2030-04-13T14:20-05:00'),
  ).toEqual(['1:00 PM', '1:30 PM']);
});

test('has no slot in the hour that daylight saving skips', () => {
  expect(
    formatSlots('2030-03-10T01:30-06:00', '2030-03-10T04:00-05:00'),
  ).toEqual(['1:30 AM', '3:00 AM', '3:30 AM']);
});

test('has no slots when interviews are off', () => {
  expect(listSlots(buildFair({ hasInterviews: false }))).toEqual([]);
});

test('reads back the busy slots of a QR link', () => {
  const fair = buildFair();
  const slots = listSlots(fair).filter(({ index }) =>
    [0, 3, 10].includes(index),
  );

  expect(decodeBusySlots(fair, encodeBusySlots(slots))).toEqual(slots);
});

test('ignores malformed busy slots', () => {
  expect(decodeBusySlots(buildFair(), '..-1.zzzz.%')).toEqual([]);
});
