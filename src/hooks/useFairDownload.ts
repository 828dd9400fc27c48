import { useMutation } from '@tanstack/react-query';

import { isConnectionError } from '../api/ApiError';
import { hasPulledEndpoints } from '../db/catalogRepository';
import { catalogResource, type FairResource } from '../sync/resources/catalog';
import { useRequiredActiveFair } from './useActiveFair';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsOffline } from './useIsOffline';
import { useResourceStatus } from './useResourceStatus';
import { useSession } from './useSession';

interface FairDownload {
  /** `notDownloaded` means that the download needs a connection. */
  status: 'downloading' | 'notDownloaded' | 'error' | 'ready';
  error: Error | null;
  retry(): void;
}

export interface FairDownloadOptions {
  resource?: FairResource;
  /** Whether a change that the server has announced must have arrived too. */
  mustBeCurrent?: boolean;
}

/** Whether a resource of the active fair is on the device, and if not, why. */
export function useFairDownload({
  resource = catalogResource,
  mustBeCurrent = false,
}: FairDownloadOptions = {}): FairDownload {
  const { syncEngine } = useSession();
  const fairId = useRequiredActiveFair().id;
  const query = useDatabaseQuery({
    queryKey: ['hasPulledEndpoints', fairId, resource.name],
    queryFn: reader =>
      hasPulledEndpoints(reader, fairId, resource.revisionNames),
  });
  const { isOutdated, error: syncError } = useResourceStatus(resource.name);
  const isDownloaded = mustBeCurrent && isOutdated ? false : query.data;
  const error = query.error ?? (isDownloaded === false ? syncError : null);
  const isOffline = useIsOffline();
  const retrySync = useMutation({
    mutationFn: () => syncEngine.sync([resource.name]),
  });

  function getStatus(): FairDownload['status'] {
    if (isDownloaded) {
      return 'ready';
    }
    if (error !== null) {
      return isConnectionError(error) ? 'notDownloaded' : 'error';
    }
    // Offline, only a retry that the user asked for is worth the request timeout.
    return isDownloaded === false && isOffline && !retrySync.isPending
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
