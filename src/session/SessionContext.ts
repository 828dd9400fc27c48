import { createContext, useContext } from 'react';

import type { AuthState, SessionManager } from './SessionManager';

interface SessionContextValue {
  manager: SessionManager;
  authState: AuthState;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSessionContext(): SessionContextValue {
  const value = useContext(SessionContext);
  if (value === null) {
    throw new Error('useSessionContext requires a SessionProvider.');
  }
  return value;
}
