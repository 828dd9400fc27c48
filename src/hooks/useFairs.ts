import { useQuery } from '@tanstack/react-query';

import { fetchFairs } from '../api/fairsApi';
import type { Fair } from '../api/types';
import { findPublishedFairs } from '../db/fairRepository';
import { trackReadTables } from '../session/queryCache';
import { fairResource } from '../sync/resources/fairs';
import { useApiClient } from './useApiClient';
import { useResourceStatus, useSyncStatus } from './useResourceStatus';
import { useOptionalSession } from './useSession';

interface FairsResult {
  /** The saved list, also while `error` is set. Undefined before the first download. */
  fairs: Fair[] | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** The published fairs: from SQLite, or before sign-in from the server. */
export function useFairs(): FairsResult {
  const session = useOptionalSession();
  const apiClient = useApiClient();
  const query = useQuery({
    queryKey: ['fairs'],
    queryFn: context =>
      session
        ? findPublishedFairs(
            session.database.createReader(trackReadTables(context)),
          )
        : fetchFairs(apiClient),
  });
  const { error: syncError } = useResourceStatus(fairResource.name);
  const isSyncing = useSyncStatus(status => status.syncCount > 0);
  return {
    fairs: query.data ?? undefined,
    error: query.error ?? syncError,
    isFetching: query.isFetching || isSyncing,
    async refetch() {
      await session?.syncEngine.sync([fairResource.name]);
      return query.refetch();
    },
  };
}
