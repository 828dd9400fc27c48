import type { ApiClient } from './apiClient';
import type { CodeDelivery, SignInResponse } from './types';

const ACCEPTED_STATUS = 202;

export interface SignInCredentials {
  /** Lets the server recognize a retry after a lost response. */
  id?: string;
  email: string;
  code: string;
  inviteCode?: string;
  /** Whether the user has agreed to what the invite changes. */
  isConfirmed?: boolean;
}

/** Returns the id of the delivery if the code is queued, and undefined if it has been sent. */
export async function requestSignInCode(
  client: ApiClient,
  email: string,
): Promise<string | undefined> {
  const response = await client.post<CodeDelivery>('/auth/request-code', {
    email,
  });
  return response.status === ACCEPTED_STATUS ? response.data.id : undefined;
}

export async function fetchCodeDelivery(
  client: ApiClient,
  deliveryId: string,
): Promise<CodeDelivery> {
  return (await client.get<CodeDelivery>(`/auth/code-deliveries/${deliveryId}`))
    .data;
}

export async function verifySignInCode(
  client: ApiClient,
  credentials: SignInCredentials,
): Promise<SignInResponse> {
  return (await client.post<SignInResponse>('/auth/verify', credentials)).data;
}

export async function refreshToken(client: ApiClient): Promise<SignInResponse> {
  return (await client.post<SignInResponse>('/auth/refresh')).data;
}

export async function revokeToken(
  client: ApiClient,
  token: string,
): Promise<void> {
  await client.post('/auth/sign-out', undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
