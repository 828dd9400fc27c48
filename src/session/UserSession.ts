import { replaceEqualDeep } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient } from '../api/apiClient';
import { type ApiError, hasErrorCode } from '../api/ApiError';
import type { ServerClock } from '../api/ServerClock';
import type { Fair, User } from '../api/types';
import { getAccount, storeAccount } from '../db/accountRepository';
import { deleteCursor } from '../db/cursorRepository';
import type { Database } from '../db/database';
import { deleteSyncedRows } from '../db/deleteSyncedRows';
import { countUnsentItems } from '../db/outboxRepository';
import { account } from '../db/schema';
import type { Services } from '../services/services';
import { SyncEngine } from '../sync/engine/SyncEngine';
import { fetchAnnouncement } from '../sync/fetchAnnouncement';
import { syncResources } from '../sync/resources';
import { accountResource } from '../sync/resources/account';
import { ActiveFair } from './ActiveFair';
import type { Connectivity } from './Connectivity';
import { ImageCache } from './ImageCache';
import {
  buildMediaQueryKey,
  createQueryClient,
  matchTableQueries,
  reloadQueries,
} from './queryCache';
import { SessionToken } from './SessionToken';
import { deleteUserData, deleteUserFiles } from './userData';

export type SignOutReason = 'expired' | 'accountDeleted';

export type DataRetention = 'keep' | 'keepIfUnsent' | 'delete';

interface UserSessionOptions {
  services: Services;
  clock: ServerClock;
  connectivity: Connectivity;
  database: Database;
  user: User;
  token: string;
  onTokenInvalid(reason: SignOutReason): void;
}

/** After `account_missing` the token is still valid, and the next poll recovers the account. */
function isTokenRefused(error: ApiError | null): boolean {
  return error?.status === 401 && error.errorCode !== 'account_missing';
}

/**
 * Everything that belongs to one sign-in. Nothing here is shared with the next
 * one, so a late retry cannot send one user's data with another user's token.
 */
export class UserSession {
  readonly userId: string;
  readonly userStore: StoreApi<User>;
  readonly clock: ServerClock;
  readonly database: Database;
  readonly queryClient = createQueryClient();
  readonly apiClient: ApiClient;
  readonly activeFair: ActiveFair;
  readonly imageCache: ImageCache;
  readonly syncEngine: SyncEngine;
  private readonly token: SessionToken;
  private readonly abortController = new AbortController();
  private databaseRelease = Promise.resolve();

  constructor(private readonly options: UserSessionOptions) {
    const { services, clock, connectivity, database, user } = options;
    this.userId = user.id;
    this.userStore = createStore(() => user);
    this.clock = clock;
    this.database = database;
    this.apiClient = createApiClient({
      baseUrl: services.apiBaseUrl,
      clock,
      signal: this.abortController.signal,
      onResponse: error => this.handleResponse(error),
      onConnectionFailure: () => connectivity.setRequestsFailing(true),
    });
    this.token = new SessionToken(
      options.token,
      this.apiClient,
      services.tokenStore,
      clock,
    );
    this.activeFair = new ActiveFair(services.keyValueStore, user.id);
    this.imageCache = new ImageCache(services, mediaUrl =>
      reloadQueries(this.queryClient, {
        queryKey: buildMediaQueryKey(mediaUrl),
      }),
    );
    const { apiClient, token, activeFair, imageCache } = this;
    this.syncEngine = new SyncEngine({
      context: { database, apiClient, token, activeFair, imageCache },
      connectivity,
      resources: syncResources,
      fetchAnnouncement,
    });
    database.subscribeToCommits(tableNames => this.handleCommit(tableNames));
  }

  /** Starts the download and does not wait for it. */
  async selectFair(fair: Fair): Promise<void> {
    const selection = this.activeFair.selectFair(fair);
    void this.syncEngine.sync();
    await selection;
  }

  /** Stores the response of a request that changed the role or memberships. */
  async storeChangedUser(user: User): Promise<void> {
    await this.database.runInTransaction(async transaction => {
      await storeAccount(transaction, user);
      // A pull may have stored a newer account during the request.
      await deleteCursor(transaction, accountResource.name);
    });
    await this.reloadUser();
    // A new seeker has nothing to pull until they select a fair.
    if (user.role !== 'seeker' || this.activeFair.getFair() !== null) {
      void this.syncEngine.sync();
    }
  }

  /**
   * Makes `close` wait until the returned function is called, because an editor
   * saves its text when it unmounts.
   */
  retainDatabase(): () => void {
    let release: () => void;
    this.databaseRelease = new Promise(resolve => {
      release = resolve;
    });
    return () => release();
  }

  /** Returns whether the user's database remains on the phone. */
  async close(retention: DataRetention): Promise<boolean> {
    this.abortController.abort();
    await this.syncEngine.stop();
    await this.databaseRelease;
    const shouldDelete =
      retention === 'delete' ||
      (retention === 'keepIfUnsent' &&
        (await countUnsentItems(this.database.reader)) === 0);
    if (retention === 'keepIfUnsent' && !shouldDelete) {
      await this.database.runInTransaction(deleteSyncedRows);
    }
    await this.database.close();
    this.queryClient.clear();
    if (shouldDelete) {
      await deleteUserData(this.options.services, this.userId);
    } else if (retention !== 'keep') {
      await deleteUserFiles(this.options.services, this.userId);
    }
    return !shouldDelete;
  }

  private handleResponse(error: ApiError | null): void {
    this.options.connectivity.setRequestsFailing(false);
    if (hasErrorCode(error, 'account_deleted')) {
      this.options.onTokenInvalid('accountDeleted');
    } else if (isTokenRefused(error) || this.token.hasExpired()) {
      // Checked only here: without the API there is no way to sign in again.
      this.options.onTokenInvalid('expired');
    } else if (hasErrorCode(error, 'epoch_changed')) {
      this.syncEngine.reportNewEpoch();
    }
  }

  private handleCommit(tableNames: ReadonlySet<string>): void {
    if (this.abortController.signal.aborted) {
      return;
    }
    void reloadQueries(this.queryClient, matchTableQueries(tableNames));
    if (tableNames.has(getTableName(account))) {
      void this.reloadUser();
    }
  }

  private async reloadUser(): Promise<void> {
    const user = await getAccount(this.database.reader);
    this.userStore.setState(previous => replaceEqualDeep(previous, user), true);
  }
}
