import type { InviteRequest, User } from '../api/types';
import type { KeyValueStore } from '../services/services';
import { readJsonItem, writeJsonItem } from './jsonStorage';

/** The server returns only id and status, so the phone keeps what the request was about. */
export interface StoredInviteRequest extends InviteRequest {
  email: string;
  organization: string;
  fairName: string;
}

type Requester = Pick<User, 'id' | 'email'>;

const SIGNED_OUT_KEY = 'inviteRequest';

function buildStorageKey(user: Requester | null): string {
  return user === null ? SIGNED_OUT_KEY : `${SIGNED_OUT_KEY}:${user.id}`;
}

async function readSignedOutRequest(
  store: KeyValueStore,
  user: Requester | null,
): Promise<StoredInviteRequest | null> {
  const request = await readJsonItem<StoredInviteRequest>(
    store,
    SIGNED_OUT_KEY,
  );
  return user === null || request?.email === user.email ? request : null;
}

/** A request made before sign-in belongs to the account that has its e-mail address. */
export async function readInviteRequest(
  store: KeyValueStore,
  user: Requester | null,
): Promise<StoredInviteRequest | null> {
  return (
    (await readJsonItem<StoredInviteRequest>(store, buildStorageKey(user))) ??
    readSignedOutRequest(store, user)
  );
}

export function writeInviteRequest(
  store: KeyValueStore,
  user: Requester | null,
  request: StoredInviteRequest,
): Promise<void> {
  return writeJsonItem(store, buildStorageKey(user), request);
}

export async function deleteInviteRequests(
  store: KeyValueStore,
  user: Requester,
): Promise<void> {
  await store.removeItem(buildStorageKey(user));
  if (await readSignedOutRequest(store, user)) {
    await store.removeItem(SIGNED_OUT_KEY);
  }
}
