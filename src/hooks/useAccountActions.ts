import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { SignInCredentials } from '../api/authApi';
import { updateCurrentUser } from '../api/usersApi';
import { useSessionContext } from '../session/SessionContext';
import { useSession } from './useSession';

type AccountAction<TInput = void> = UseMutationResult<void, Error, TInput>;

export function useSignIn(): AccountAction<SignInCredentials> {
  const { manager } = useSessionContext();
  return useMutation({
    mutationFn: credentials => manager.signIn(credentials),
  });
}

export function useSignOut(): AccountAction {
  const { manager } = useSessionContext();
  const session = useSession();
  return useMutation({ mutationFn: () => manager.signOut(session) });
}

export function useDeleteAccount(): AccountAction {
  const { manager } = useSessionContext();
  const session = useSession();
  return useMutation({ mutationFn: () => manager.deleteAccount(session) });
}

export function useBecomeSeeker(): AccountAction {
  const session = useSession();
  return useMutation({
    mutationFn: async () =>
      session.storeChangedUser(
        await updateCurrentUser(session.apiClient, { role: 'seeker' }),
      ),
  });
}
