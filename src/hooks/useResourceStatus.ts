import { createStore, useStore } from 'zustand';

import type { ResourceStatus } from '../sync/engine/ResourceTask';
import type { SyncStatus } from '../sync/engine/SyncEngine';
import { useOptionalSession } from './useSession';

const signedOutStore = createStore<SyncStatus>(() => ({
  syncCount: 0,
  lastPoll: null,
  resources: {},
}));

export function useSyncStatus<TValue>(
  selector: (status: SyncStatus) => TValue,
): TValue {
  const store = useOptionalSession()?.syncEngine.store ?? signedOutStore;
  return useStore(store, selector);
}

/** `error` is the failure of the resource's last sync, or else of the last poll. */
export function useResourceStatus(name: string): ResourceStatus {
  return {
    isOutdated: useSyncStatus(
      ({ resources }) => resources[name]?.isOutdated ?? false,
    ),
    error: useSyncStatus(
      ({ resources, lastPoll }) =>
        resources[name]?.error ?? lastPoll?.error ?? null,
    ),
  };
}
