import { refreshToken } from '../api/authApi';
import type { User } from '../api/types';
import { fetchCurrentUser, updateCurrentUser } from '../api/usersApi';
import {
  getAccount,
  getEditableFields,
  storeAccount,
} from '../db/accountRepository';
import { buildAcceptedResult, pushOutbox } from './pushOutbox';
import type { SyncContext, SyncResource } from './syncResource';

async function fetchUser({ apiClient, token }: SyncContext): Promise<User> {
  if (!token.isRefreshDue()) {
    return fetchCurrentUser(apiClient);
  }
  const refreshed = await refreshToken(apiClient);
  await token.replaceValue(refreshed.token);
  return refreshed.user;
}

export const accountSync: SyncResource = {
  push: ({ apiClient, database }) =>
    pushOutbox<User>(database, {
      resource: 'profile',
      async sendRows() {
        const edit = getEditableFields(await getAccount(database.reader));
        const user = await updateCurrentUser(apiClient, edit);
        return [buildAcceptedResult(user.id, user)];
      },
      async storeItems(transaction, [user]) {
        if (user !== undefined) {
          await storeAccount(transaction, user);
        }
      },
    }),

  async pull(context) {
    const { database } = context;
    const userBefore = JSON.stringify(await getAccount(database.reader));
    const serverUser = await fetchUser(context);
    await database.runInTransaction(async transaction => {
      // A role change that completed during the request is newer than the response.
      if (JSON.stringify(await getAccount(transaction)) === userBefore) {
        await storeAccount(transaction, serverUser);
      }
    });
  },
};
