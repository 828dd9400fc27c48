import type { ServerClock } from '../api/ServerClock';
import type { SeekerProfile, User, UserUpdate } from '../api/types';
import { upsertRows } from './bulkWrites';
import type { Reader, Transaction } from './database';
import {
  createEditTimestamps,
  type FieldTimestamps,
  pickNewerTimestamps,
  pickTimestampedFields,
} from './fieldTimestamps';
import {
  enqueueWrites,
  getSyncState,
  listEntries,
  type SyncState,
} from './outboxRepository';
import { account } from './schema';

export interface ProfileEdit {
  displayName?: string;
  profile?: Partial<Omit<SeekerProfile, 'profileCode'>>;
}

export async function findAccount(reader: Reader): Promise<User | null> {
  return (await reader.select().from(account).get())?.user ?? null;
}

/** A session opens only on a database that has its account row. */
export async function getAccount(reader: Reader): Promise<User> {
  const user = await findAccount(reader);
  if (user === null) {
    throw new Error('The account table is empty.');
  }
  return user;
}

export async function getProfileSyncState(reader: Reader): Promise<SyncState> {
  const [entry] = await listEntries(reader, 'profile');
  return getSyncState(entry ?? null);
}

/** The name and the profile's fields share one set of timestamps. */
function flattenFields({
  displayName,
  profile,
}: ProfileEdit | User): Record<string, unknown> {
  return { displayName, ...profile };
}

function pickFields(
  source: ProfileEdit | User,
  timestamps: FieldTimestamps,
): ProfileEdit {
  return {
    displayName: timestamps.displayName && source.displayName,
    profile: source.profile
      ? pickTimestampedFields(source.profile, timestamps)
      : undefined,
  };
}

/** Returns `user` with the fields of `source` that have one of `timestamps`. */
function mergeFields(
  user: User,
  source: ProfileEdit | User,
  timestamps: FieldTimestamps,
): User {
  const edit = pickFields(source, timestamps);
  return {
    ...user,
    displayName: edit.displayName ?? user.displayName,
    profile: user.profile && { ...user.profile, ...edit.profile },
    fieldUpdatedAt: { ...user.fieldUpdatedAt, ...timestamps },
  };
}

/** Has every field that was ever edited; the server keeps those that it has newer. */
export function buildUserUpdate(user: User): UserUpdate {
  const { fieldUpdatedAt } = user;
  return { ...pickFields(user, fieldUpdatedAt), fieldUpdatedAt };
}

export async function replaceAccount(
  transaction: Transaction,
  user: User,
): Promise<void> {
  await upsertRows(transaction, account, account.id, [{ id: user.id, user }]);
}

/** Stores the server's user, keeping the fields that this phone has newer. */
export async function storeAccount(
  transaction: Transaction,
  serverUser: User,
): Promise<void> {
  const user = (await findAccount(transaction)) ?? serverUser;
  const newerTimestamps = pickNewerTimestamps(
    user.fieldUpdatedAt,
    serverUser.fieldUpdatedAt,
  );
  await replaceAccount(
    transaction,
    mergeFields(serverUser, user, newerTimestamps),
  );
}

export async function updateProfile(
  transaction: Transaction,
  edit: ProfileEdit,
  clock: ServerClock,
): Promise<void> {
  const user = await getAccount(transaction);
  const timestamps = createEditTimestamps(
    flattenFields(user),
    user.fieldUpdatedAt,
    flattenFields(edit),
    clock,
  );
  if (Object.keys(timestamps).length > 0) {
    await replaceAccount(transaction, mergeFields(user, edit, timestamps));
    await enqueueWrites(transaction, 'profile', [user.id]);
  }
}
