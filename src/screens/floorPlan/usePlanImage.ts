import { useEffect, useState } from 'react';

import { useMediaUri } from './useMediaUri';

const IMAGE_TIMEOUT_MS = 15_000;

export interface PlanImage {
  /** Null while the downloaded file is being looked up. */
  uri: string | null;
  status: 'loading' | 'loaded' | 'failed';
  reportLoad: () => void;
  reportError: () => void;
  retry: () => void;
}

/** Tracks the hall image. While `isShown`, one that does not load in time counts as failed. */
export function usePlanImage(
  imageUrl: string | null,
  isShown: boolean,
): PlanImage {
  const uri = useMediaUri(imageUrl);
  const [loadedUrl, setLoadedUrl] = useState<string | null>();
  // Holds the URI, so a finished download or a replaced plan brings the map back.
  const [failedUri, setFailedUri] = useState<string | null>();
  const hasFailed = uri === failedUri;
  const isLoading = !hasFailed && imageUrl !== loadedUrl;

  useEffect(() => {
    if (!isShown || !isLoading) {
      return;
    }
    const timer = setTimeout(() => setFailedUri(uri), IMAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, isShown, uri]);

  const settledStatus = hasFailed ? 'failed' : 'loaded';
  return {
    uri,
    status: isLoading ? 'loading' : settledStatus,
    reportLoad: () => setLoadedUrl(imageUrl),
    reportError: () => setFailedUri(uri),
    retry: () => {
      setLoadedUrl(undefined);
      setFailedUri(undefined);
    },
  };
}
