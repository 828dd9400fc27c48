import type { ApiClient } from './apiClient';
import type { InviteRedemption, JoinedUser, User, UserUpdate } from './types';

export async function fetchCurrentUser(client: ApiClient): Promise<User> {
  return (await client.get<User>('/me')).data;
}

export async function updateCurrentUser(
  client: ApiClient,
  update: UserUpdate,
): Promise<User> {
  return (await client.patch<User>('/me', update)).data;
}

export async function recoverCurrentUser(
  client: ApiClient,
  profileCode: string | null,
): Promise<User> {
  return (await client.post<User>('/me/recovery', { profileCode })).data;
}

export async function deleteCurrentUser(client: ApiClient): Promise<void> {
  await client.delete('/me');
}

export async function redeemInvite(
  client: ApiClient,
  redemption: InviteRedemption,
): Promise<JoinedUser> {
  return (await client.post<JoinedUser>('/me/memberships', redemption)).data;
}
