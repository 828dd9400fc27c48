import { QueryClientProvider } from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useStore } from 'zustand';

import { useIsForeground } from '../hooks/useIsForeground';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { createQueryClient } from './queryCache';
import { SessionContext } from './SessionContext';
import { SessionManager } from './SessionManager';

interface SessionProviderProps {
  services: Services;
  children: ReactNode;
}

/** Remounts `children` when the user changes, so no screen state carries over. */
export function SessionProvider({
  services,
  children,
}: SessionProviderProps): ReactElement {
  const [manager] = useState(() => new SessionManager(services));
  const [anonymousQueryClient] = useState(createQueryClient);
  const [startError, setStartError] = useState<Error | null>(null);
  const authState = useStore(manager.store);
  const isForeground = useIsForeground();
  const contextValue = useMemo(
    () => ({ manager, authState }),
    [manager, authState],
  );
  const session = authState.status === 'signedIn' ? authState.session : null;

  useEffect(() => {
    manager.start().catch(setStartError);
    return () => void manager.stop();
  }, [manager]);

  useEffect(() => {
    session?.syncEngine.setForeground(isForeground);
  }, [session, isForeground]);

  // React runs this cleanup after those of the screens that it removes.
  useEffect(() => session?.retainDatabase(), [session]);

  if (startError !== null) {
    // An error boundary catches only what is thrown while rendering.
    throw startError;
  }

  return (
    <ServicesContext value={services}>
      <SessionContext value={contextValue}>
        <QueryClientProvider
          key={session?.userId}
          client={session?.queryClient ?? anonymousQueryClient}
        >
          {children}
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>
  );
}
