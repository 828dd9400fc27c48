import type { UseQueryResult } from '@tanstack/react-query';
import { and, eq, inArray } from 'drizzle-orm';

import { tips } from '../../db/schema';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export type StoredTip = typeof tips.$inferSelect;

function useTipsFor(
  audiences: StoredTip['audience'][],
): UseQueryResult<StoredTip[]> {
  const fairId = useRequiredActiveFair().id;
  return useDatabaseQuery({
    queryKey: ['tips', fairId, audiences],
    queryFn: reader =>
      reader
        .select()
        .from(tips)
        .where(and(eq(tips.fairId, fairId), inArray(tips.audience, audiences)))
        .orderBy(tips.order, tips.title),
  });
}

/** The active fair's tips for the user's role, in the organizer's order. */
export function useListedTips(): UseQueryResult<StoredTip[]> {
  const isRecruiter = useCurrentUser().role === 'recruiter';
  return useTipsFor(['all', isRecruiter ? 'recruiters' : 'seekers']);
}

/** Includes the other role's tips, which a notification can open. */
export function useAllTips(): UseQueryResult<StoredTip[]> {
  return useTipsFor(['all', 'seekers', 'recruiters']);
}
