import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';

import { useSelectFair } from '../hooks/useActiveFair';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useFairs } from '../hooks/useFairs';
import { groupFairs } from '../utils/fairSchedule';

/** The user's membership ids before an invite code was submitted, or null when none was. */
type PreviousMembershipIds = string[] | null;

type TrackInvite = (previousMembershipIds: PreviousMembershipIds) => void;

const PreviousMembershipIdsContext = createContext<PreviousMembershipIds>(null);
const TrackInviteContext = createContext<TrackInvite>(() => undefined);

/** Remembers that an invite code was submitted, because the screen that submitted it unmounts on success. */
export function InvitedFairProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [previousMembershipIds, trackInvite] =
    useState<PreviousMembershipIds>(null);

  return (
    <TrackInviteContext value={trackInvite}>
      <PreviousMembershipIdsContext value={previousMembershipIds}>
        {children}
      </PreviousMembershipIdsContext>
    </TrackInviteContext>
  );
}

export function useTrackInvite(): TrackInvite {
  return useContext(TrackInviteContext);
}

/** Activates the fair of the membership that a tracked invite code created. */
export function useSelectInvitedFair(): void {
  const previousMembershipIds = useContext(PreviousMembershipIdsContext);
  const trackInvite = useTrackInvite();
  const { memberships } = useCurrentUser();
  const { fairs } = useFairs();
  const selectFair = useSelectFair();

  useEffect(() => {
    if (!previousMembershipIds || !fairs) {
      return;
    }
    const invitedFair = groupFairs(fairs).upcoming.find(fair =>
      memberships.some(
        ({ id, fairId }) =>
          fairId === fair.id && !previousMembershipIds.includes(id),
      ),
    );
    if (invitedFair) {
      trackInvite(null);
      selectFair(invitedFair);
    }
  }, [previousMembershipIds, fairs, memberships, selectFair, trackInvite]);
}
