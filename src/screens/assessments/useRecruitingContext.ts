import { useMemo } from 'react';

import type { Fair, Membership } from '../../api/types';
import type { AssessmentScope } from '../../db/assessmentQueries';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFairs } from '../../hooks/useFairs';
import { findMembership } from '../../utils/findMembership';

export interface RecruitingContext {
  fairName: string;
  timeZone: string;
  membership: Membership | null;
  scope: AssessmentScope;
}

/** Shown for an unpublished fair at which the user has lost their membership. */
const UNKNOWN_FAIR_NAME = 'Earlier fair';

/** Describes the user's position at a fair, which may be unpublished. */
export function useRecruitingContext(fairId: string): RecruitingContext {
  const { memberships } = useCurrentUser();
  const { fairs } = useFairs();

  return useMemo(
    () => resolveRecruitingContext(fairId, memberships, fairs),
    [fairId, memberships, fairs],
  );
}

export function resolveRecruitingContext(
  fairId: string,
  memberships: Membership[],
  publishedFairs: Fair[] | undefined,
): RecruitingContext {
  const membership = findMembership(memberships, fairId);
  const fair = publishedFairs?.find(item => item.id === fairId);
  return {
    fairName: fair?.name ?? membership?.fairName ?? UNKNOWN_FAIR_NAME,
    timeZone:
      fair?.timeZone ??
      membership?.fairTimeZone ??
      new Intl.DateTimeFormat().resolvedOptions().timeZone,
    membership,
    scope: { fairId, exhibitorId: membership?.exhibitorId ?? null },
  };
}
