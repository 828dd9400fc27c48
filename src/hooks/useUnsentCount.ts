import type { UseQueryResult } from '@tanstack/react-query';

import { countUnsentItems } from '../db/outboxRepository';
import { assessmentDrafts, outbox } from '../db/schema';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useUnsentCount(): UseQueryResult<number> {
  return useDatabaseQuery({
    queryKey: ['unsentCount'],
    tables: [assessmentDrafts, outbox],
    queryFn: countUnsentItems,
  });
}
