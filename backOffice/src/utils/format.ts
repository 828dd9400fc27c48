const LOCALE = 'en-US';
const NUMBER_FORMAT = new Intl.NumberFormat(LOCALE);

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns "1 booth" or "1,200 booths". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "Apr 12, 2030". */
export function formatDate(timestamp: string, timeZone?: string): string {
  return new Date(timestamp).toLocaleDateString(LOCALE, {
    dateStyle: 'medium',
    timeZone,
  });
}

/** Returns "Apr 12, 2030, 9:00 AM". */
export function formatDateTime(timestamp: string, timeZone?: string): string {
  return new Date(timestamp).toLocaleString(LOCALE, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
}

/** Returns "Fri, Apr 12, 2030, 9:00 AM – 3:00 PM CDT". */
export function formatTimeRange({
  startsAt,
  endsAt,
  timeZone,
}: Record<'startsAt' | 'endsAt' | 'timeZone', string>): string {
  return new Intl.DateTimeFormat(LOCALE, {
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone,
  }).formatRange(new Date(startsAt), new Date(endsAt));
}
