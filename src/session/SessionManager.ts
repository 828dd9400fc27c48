import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { type ApiClient, createApiClient } from '../api/apiClient';
import { type SignInCredentials, verifySignInCode } from '../api/authApi';
import { ServerClock } from '../api/ServerClock';
import type { User } from '../api/types';
import { deleteCurrentUser } from '../api/usersApi';
import { findAccount, getAccount, storeAccount } from '../db/accountRepository';
import type { Database } from '../db/database';
import type { Services, Unsubscribe } from '../services/services';
import { ActiveFair } from './ActiveFair';
import { Connectivity, isOffline } from './Connectivity';
import { EndedSignIns } from './EndedSignIns';
import { importFairList } from './importFairList';
import { getTokenSubject } from './SessionToken';
import { openUserDatabase } from './userDatabase';
import {
  type DataRetention,
  type SignOutReason,
  UserSession,
} from './UserSession';

export interface SignOutCause {
  reason: SignOutReason;
  email: string;
}

export type AuthState =
  | { status: 'restoring' }
  /** `cause` is null unless the session ended without the user's request. */
  | { status: 'signedOut'; cause: SignOutCause | null }
  | { status: 'signedIn'; session: UserSession };

/** Opens and closes sessions, and owns the state that outlives them. */
export class SessionManager {
  readonly store = createStore<AuthState>(() => ({ status: 'restoring' }));
  readonly connectivity = new Connectivity();
  readonly anonymousApiClient: ApiClient;
  private readonly clock: ServerClock;
  private readonly endedSignIns: EndedSignIns;
  /** A session must be closed before the next one opens the same file. */
  private readonly transitionMutex = new Mutex();
  private unsubscribeFromNetwork: Unsubscribe | undefined;

  constructor(private readonly services: Services) {
    this.clock = new ServerClock(services.keyValueStore);
    this.anonymousApiClient = createApiClient({
      baseUrl: services.apiBaseUrl,
      clock: this.clock,
      onResponse: () => this.connectivity.setRequestsFailing(false),
      onConnectionFailure: () => this.connectivity.setRequestsFailing(true),
    });
    this.endedSignIns = new EndedSignIns(services, this.anonymousApiClient);
    this.connectivity.store.subscribe((state, previousState) => {
      if (isOffline(previousState) && !isOffline(state)) {
        void this.endedSignIns.reportAll();
      }
    });
  }

  getSession(): UserSession | null {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state.session : null;
  }

  /** Restores the stored session from the device alone, waiting for no request. */
  start(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      this.unsubscribeFromNetwork = this.services.networkMonitor.subscribe(
        isConnected => this.connectivity.setConnected(isConnected),
      );
      await this.clock.restoreOffset();
      await this.restoreSession();
      void this.endedSignIns.reportAll();
    });
  }

  /** Releases the session's resources. The user stays signed in. */
  stop(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const session = this.getSession();
      this.unsubscribeFromNetwork?.();
      this.store.setState({ status: 'restoring' }, true);
      await session?.close('keep');
    });
  }

  async signIn(credentials: SignInCredentials): Promise<void> {
    const { token, user, invitedFair } = await verifySignInCode(
      this.anonymousApiClient,
      credentials,
    );
    await this.transitionMutex.runExclusive(async () => {
      const database = await openUserDatabase(
        this.services.sqliteDriver,
        user.authSubject,
      );
      await database.runInTransaction(transaction =>
        storeAccount(transaction, user),
      );
      if (invitedFair) {
        const { keyValueStore } = this.services;
        await new ActiveFair(keyValueStore, user.id).selectFair(invitedFair);
      }
      await this.services.tokenStore.setToken(token);
      await this.endedSignIns.releaseData(user.authSubject);
      await this.openSession(
        database,
        await getAccount(database.reader),
        token,
      );
    });
  }

  signOut(session: UserSession): Promise<void> {
    return this.endSession(session, 'keepIfUnsent', null);
  }

  async deleteAccount(session: UserSession): Promise<void> {
    await deleteCurrentUser(session.apiClient);
    await this.endSession(session, 'delete', null);
  }

  private async restoreSession(): Promise<void> {
    const { sqliteDriver, tokenStore } = this.services;
    const token = await tokenStore.getToken();
    if (token !== null) {
      const database = await openUserDatabase(
        sqliteDriver,
        getTokenSubject(token),
      );
      const user = await findAccount(database.reader);
      if (user !== null) {
        return this.openSession(database, user, token);
      }
      // The iOS keychain survives a reinstallation; the database does not.
      await database.close();
      await this.endSignIn({ hasData: false });
    }
    this.store.setState({ status: 'signedOut', cause: null }, true);
  }

  private async openSession(
    database: Database,
    user: User,
    token: string,
  ): Promise<void> {
    const { services, clock, connectivity } = this;
    const session: UserSession = new UserSession({
      services,
      clock,
      connectivity,
      database,
      user,
      token,
      onTokenInvalid: reason =>
        this.endSession(session, reason === 'expired' ? 'keep' : 'delete', {
          reason,
          email: user.email,
        }),
    });
    await importFairList(services.keyValueStore, database);
    await session.activeFair.restoreFair();
    this.store.setState({ status: 'signedIn', session }, true);
    session.syncEngine.start();
  }

  private endSession(
    session: UserSession,
    retention: DataRetention,
    cause: SignOutCause | null,
  ): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      if (this.getSession() !== session) {
        return;
      }
      this.store.setState({ status: 'signedOut', cause }, true);
      let hasData = true;
      try {
        hasData = await session.close(retention);
      } finally {
        // Last, because a sync in progress can still store a refreshed token.
        await this.endSignIn({ hasData });
      }
      void this.endedSignIns.reportAll();
    });
  }

  private async endSignIn({ hasData }: { hasData: boolean }): Promise<void> {
    const token = await this.services.tokenStore.getToken();
    await this.services.tokenStore.clearToken();
    if (token !== null) {
      await this.endedSignIns.add({ token, hasData });
    }
  }
}
