import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDayHeading,
  formatSortableDateTime,
} from '../../src/utils/dateFormat';

const LOS_ANGELES = 'America/Los_Angeles';

/** ICU versions differ in the space that precedes AM and PM. */
function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

afterEach(() => jest.useRealTimers());

test('formats one instant by the time zone that it is given', () => {
  expect(formatDate('2027-04-14T03:00:00Z', LOS_ANGELES)).toBe('Apr 13');
  expect(formatDate('2027-04-14T03:00:00Z', 'Asia/Tokyo')).toBe('Apr 14');
});

test('formats a date with its time', () => {
  expect(
    normalizeSpaces(formatDateTime('2027-04-13T17:42:00Z', LOS_ANGELES)),
  ).toBe('Apr 13, 10:42 AM');
});

test('shows the hours of a range within one local day', () => {
  const range = formatDateRange(
    '2027-04-13T16:00:00Z',
    '2027-04-14T01:00:00Z',
    LOS_ANGELES,
  );

  expect(normalizeSpaces(range)).toBe('Tue, Apr 13, 2027 · 9:00 AM – 6:00 PM');
});

test('shows both dates of a range over several days', () => {
  const range = formatDateRange(
    '2027-04-13T16:00:00Z',
    '2027-04-14T22:00:00Z',
    LOS_ANGELES,
  );

  expect(range).toBe('Tue, Apr 13, 2027 – Wed, Apr 14, 2027');
});

test.each([
  ['2027-03-15T07:10:00Z', 'Today'],
  ['2027-03-14T08:10:00Z', 'Yesterday'],
  ['2027-03-14T07:50:00Z', 'Sat, Mar 13, 2027'],
])(
  'heads %s with "%s" just after a 23-hour day',
  (timestamp, expectedHeading) => {
    jest.useFakeTimers({ now: new Date('2027-03-15T07:30:00Z') });

    expect(formatDayHeading(timestamp, LOS_ANGELES)).toBe(expectedHeading);
  },
);

test.each([
  ['2027-04-04T07:05:00Z', '2027-04-04 00:05'],
  ['2027-04-04T06:05:00Z', '2027-04-03 23:05'],
])('formats %s for sorting as "%s"', (timestamp, expectedText) => {
  expect(formatSortableDateTime(timestamp, LOS_ANGELES)).toBe(expectedText);
});

test('shows the phone’s own time and zone when the time zone is unknown', () => {
  const timestamp = '2027-04-13T15:42:00.000Z';
  const phoneTime = new Date(timestamp).toLocaleTimeString('en-US', {
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });

  expect(formatDateRange(timestamp, timestamp, 'Future/Zone')).toContain(
    phoneTime,
  );
});
