import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createInviteRequest, fetchInviteRequest } from '../../api/invitesApi';
import type { Fair, InviteRequest, User } from '../../api/types';
import { useApiClient } from '../../hooks/useApiClient';
import { useOptionalSession } from '../../hooks/useSession';
import { useServices } from '../../services/ServicesContext';
import {
  readInviteRequest,
  type StoredInviteRequest,
  writeInviteRequest,
} from '../../session/inviteRequestStorage';
import type { InviteRequestValues } from './inviteRequestSchema';

const STORED_REQUEST_QUERY_KEY = ['storedInviteRequest'];

function useRequester(): User | null {
  return useOptionalSession()?.userStore.getState() ?? null;
}

/** Reads the latest request that the current user sent from this phone. */
export function useStoredInviteRequest(): UseQueryResult<StoredInviteRequest | null> {
  const { keyValueStore } = useServices();
  const requester = useRequester();

  return useQuery({
    queryKey: STORED_REQUEST_QUERY_KEY,
    queryFn: () => readInviteRequest(keyValueStore, requester),
  });
}

function useStoreInviteRequest(): (
  request: StoredInviteRequest,
) => Promise<void> {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const requester = useRequester();

  return async request => {
    await writeInviteRequest(keyValueStore, requester, request);
    queryClient.setQueryData(STORED_REQUEST_QUERY_KEY, request);
  };
}

export function useSendInviteRequest(
  fairs: Fair[],
): UseMutationResult<void, Error, InviteRequestValues> {
  const apiClient = useApiClient();
  const storeRequest = useStoreInviteRequest();

  return useMutation({
    mutationFn: async values => {
      const request = await createInviteRequest(apiClient, values);
      const fairName = fairs.find(({ id }) => id === values.fairId)?.name ?? '';
      await storeRequest({
        ...request,
        email: values.email,
        organization: values.organization,
        fairName,
      });
    },
  });
}

/** Fetches the status on every mount and stores it, so the last known status shows offline. */
export function useInviteStatusCheck(
  storedRequest: StoredInviteRequest,
): UseQueryResult<InviteRequest> {
  const apiClient = useApiClient();
  const storeRequest = useStoreInviteRequest();

  return useQuery({
    queryKey: ['inviteRequestStatus', storedRequest.id],
    queryFn: async () => {
      const request = await fetchInviteRequest(apiClient, storedRequest.id);
      await storeRequest({ ...storedRequest, ...request });
      return request;
    },
  });
}
