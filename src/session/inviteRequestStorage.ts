import type { InviteRequest } from '../api/types';
import type { KeyValueStore } from '../services/services';
import { readJsonItem, writeJsonItem } from './jsonStorage';

const SIGNED_OUT_KEY = 'inviteRequest';

function buildStorageKey(userId: string | undefined): string {
  return userId ? `${SIGNED_OUT_KEY}:${userId}` : SIGNED_OUT_KEY;
}

/** Returns the requests of `userId`, or those made while signed out, newest first. */
export async function readInviteRequests(
  store: KeyValueStore,
  userId: string | undefined,
): Promise<InviteRequest[]> {
  // Release 0.1.0 stored a single request.
  const stored = await readJsonItem<InviteRequest | InviteRequest[]>(
    store,
    buildStorageKey(userId),
  );
  return [stored ?? []].flat();
}

export function writeInviteRequests(
  store: KeyValueStore,
  userId: string | undefined,
  requests: InviteRequest[],
): Promise<void> {
  return writeJsonItem(store, buildStorageKey(userId), requests);
}

/** A request made before sign-in can have any address, so it counts as the user's. */
export async function deleteInviteRequests(
  store: KeyValueStore,
  userId: string,
): Promise<void> {
  await store.removeItem(buildStorageKey(userId));
  await store.removeItem(SIGNED_OUT_KEY);
}
