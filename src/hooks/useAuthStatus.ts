import { useSessionContext } from '../session/SessionContext';
import type { AuthState, SignOutCause } from '../session/SessionManager';

export function useAuthStatus(): AuthState['status'] {
  return useSessionContext().authState.status;
}

/** Why the last session ended, unless the user ended it. */
export function useSignOutCause(): SignOutCause | null {
  const { authState } = useSessionContext();
  return authState.status === 'signedOut' ? authState.cause : null;
}
