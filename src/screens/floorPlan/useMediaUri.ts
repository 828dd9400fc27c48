import { skipToken, useQuery } from '@tanstack/react-query';

import { useSession } from '../../hooks/useSession';
import { buildMediaQueryKey } from '../../session/queryCache';

/**
 * Resolves a server-relative media URL to the downloaded file, or else to the
 * absolute URL. Returns null while the file is being looked up.
 */
export function useMediaUri(mediaUrl: string | null): string | null {
  const { imageCache } = useSession();
  const { data } = useQuery({
    queryKey: buildMediaQueryKey(mediaUrl),
    queryFn:
      mediaUrl === null ? skipToken : () => imageCache.resolveUri(mediaUrl),
    staleTime: Infinity,
  });
  return data ?? null;
}
