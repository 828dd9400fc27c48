import type { UseQueryResult } from '@tanstack/react-query';

import { getProfileSyncState } from '../../db/accountRepository';
import type { SyncState } from '../../db/outboxRepository';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function useProfileSyncState(): UseQueryResult<SyncState> {
  return useDatabaseQuery({
    queryKey: ['profileSyncState'],
    queryFn: getProfileSyncState,
  });
}
