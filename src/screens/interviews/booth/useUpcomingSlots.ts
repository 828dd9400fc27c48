import { useNow } from '../../../hooks/useNow';
import { listSlots, type Slot } from '../interviewSlots';
import type { Booth } from './useBooth';

/** Returns the slots that have not started. */
export function useUpcomingSlots({ fair }: Booth): Slot[] {
  const nowMs = useNow();
  return fair ? listSlots(fair).filter(slot => slot.startMs > nowMs) : [];
}
