import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { differenceBy, uniqBy } from 'es-toolkit/array';

import type { ApiClient } from '../../api/apiClient';
import { hasErrorCode } from '../../api/ApiError';
import {
  createInviteRequest,
  fetchInviteRequest,
  fetchOwnInviteRequests,
} from '../../api/invitesApi';
import type { Fair, InviteRequest } from '../../api/types';
import { useApiClient } from '../../hooks/useApiClient';
import { useRequestId } from '../../hooks/useRequestId';
import { useOptionalSession } from '../../hooks/useSession';
import { useServices } from '../../services/ServicesContext';
import {
  readInviteRequests,
  writeInviteRequests,
} from '../../session/inviteRequestStorage';
import type { InviteRequestValues } from './inviteRequestSchema';

const STORED_REQUESTS_QUERY_KEY = ['storedInviteRequests'];

interface InviteRequestStore {
  read(): Promise<InviteRequest[]>;
  update(change: (stored: InviteRequest[]) => InviteRequest[]): Promise<void>;
}

function useInviteRequestStore(): InviteRequestStore {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const userId = useOptionalSession()?.userId;

  return {
    read: () => readInviteRequests(keyValueStore, userId),
    async update(change) {
      const requests = change(await readInviteRequests(keyValueStore, userId));
      await writeInviteRequests(keyValueStore, userId, requests);
      queryClient.setQueryData(STORED_REQUESTS_QUERY_KEY, requests);
    },
  };
}

/** The requests as this phone last saw them, newest first. */
export function useStoredInviteRequests(): UseQueryResult<InviteRequest[]> {
  const store = useInviteRequestStore();
  return useQuery({
    queryKey: STORED_REQUESTS_QUERY_KEY,
    queryFn: () => store.read(),
  });
}

export function useSendInviteRequest(
  fairs: Fair[],
  onSuccess: () => void,
): UseMutationResult<void, Error, InviteRequestValues> {
  const apiClient = useApiClient();
  const store = useInviteRequestStore();
  const getRequestId = useRequestId();

  return useMutation({
    async mutationFn(values) {
      const receipt = await createInviteRequest(apiClient, {
        id: getRequestId(values),
        ...values,
      });
      const { email, organization, fairId } = values;
      const fairName = fairs.find(({ id }) => id === fairId)?.name ?? '';
      const request = { ...receipt, email, organization, fairName };
      await store.update(stored => removeRepetitions([request, ...stored]));
    },
    onSuccess,
  });
}

function getId(request: InviteRequest): string {
  return request.id;
}

/** The server files a repeated request under the pending one, so two ids can name one request. */
function removeRepetitions(requests: InviteRequest[]): InviteRequest[] {
  return uniqBy(uniqBy(requests, getId), ({ email, fairName, status }) =>
    [email.toLowerCase(), fairName, status].join('\n'),
  );
}

/** Returns no request if deleting the account of its address has removed it. */
async function refreshRequest(
  apiClient: ApiClient,
  request: InviteRequest,
): Promise<InviteRequest[]> {
  try {
    return [
      { ...request, ...(await fetchInviteRequest(apiClient, request.id)) },
    ];
  } catch (error) {
    if (hasErrorCode(error, 'invite_request_not_found')) {
      return [];
    }
    throw error;
  }
}

/** Updates the stored requests on every mount, and adds those of the signed-in address. */
export function useInviteStatusCheck(): UseQueryResult<null> {
  const apiClient = useApiClient();
  const store = useInviteRequestStore();
  const isSignedIn = useOptionalSession() !== null;

  return useQuery({
    queryKey: ['inviteRequestStatuses'],
    async queryFn() {
      const checked = await store.read();
      const [own, ...refreshed] = await Promise.all([
        isSignedIn ? fetchOwnInviteRequests(apiClient) : [],
        ...checked.map(request => refreshRequest(apiClient, request)),
      ]);
      await store.update(stored => {
        const concurrentlySent = differenceBy(stored, checked, getId);
        return removeRepetitions([
          ...concurrentlySent,
          ...refreshed.flat(),
          ...own,
        ]);
      });
      return null;
    },
  });
}
