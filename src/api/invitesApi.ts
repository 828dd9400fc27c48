import type { ApiClient } from './apiClient';
import type {
  InviteRequest,
  InviteRequestInput,
  InviteRequestReceipt,
  OpenInvite,
} from './types';

export async function createInviteRequest(
  client: ApiClient,
  input: InviteRequestInput,
): Promise<InviteRequestReceipt> {
  return (await client.post<InviteRequestReceipt>('/invite-requests', input))
    .data;
}

export async function fetchInviteRequest(
  client: ApiClient,
  requestId: string,
): Promise<InviteRequestReceipt> {
  return (
    await client.get<InviteRequestReceipt>(`/invite-requests/${requestId}`)
  ).data;
}

export async function fetchOwnInviteRequests(
  client: ApiClient,
): Promise<InviteRequest[]> {
  return (await client.get<InviteRequest[]>('/me/invite-requests')).data;
}

export async function fetchOpenInvites(
  client: ApiClient,
): Promise<OpenInvite[]> {
  return (await client.get<OpenInvite[]>('/me/invites')).data;
}
