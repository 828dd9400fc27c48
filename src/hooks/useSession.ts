import { useSessionContext } from '../session/SessionContext';
import type { UserSession } from '../session/UserSession';

export function useOptionalSession(): UserSession | null {
  const { authState } = useSessionContext();
  return authState.status === 'signedIn' ? authState.session : null;
}

export function useSession(): UserSession {
  const session = useOptionalSession();
  if (session === null) {
    throw new Error('useSession requires a signed-in user.');
  }
  return session;
}
