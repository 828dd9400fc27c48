import type { ReactNode } from 'react';

import { useRequiredActiveFair } from '../hooks/useActiveFair';
import { useIsForeground } from '../hooks/useIsForeground';
import { NewNotificationsBanner } from './NewNotificationsBanner';
import { useLiveUpdates } from './useLiveUpdates';

/** Keeps the active fair live, and announces what is sent while the app is open. */
export function NotificationHost(): ReactNode {
  const fairId = useRequiredActiveFair().id;
  useLiveUpdates(fairId);
  return useIsForeground() && <NewNotificationsBanner key={fairId} />;
}
