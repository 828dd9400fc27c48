import type { Fair, Membership } from '../../../api/types';
import { countDaysFromToday } from '../../../utils/dateFormat';
import { findMembership } from '../../../utils/findMembership';

/** Why the active fair may be the wrong one for a new assessment. */
export interface FairConflict {
  reason: 'linkedFair' | 'ended' | 'notStarted';
  otherFair: Fair | undefined;
}

/** Counts whole days, because recruiters catch up on assessments after closing time. */
export function hasFairEnded({ endsAt, timeZone }: Fair): boolean {
  return countDaysFromToday(endsAt, timeZone) < 0;
}

function isFairToday(fair: Fair): boolean {
  return (
    countDaysFromToday(fair.startsAt, fair.timeZone) <= 0 && !hasFairEnded(fair)
  );
}

/** Returns null unless the calendar suggests that the recruiter is not at `activeFair`. */
export function findDateConflict(
  activeFair: Fair,
  fairs: Fair[],
  memberships: Membership[],
): FairConflict | null {
  if (isFairToday(activeFair)) {
    return null;
  }
  const todaysFairs = fairs.filter(isFairToday);
  const memberFair = todaysFairs.find(({ id }) =>
    findMembership(memberships, id),
  );
  if (hasFairEnded(activeFair)) {
    return { reason: 'ended', otherFair: memberFair ?? todaysFairs[0] };
  }
  return memberFair ? { reason: 'notStarted', otherFair: memberFair } : null;
}
