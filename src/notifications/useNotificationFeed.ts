import { useEffect, useRef } from 'react';

import type { Notification } from '../api/types';
import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOffline } from '../hooks/useIsOffline';
import { useSession } from '../hooks/useSession';
import { NotificationFeed } from './NotificationFeed';

/** Runs the feed of `fairId` in the foreground. `onNotification` must be stable. */
export function useNotificationFeed(
  fairId: string,
  onNotification: (notification: Notification) => void,
): void {
  const session = useSession();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const feedRef = useRef<NotificationFeed | null>(null);
  const wasOfflineRef = useRef(isOffline);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const feed = new NotificationFeed(session, fairId, onNotification);
    feed.start();
    feedRef.current = feed;
    return () => {
      feed.stop();
      feedRef.current = null;
    };
  }, [session, fairId, onNotification, isForeground]);

  useEffect(() => {
    if (wasOfflineRef.current && !isOffline) {
      void feedRef.current?.poll();
    }
    wasOfflineRef.current = isOffline;
  }, [isOffline]);
}
