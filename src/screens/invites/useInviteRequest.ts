import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createInviteRequest, fetchInviteRequest } from '../../api/invitesApi';
import type { Fair, InviteRequest } from '../../api/types';
import { useApiClient } from '../../hooks/useApiClient';
import { useServices } from '../../services/ServicesContext';
import { readJsonItem, writeJsonItem } from '../../session/jsonStorage';
import type { InviteRequestValues } from './inviteRequestSchema';

const STORAGE_KEY = 'inviteRequest';
const STORED_REQUEST_QUERY_KEY = ['storedInviteRequest'];

/** The server returns only id and status, so the phone keeps what the request was about. */
export type StoredInviteRequest = InviteRequest & {
  email: string;
  organization: string;
  fairName: string;
};

/** Reads the latest request sent from this phone. It belongs to no account, since it is made before sign-in. */
export function useStoredInviteRequest(): UseQueryResult<StoredInviteRequest | null> {
  const { keyValueStore } = useServices();

  return useQuery({
    queryKey: STORED_REQUEST_QUERY_KEY,
    queryFn: () =>
      readJsonItem<StoredInviteRequest>(keyValueStore, STORAGE_KEY),
  });
}

function useStoreInviteRequest(): (
  request: StoredInviteRequest,
) => Promise<void> {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();

  return async request => {
    await writeJsonItem(keyValueStore, STORAGE_KEY, request);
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
