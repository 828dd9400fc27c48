import { useEffect } from 'react';

import { useIsForeground } from '../hooks/useIsForeground';
import { useSession } from '../hooks/useSession';
import { LiveUpdates } from '../sync/LiveUpdates';

/** Holds the event stream of `fairId` while the app is in the foreground. */
export function useLiveUpdates(fairId: string): void {
  const session = useSession();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const liveUpdates = new LiveUpdates(session, fairId);
    liveUpdates.start();
    return () => liveUpdates.stop();
  }, [session, fairId, isForeground]);
}
