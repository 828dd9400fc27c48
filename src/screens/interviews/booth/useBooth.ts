import { useMemo } from 'react';

import type { Fair, Interviewer, Membership, User } from '../../../api/types';
import { getCursor } from '../../../db/cursorRepository';
import { findExhibitorDetail } from '../../../db/exhibitorDetail';
import {
  type InterviewEntry,
  listInterviewers,
  listInterviews,
} from '../../../db/interviewRepository';
import { buildInterviewCursorKey } from '../../../db/interviewSyncRepository';
import {
  findOfferDefaults,
  type OfferDefaults,
} from '../../../db/offerRepository';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFairs } from '../../../hooks/useFairs';
import { findMembership } from '../../../utils/findMembership';

/** Everything that a recruiter's interview screens read. */
export interface Booth {
  user: User;
  membership: Membership;
  /** Undefined while the fair is unpublished. */
  fair: Fair | undefined;
  timeZone: string;
  boothLabel: string | null;
  /** By start time. */
  entries: InterviewEntry[];
  /** The user, then their colleagues. */
  interviewers: Interviewer[];
  offerDefaults: OfferDefaults | null;
  /** False until the first pull, when an empty `entries` does not mean that there are none. */
  isDownloaded: boolean;
}

/** Returns undefined while loading, and null if the user has no membership at the fair. */
export function useBooth(fairId: string): Booth | null | undefined {
  const user = useCurrentUser();
  const { fairs } = useFairs();
  const membership = findMembership(user.memberships, fairId);
  const exhibitorId = membership?.exhibitorId ?? '';
  const { data: rows } = useDatabaseQuery({
    queryKey: ['booth', exhibitorId],
    queryFn: async reader => ({
      isDownloaded:
        (await getCursor(reader, buildInterviewCursorKey(exhibitorId))) !==
        undefined,
      boothLabel:
        (await findExhibitorDetail(reader, exhibitorId, null))?.boothLabel ??
        null,
      entries: await listInterviews(reader, exhibitorId),
      members: await listInterviewers(reader, exhibitorId),
      offerDefaults: await findOfferDefaults(reader, exhibitorId),
    }),
    enabled: membership !== null,
  });

  return useMemo(() => {
    if (!membership) {
      return null;
    }
    if (!rows) {
      return undefined;
    }
    const { members, ...boothRows } = rows;
    return {
      ...boothRows,
      user,
      membership,
      fair: fairs?.find(fair => fair.id === fairId),
      timeZone: membership.fairTimeZone,
      interviewers: [user, ...members.filter(({ id }) => id !== user.id)],
    };
  }, [fairId, fairs, membership, rows, user]);
}
