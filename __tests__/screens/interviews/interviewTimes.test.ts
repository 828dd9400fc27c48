import { formatSlotTime } from '../../../src/screens/interviews/interviewTimes';

test.each([
  ['2030-11-03T05:30:00Z', '12:30 AM'],
  ['2030-11-03T06:30:00Z', '1:30 AM CDT'],
  ['2030-11-03T07:30:00Z', '1:30 AM CST'],
])(
  'on the day that daylight saving time ends, %s reads %s',
  (timestamp, expected) => {
    expect(
      formatSlotTime(timestamp, 'America/Chicago').replace(/\s/g, ' '),
    ).toBe(expected);
  },
);
