import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestSignInCode } from '../../api/authApi';
import { useApiClient } from '../../hooks/useApiClient';

export function useRequestSignInCode(): UseMutationResult<
  string | undefined,
  Error,
  string
> {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (email: string) => requestSignInCode(apiClient, email),
  });
}
