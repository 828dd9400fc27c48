import type { UseQueryResult } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';

import { tips } from '../../db/schema';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export type StoredTip = typeof tips.$inferSelect;

/** The active fair's tips in the organizer's order. */
export function useTips(): UseQueryResult<StoredTip[]> {
  const fairId = useRequiredActiveFair().id;
  return useDatabaseQuery({
    queryKey: ['tips', fairId],
    queryFn: reader =>
      reader
        .select()
        .from(tips)
        .where(eq(tips.fairId, fairId))
        .orderBy(tips.order, tips.title),
  });
}
