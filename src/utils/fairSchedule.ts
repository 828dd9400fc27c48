import type { Fair } from '../api/types';
import { countDaysFromToday } from './dateFormat';

/** A fair is upcoming until `endsAt`. */
export function isFairUpcoming(fair: Fair): boolean {
  return Date.parse(fair.endsAt) > Date.now();
}

type FairPhase = 'before' | 'during' | 'after';

export function getFairPhase(fair: Fair, now: number): FairPhase {
  if (now < Date.parse(fair.startsAt)) {
    return 'before';
  }
  return now < Date.parse(fair.endsAt) ? 'during' : 'after';
}

/** Sorts upcoming fairs soonest first and past fairs latest first. */
export function groupFairs(fairs: Fair[]): { upcoming: Fair[]; past: Fair[] } {
  const sortedFairs = [...fairs].sort(
    (left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt),
  );

  return {
    upcoming: sortedFairs.filter(isFairUpcoming),
    past: sortedFairs.filter(fair => !isFairUpcoming(fair)).reverse(),
  };
}

/** Returns the upcoming fairs that take invite requests, soonest first. */
export function listRecruitingFairs(fairs: Fair[]): Fair[] {
  return groupFairs(fairs).upcoming.filter(fair => fair.hasRecruiterAccess);
}

/** Describes when an upcoming fair starts, in its own time zone. */
export function formatCountdown(fair: Fair): string {
  if (Date.parse(fair.startsAt) <= Date.now()) {
    return 'Happening now';
  }
  const dayCount = countDaysFromToday(fair.startsAt, fair.timeZone);
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}
