import type { ApiClient } from './apiClient';
import type { InviteRequest, InviteRequestInput } from './types';

export async function createInviteRequest(
  client: ApiClient,
  input: InviteRequestInput,
): Promise<InviteRequest> {
  return (await client.post<InviteRequest>('/invite-requests', input)).data;
}

export async function fetchInviteRequest(
  client: ApiClient,
  requestId: string,
): Promise<InviteRequest> {
  return (await client.get<InviteRequest>(`/invite-requests/${requestId}`))
    .data;
}
