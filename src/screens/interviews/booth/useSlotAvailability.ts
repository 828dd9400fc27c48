import { useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '../../../api/ApiError';
import { listCandidateSchedules } from '../../../db/offerRepository';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSession } from '../../../hooks/useSession';
import type { Slot } from '../interviewSlots';
import { lookUpSeeker } from './lookUpSeeker';
import { type ConflictGetter, createConflictGetter } from './slotAvailability';
import type { Booth } from './useBooth';
import { useUpcomingSlots } from './useUpcomingSlots';

interface SlotRequest {
  interviewId: string;
  interviewerId: string;
  /** Null for a walk-up. */
  seekerCode: string | null;
}

export interface SlotAvailability {
  /** Those that have not started. Undefined until the stored busy times are read. */
  slots: Slot[] | undefined;
  getConflict: ConflictGetter;
  /** What is known of the candidate's busy times. */
  scheduleState: 'current' | 'checking' | 'stored' | 'unknown';
  isAccessClosed: boolean;
}

/** Uses the busy times on the phone at once, and refreshes them if the server is reachable. */
export function useSlotAvailability(
  booth: Booth,
  { interviewId, interviewerId, seekerCode }: SlotRequest,
): SlotAvailability {
  const { fairId } = booth.membership;
  const session = useSession();
  const isOffline = useIsOffline();
  const slots = useUpcomingSlots(booth);
  const { data: schedules } = useDatabaseQuery({
    queryKey: ['candidateSchedules', fairId, seekerCode],
    queryFn: reader => listCandidateSchedules(reader, fairId, seekerCode ?? ''),
    gcTime: 0,
  });
  const lookup = useQuery({
    queryKey: ['scheduleLookup', fairId, seekerCode],
    queryFn: () => lookUpSeeker(session, fairId, seekerCode ?? ''),
    enabled: seekerCode !== null && !isOffline,
    staleTime: 0,
    gcTime: 0,
  });

  function getScheduleState(): SlotAvailability['scheduleState'] {
    if (seekerCode === null || lookup.isSuccess) {
      return 'current';
    }
    if (lookup.isFetching) {
      return 'checking';
    }
    return schedules?.length ? 'stored' : 'unknown';
  }

  const scheduleState = getScheduleState();
  return {
    slots: schedules && slots,
    getConflict: createConflictGetter({
      entries: booth.entries,
      interviewId,
      interviewerId,
      schedules: schedules ?? [],
      isLookupCurrent: scheduleState === 'current',
    }),
    scheduleState,
    isAccessClosed: hasErrorCode(lookup.error, 'access_window_closed'),
  };
}
