import { isEqual } from 'es-toolkit/predicate';

import { refreshToken } from '../api/authApi';
import type { User } from '../api/types';
import { fetchCurrentUser, updateCurrentUser } from '../api/usersApi';
import {
  getAccount,
  getEditableFields,
  storeAccount,
} from '../db/accountRepository';
import { enqueueWrites } from '../db/outboxRepository';
import { buildAcceptedResult, pushOutbox } from './pushOutbox';
import type { SyncContext, SyncResource } from './syncResource';
import { hasEpochChanged } from './userDataSync';

async function fetchUser({ apiClient, token }: SyncContext): Promise<User> {
  if (!token.isRefreshDue()) {
    return fetchCurrentUser(apiClient);
  }
  const refreshed = await refreshToken(apiClient);
  await token.replaceValue(refreshed.token);
  return refreshed.user;
}

/** Tells a restore from an older backup apart from an edit on another device. */
async function hasServerLostProfile(
  context: SyncContext,
  localUser: User,
  serverUser: User,
): Promise<boolean> {
  return (
    !isEqual(getEditableFields(localUser), getEditableFields(serverUser)) &&
    hasEpochChanged(context)
  );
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
    const { apiClient, database } = context;
    const localUser = await getAccount(database.reader);
    let serverUser = await fetchUser(context);
    const isProfileLost = await hasServerLostProfile(
      context,
      localUser,
      serverUser,
    );
    if (
      isProfileLost &&
      localUser.role === 'seeker' &&
      serverUser.role === 'none'
    ) {
      serverUser = await updateCurrentUser(apiClient, { role: 'seeker' });
    }
    await database.runInTransaction(async transaction => {
      if (isProfileLost) {
        await enqueueWrites(transaction, 'profile', [localUser.id]);
      }
      // A role change that completed during the request is newer than the response.
      if (isEqual(await getAccount(transaction), localUser)) {
        await storeAccount(transaction, serverUser);
      }
    });
  },
};
