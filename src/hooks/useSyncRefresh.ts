import { useCallback, useState } from 'react';

import { useSession } from './useSession';

export interface SyncRefresh {
  isRefreshing: boolean;
  refresh(): void;
}

/** Pull-to-refresh. `isRefreshing` ignores syncs that the user did not start. */
export function useSyncRefresh(): SyncRefresh {
  const { syncEngine } = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(() => {
    setIsRefreshing(true);
    void syncEngine.sync().then(() => setIsRefreshing(false));
  }, [syncEngine]);
  return { isRefreshing, refresh };
}
