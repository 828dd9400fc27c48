import type { UseQueryResult } from '@tanstack/react-query';

import { countUnsentItems } from '../../db/outboxRepository';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function useUnsentCount(): UseQueryResult<number> {
  return useDatabaseQuery({
    queryKey: ['unsentCount'],
    queryFn: countUnsentItems,
  });
}
