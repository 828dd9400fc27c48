import type { Interview } from '../../api/types';
import { hasSameStart } from '../../db/interviewChangeRepository';
import { TEMPORARY_REJECTION_CODES } from '../../db/interviewSyncRepository';
import type { SeekerInterview } from '../../db/seekerInterviewQueries';
import { MILLISECONDS_PER_MINUTE } from '../../utils/dateFormat';
import { holdsSlot } from '../interviews/interviewSlots';
import { isUnbooked } from '../interviews/interviewStatus';

const REMINDER_LEAD_MINUTES = 10;

export function hasEnded({ endsAt }: Interview, now: number): boolean {
  return Date.parse(endsAt) <= now;
}

/** Rounds up, so the result is 0 or less only once `timestamp` has passed. */
export function countMinutesUntil(timestamp: string, now: number): number {
  return Math.ceil((Date.parse(timestamp) - now) / MILLISECONDS_PER_MINUTE);
}

export function isOpenOffer(
  { interview }: SeekerInterview,
  now: number,
): boolean {
  return interview.status === 'offered' && !hasEnded(interview, now);
}

export function isBooked(entry: SeekerInterview): boolean {
  return holdsSlot(entry.interview) && !isUnbooked(entry);
}

function isAccepted(entry: SeekerInterview): boolean {
  return entry.interview.status === 'accepted' && !isUnbooked(entry);
}

/** Returns the accepted interview that is under way or starts next. `entries` are sorted by start. */
export function findNextInterview(
  entries: SeekerInterview[],
  now: number,
): SeekerInterview | undefined {
  return entries.find(
    entry => isAccepted(entry) && !hasEnded(entry.interview, now),
  );
}

/** Returns the accepted interview that starts within `REMINDER_LEAD_MINUTES`. */
export function findDueInterview(
  entries: SeekerInterview[],
  now: number,
): SeekerInterview | undefined {
  return entries.find(entry => {
    const minuteCount = countMinutesUntil(entry.interview.startsAt, now);
    return (
      isAccepted(entry) &&
      minuteCount > 0 &&
      minuteCount <= REMINDER_LEAD_MINUTES
    );
  });
}

/** Returns another interview that holds the slot of `interview`. */
export function findConflict(
  entries: SeekerInterview[],
  interview: Pick<Interview, 'id' | 'startsAt'>,
): SeekerInterview | undefined {
  return entries.find(
    entry =>
      entry.interview.id !== interview.id &&
      isBooked(entry) &&
      hasSameStart(entry.interview, interview),
  );
}

/** Whether `entry` has a change to announce that no offer card shows. */
export function hasInterviewUpdate(
  entry: SeekerInterview,
  now: number,
): boolean {
  return Boolean(entry.change?.previous) && !isOpenOffer(entry, now);
}

/** An answer that reached a restored server before its offer is retried, so it does not count. */
export function hasRejectedEdit({ syncState }: SeekerInterview): boolean {
  return (
    syncState.status === 'rejected' &&
    !TEMPORARY_REJECTION_CODES.includes(syncState.errorCode)
  );
}
