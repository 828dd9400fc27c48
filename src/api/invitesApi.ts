import type { ApiClient } from './apiClient';
import type { InviteRequest } from './types';

export interface InviteRequestInput {
  name: string;
  email: string;
  organization: string;
  fairId: string;
}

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
