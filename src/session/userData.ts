import type { Services } from '../services/services';
import { ActiveFair } from './ActiveFair';
import { deleteFormDrafts } from './formDraftStorage';
import { deleteInviteRequests } from './inviteRequestStorage';
import { deleteUserDatabase } from './userDatabase';

/** Deletes what the user left outside their database, none of which waits to be synced. */
export async function deleteUserFiles(
  { keyValueStore, fileStore }: Services,
  userId: string,
): Promise<void> {
  await deleteInviteRequests(keyValueStore, userId);
  await deleteFormDrafts(keyValueStore, userId);
  await fileStore.deleteExportFiles();
}

/** A user's id is also the subject of their tokens. */
export async function deleteUserData(
  services: Services,
  userId: string,
): Promise<void> {
  await deleteUserDatabase(services.sqliteDriver, userId);
  await new ActiveFair(services.keyValueStore, userId).deleteStoredFair();
  await deleteUserFiles(services, userId);
}
