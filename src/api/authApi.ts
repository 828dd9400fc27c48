import type { ApiClient } from './apiClient';
import type { User } from './types';

export interface SignInCredentials {
  email: string;
  code: string;
  inviteCode?: string;
}

export interface SignInResult {
  token: string;
  user: User;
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
): Promise<SignInResult> {
  return (await client.post<SignInResult>('/auth/verify', credentials)).data;
}

export async function refreshToken(client: ApiClient): Promise<SignInResult> {
  return (await client.post<SignInResult>('/auth/refresh')).data;
}
