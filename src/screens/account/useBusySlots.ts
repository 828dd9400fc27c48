import { SEEKER_SCOPE_ID } from '../../db/interviewSyncRepository';
import { useActiveFair } from '../../hooks/useActiveFair';
import { useNow } from '../../hooks/useNow';
import { holdsSlot, listSlots, type Slot } from '../interviews/interviewSlots';
import { isUnbooked } from '../interviews/interviewStatus';
import { useInterviews } from '../interviews/useInterviews';

/** The active fair's slots that the seeker's interviews hold and that have not ended. */
export function useBusySlots(): Slot[] {
  const fair = useActiveFair();
  const now = useNow();
  const { data: entries = [] } = useInterviews(SEEKER_SCOPE_ID);
  if (fair === null) {
    return [];
  }
  const startTimes = entries
    .filter(entry => !isUnbooked(entry) && holdsSlot(entry.interview))
    .map(({ interview }) => Date.parse(interview.startsAt));
  return listSlots(fair).filter(
    ({ startMs, endMs }) => endMs > now && startTimes.includes(startMs),
  );
}
