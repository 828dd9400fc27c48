import { useStore } from 'zustand';

import type { User } from '../api/types';
import { useSession } from './useSession';

/** The signed-in user, including profile edits that are still queued. */
export function useCurrentUser(): User {
  return useStore(useSession().userStore);
}
