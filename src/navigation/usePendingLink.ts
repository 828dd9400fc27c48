import { useCallback, useEffect, useState } from 'react';

import type { LinkingService } from '../services/services';
import { type AssessLinkParams, parseAssessLink } from '../utils/profileCode';

export interface PendingLink {
  params: AssessLinkParams | null;
  clear: () => void;
}

/**
 * Holds the latest assess link until `clear` is called. NavigationContainer's
 * own linking would lose a link that arrives before sign-in, because the
 * container remounts with the session.
 */
export function usePendingLink(linking: LinkingService): PendingLink {
  const [params, setParams] = useState<AssessLinkParams | null>(null);
  const clear = useCallback(() => setParams(null), []);

  useEffect(() => {
    function storeLink(url: string | null): void {
      const linkParams = url && parseAssessLink(url);
      if (linkParams) {
        setParams(linkParams);
      }
    }

    linking.getInitialUrl().then(storeLink);
    return linking.subscribe(storeLink);
  }, [linking]);

  return { params, clear };
}
