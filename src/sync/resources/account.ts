import type { User } from '../../api/types';
import {
  fetchCurrentUser,
  recoverCurrentUser,
  updateCurrentUser,
} from '../../api/usersApi';
import {
  buildUserUpdate,
  getAccount,
  replaceAccount,
  storeAccount,
} from '../../db/accountRepository';
import { enqueueWrites } from '../../db/outboxRepository';
import { buildAcceptedResult, pushOutbox } from '../engine/pushOutbox';
import type { SyncResource } from '../engine/syncResource';
import type { SyncContext } from '../syncContext';

/** Gives a restored server the account, role and profile code that it may lack. */
export async function recoverAccount({
  apiClient,
  database,
}: SyncContext): Promise<void> {
  const { id, role, profile } = await getAccount(database.reader);
  const profileCode = role === 'seeker' && profile ? profile.profileCode : null;
  const user = await recoverCurrentUser(apiClient, profileCode);
  await database.runInTransaction(async transaction => {
    await enqueueWrites(transaction, 'profile', [id]);
    await storeAccount(transaction, user);
  });
}

export const accountResource: SyncResource = {
  name: 'account',

  push: ({ apiClient, database }) =>
    pushOutbox<User>(database, {
      resource: 'profile',
      async sendRows() {
        const update = buildUserUpdate(await getAccount(database.reader));
        const user = await updateCurrentUser(apiClient, update);
        return [buildAcceptedResult(user.id, user)];
      },
      async storeItems(transaction, [user]) {
        if (user !== undefined) {
          await replaceAccount(transaction, user);
        }
      },
    }),

  async pull({ apiClient, database }, { announcement }) {
    // Sign-in and the user's own writes return the account with its revision.
    const { revision } = await getAccount(database.reader);
    if (revision === announcement.revisions.account) {
      return;
    }
    const user = await fetchCurrentUser(apiClient);
    await database.runInTransaction(async transaction => {
      // A role change that completed during the request may be newer than the response.
      if ((await getAccount(transaction)).revision !== revision) {
        throw new Error('The account changed during its pull.');
      }
      await storeAccount(transaction, user);
    });
  },

  resend: recoverAccount,
};
