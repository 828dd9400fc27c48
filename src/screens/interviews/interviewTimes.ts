import {
  countDaysFromToday,
  formatTime,
  formatTimeWithZone,
  formatWeekdayDate,
} from '../../utils/dateFormat';

const MILLISECONDS_PER_HOUR = 3_600_000;

/** The wall-clock time occurs twice in the hour in which daylight saving time ends. */
function isAmbiguous(timestamp: string, timeZone: string): boolean {
  return [-MILLISECONDS_PER_HOUR, MILLISECONDS_PER_HOUR].some(offsetMs => {
    const neighbor = new Date(Date.parse(timestamp) + offsetMs).toISOString();
    return formatTime(neighbor, timeZone) === formatTime(timestamp, timeZone);
  });
}

/** Whether the phone's clock shows another time than the fair's at `timestamp`. */
function isPhoneInOtherZone(timestamp: string, timeZone: string): boolean {
  const phoneZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return formatTime(timestamp, phoneZone) !== formatTime(timestamp, timeZone);
}

/** "1:30 PM", for a grid or a list that names its time zone elsewhere. */
export function formatSlotTime(timestamp: string, timeZone: string): string {
  return isAmbiguous(timestamp, timeZone)
    ? formatTimeWithZone(timestamp, timeZone)
    : formatTime(timestamp, timeZone);
}

/** "1:30 PM", or "1:30 PM EDT" on a phone in another time zone. */
export function formatInterviewTime(
  timestamp: string,
  timeZone: string,
): string {
  return isPhoneInOtherZone(timestamp, timeZone)
    ? formatTimeWithZone(timestamp, timeZone)
    : formatSlotTime(timestamp, timeZone);
}

/** "1:30 PM" today, "Tue, Apr 13, 1:30 PM" on another day. */
export function formatInterviewStart(
  timestamp: string,
  timeZone: string,
): string {
  const time = formatInterviewTime(timestamp, timeZone);
  return countDaysFromToday(timestamp, timeZone) === 0
    ? time
    : `${formatWeekdayDate(timestamp, timeZone)}, ${time}`;
}

/** "Today" or "Tue, Apr 13", followed by " · fair time" on a phone in another time zone. */
export function formatInterviewDay(
  timestamp: string,
  timeZone: string,
): string {
  const day =
    countDaysFromToday(timestamp, timeZone) === 0
      ? 'Today'
      : formatWeekdayDate(timestamp, timeZone);
  return isPhoneInOtherZone(timestamp, timeZone) ? `${day} · fair time` : day;
}
