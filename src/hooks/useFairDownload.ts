import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { isConnectionError } from '../api/ApiError';
import { isFairDownloaded } from '../db/catalogRepository';
import { useRequiredActiveFair } from './useActiveFair';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsOffline } from './useIsOffline';
import { useSession } from './useSession';

interface FairDownload {
  /** `notDownloaded` means that the download needs a connection. */
  status: 'downloading' | 'notDownloaded' | 'error' | 'ready';
  error: Error | null;
  retry(): void;
}

/** Whether the active fair's data is on the device, and if not, why. */
export function useFairDownload(): FairDownload {
  const { syncEngine } = useSession();
  const fairId = useRequiredActiveFair().id;
  const query = useDatabaseQuery({
    queryKey: ['isFairDownloaded', fairId],
    queryFn: reader => isFairDownloaded(reader, fairId),
  });
  const syncError = useStore(syncEngine.store, state =>
    query.data === false ? state.error : null,
  );
  const error = query.error ?? syncError;
  const isOffline = useIsOffline();
  const retrySync = useMutation({ mutationFn: () => syncEngine.sync() });

  function getStatus(): FairDownload['status'] {
    if (query.data) {
      return 'ready';
    }
    if (error !== null) {
      return isConnectionError(error) ? 'notDownloaded' : 'error';
    }
    // Offline, only a retry that the user asked for is worth the request timeout.
    return query.data === false && isOffline && !retrySync.isPending
      ? 'notDownloaded'
      : 'downloading';
  }

  return {
    status: getStatus(),
    error,
    retry: () => {
      void query.refetch();
      retrySync.mutate();
    },
  };
}
