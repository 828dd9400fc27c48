type DateFormatter = (timestamp: string, timeZone: string) => string;

export const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;

/**
 * Android throws for a time zone that is newer than the phone's system. Times
 * then show in the phone's own zone, and name it.
 */
function createDateTimeFormat(
  options: Intl.DateTimeFormatOptions,
  timeZone: string,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    return new Intl.DateTimeFormat(
      'en-US',
      options.hour ? { ...options, timeZoneName: 'short' } : options,
    );
  }
}

/** Caches one Intl.DateTimeFormat per time zone, because constructing one is too slow for list rows. */
function createFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
  const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

  return (timestamp, timeZone) => {
    const format =
      formatsByTimeZone.get(timeZone) ??
      createDateTimeFormat(options, timeZone);
    formatsByTimeZone.set(timeZone, format);
    return format.format(new Date(timestamp));
  };
}

/** "Apr 13" */
export const formatDate = createFormatter({ month: 'short', day: 'numeric' });

/** "Tue, Apr 13, 2027" */
export const formatLongDate = createFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});

/** "10:42 AM" */
export const formatTime = createFormatter({
  hour: 'numeric',
  minute: '2-digit',
});

/** "Apr" */
export const formatMonth = createFormatter({ month: 'short' });

/** "13" */
export const formatDayOfMonth = createFormatter({ day: 'numeric' });

const format24HourTime = createFormatter({
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});
const formatYear = createFormatter({ year: 'numeric' });
const formatMonthNumber = createFormatter({ month: 'numeric' });

/** Counts calendar days since the epoch, so differences ignore daylight saving time. */
function getDayIndex(timestamp: string, timeZone: string): number {
  const midnight = Date.UTC(
    Number(formatYear(timestamp, timeZone)),
    Number(formatMonthNumber(timestamp, timeZone)) - 1,
    Number(formatDayOfMonth(timestamp, timeZone)),
  );
  return midnight / MILLISECONDS_PER_DAY;
}

/** Returns the calendar days from today to `timestamp` in `timeZone`, negative for the past. */
export function countDaysFromToday(
  timestamp: string,
  timeZone: string,
): number {
  const now = new Date().toISOString();
  return getDayIndex(timestamp, timeZone) - getDayIndex(now, timeZone);
}

/** "Apr 13, 10:42 AM" */
export function formatDateTime(timestamp: string, timeZone: string): string {
  return `${formatDate(timestamp, timeZone)}, ${formatTime(timestamp, timeZone)}`;
}

/** "Tue, Apr 13, 2027 · 9:00 AM – 3:00 PM", or both dates when the range spans several days. */
export function formatDateRange(
  startsAt: string,
  endsAt: string,
  timeZone: string,
): string {
  const startDate = formatLongDate(startsAt, timeZone);
  const endDate = formatLongDate(endsAt, timeZone);
  if (startDate !== endDate) {
    return `${startDate} – ${endDate}`;
  }
  return `${startDate} · ${formatTime(startsAt, timeZone)} – ${formatTime(endsAt, timeZone)}`;
}

/** "Today", "Yesterday" or the long date. */
export function formatDayHeading(timestamp: string, timeZone: string): string {
  switch (countDaysFromToday(timestamp, timeZone)) {
    case 0:
      return 'Today';
    case -1:
      return 'Yesterday';
    default:
      return formatLongDate(timestamp, timeZone);
  }
}

/** "2027-04-13 15:42", which spreadsheets read as a date. */
export function formatSortableDateTime(
  timestamp: string,
  timeZone: string,
): string {
  const midnight = new Date(
    getDayIndex(timestamp, timeZone) * MILLISECONDS_PER_DAY,
  );
  return `${midnight.toISOString().slice(0, 10)} ${format24HourTime(timestamp, timeZone)}`;
}

/** "10:42 AM EDT" */
export const formatTimeWithZone = createFormatter({
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
});

/** "Tue, Apr 13" */
export const formatWeekdayDate = createFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});
