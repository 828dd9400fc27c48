import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';

import type { Fair } from '../api/types';
import type { ActiveFairState } from '../session/ActiveFair';
import { useOptionalSession, useSession } from './useSession';

const signedOutStore = createStore<ActiveFairState>(() => ({
  fair: null,
  unpublishedFair: null,
}));

export function useActiveFair(): Fair | null {
  const store = useOptionalSession()?.activeFair.store ?? signedOutStore;
  return useStore(store, state => state.fair);
}

/**
 * For screens that exist only while a fair is active. When it is unpublished,
 * they keep that fair until the navigator has removed them.
 */
export function useRequiredActiveFair(): Fair {
  const fair = useStore(
    useSession().activeFair.store,
    state => state.fair ?? state.unpublishedFair,
  );
  if (fair === null) {
    throw new Error('useRequiredActiveFair requires an active fair.');
  }
  return fair;
}

export function useUnpublishedFair(): Fair | null {
  return useStore(
    useSession().activeFair.store,
    state => state.unpublishedFair,
  );
}

export function useSelectFair(): (fair: Fair) => Promise<void> {
  const session = useSession();
  return useCallback(fair => session.selectFair(fair), [session]);
}
