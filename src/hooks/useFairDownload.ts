import { useStore } from 'zustand';

import { isConnectionError } from '../api/ApiError';
import { isFairDownloaded } from '../db/catalogRepository';
import { cursors } from '../db/schema';
import { useRequiredActiveFair } from './useActiveFair';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useSession } from './useSession';

export interface FairDownload {
  /** `notDownloaded` means that the download needs a connection. */
  status: 'downloading' | 'notDownloaded' | 'error' | 'ready';
  error: Error | null;
  retry(): void;
}

function getStatus(
  isDownloaded: boolean | undefined,
  error: Error | null,
): FairDownload['status'] {
  if (isDownloaded) {
    return 'ready';
  }
  if (error === null) {
    return 'downloading';
  }
  return isConnectionError(error) ? 'notDownloaded' : 'error';
}

/** Whether the active fair's data is on the device, and if not, why. */
export function useFairDownload(): FairDownload {
  const { syncEngine } = useSession();
  const fairId = useRequiredActiveFair().id;
  const query = useDatabaseQuery({
    queryKey: ['isFairDownloaded', fairId],
    tables: [cursors],
    queryFn: reader => isFairDownloaded(reader, fairId),
  });
  const syncError = useStore(syncEngine.store, state =>
    query.data === false ? state.error : null,
  );
  const error = query.error ?? syncError;
  return {
    status: getStatus(query.data, error),
    error,
    retry: () => {
      void query.refetch();
      void syncEngine.sync();
    },
  };
}
