import type { ApiClient } from '../api/apiClient';
import { useSessionContext } from '../session/SessionContext';
import { useOptionalSession } from './useSession';

/** The signed-in user's client, or one with no token. */
export function useApiClient(): ApiClient {
  const { manager } = useSessionContext();
  return useOptionalSession()?.apiClient ?? manager.anonymousApiClient;
}
