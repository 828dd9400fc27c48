import { getStateFromPath } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { LinkingService } from '../services/services';
import type { RootStackParamList } from './routes';

const LINK_PREFIX = 'fairplanner://';

type AssessParams = NonNullable<RootStackParamList['NewAssessment']>;

export interface PendingLink {
  params: AssessParams | null;
  clear: () => void;
}

/** Returns the query of a `fairplanner://assess` link, or null for any other URL. NewAssessment validates the values. */
export function parseAssessLink(url: string): AssessParams | null {
  if (!url.startsWith(LINK_PREFIX)) {
    return null;
  }
  const state = getStateFromPath(url.slice(LINK_PREFIX.length), {
    screens: { NewAssessment: 'assess' },
  });
  return state ? { ...state.routes[0]?.params } : null;
}

/**
 * Holds the latest assess link until `clear` is called. NavigationContainer's
 * own linking would lose a link that arrives before sign-in, because the
 * container remounts with the session.
 */
export function usePendingLink(linking: LinkingService): PendingLink {
  const [params, setParams] = useState<AssessParams | null>(null);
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
