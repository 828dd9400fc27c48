import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type ProfileEdit, updateProfile } from '../db/accountRepository';
import { useDatabaseWrite } from './useDatabaseWrite';

/** Succeeds once the edit is stored on the phone. */
export function useUpdateProfile(
  onSuccess?: () => void,
): UseMutationResult<void, Error, ProfileEdit> {
  return useMutation({
    mutationFn: useDatabaseWrite(updateProfile),
    onSuccess,
  });
}
