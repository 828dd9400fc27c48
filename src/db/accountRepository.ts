import type { SeekerProfile, User } from '../api/types';
import { upsertRows } from './bulkWrites';
import type { Reader, Transaction } from './database';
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

/** Returns the fields that the user can edit. An unset name is left out. */
export function getEditableFields({ displayName, profile }: User): ProfileEdit {
  return {
    displayName: displayName || undefined,
    profile: profile
      ? {
          certArea: profile.certArea,
          gradePrefs: profile.gradePrefs,
          resumeUrl: profile.resumeUrl,
          phone: profile.phone,
          university: profile.university,
        }
      : undefined,
  };
}

function applyProfileEdit(user: User, edit: ProfileEdit): User {
  return {
    ...user,
    displayName: edit.displayName ?? user.displayName,
    profile: user.profile && { ...user.profile, ...edit.profile },
  };
}

async function writeAccount(
  transaction: Transaction,
  user: User,
): Promise<void> {
  await upsertRows(transaction, account, account.id, [{ id: user.id, user }]);
}

/** Stores the server's user, keeping profile edits that are still queued. */
export async function storeAccount(
  transaction: Transaction,
  serverUser: User,
): Promise<void> {
  const { status } = await getProfileSyncState(transaction);
  const queuedEdit =
    status === 'synced' ? {} : getEditableFields(await getAccount(transaction));
  await writeAccount(transaction, applyProfileEdit(serverUser, queuedEdit));
}

export async function updateProfile(
  transaction: Transaction,
  edit: ProfileEdit,
): Promise<void> {
  const user = await getAccount(transaction);
  await writeAccount(transaction, applyProfileEdit(user, edit));
  await enqueueWrites(transaction, 'profile', [user.id]);
}
