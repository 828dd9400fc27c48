import { useCallback, useState } from 'react';

import { getErrorMessage, isConnectionError } from '../api/ApiError';
import { useSnackbar } from '../components/Snackbar';
import { useSession } from './useSession';

interface SyncRefresh {
  isRefreshing: boolean;
  refresh(): void;
}

/** Pull-to-refresh. `isRefreshing` ignores syncs that the user did not start. */
export function useSyncRefresh(): SyncRefresh {
  const { syncEngine } = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const showSnackbar = useSnackbar();
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    const { error } = await syncEngine.sync();
    setIsRefreshing(false);
    // The offline bar already reports a connection error.
    if (error !== null && !isConnectionError(error)) {
      showSnackbar({ message: getErrorMessage(error) });
    }
  }, [showSnackbar, syncEngine]);
  return { isRefreshing, refresh };
}
