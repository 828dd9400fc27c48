import { useStore } from 'zustand';

import { isOffline } from '../session/Connectivity';
import { useSessionContext } from '../session/SessionContext';

export function useIsOffline(): boolean {
  return useStore(useSessionContext().manager.connectivity.store, isOffline);
}
