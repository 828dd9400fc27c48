import type { ApiClient } from './apiClient';
import type { SignInResponse } from './types';

export interface SignInCredentials {
  email: string;
  code: string;
  inviteCode?: string;
}

export async function requestSignInCode(
  client: ApiClient,
  email: string,
): Promise<void> {
  await client.post('/auth/request-code', { email });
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
