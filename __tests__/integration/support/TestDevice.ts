import type {
  Account,
  BackendClient,
} from '../../../dev/backend/BackendClient';
import { waitUntil } from '../../../dev/waitUntil';
import { requestSignInCode } from '../../../src/api/authApi';
import type { Fair } from '../../../src/api/types';
import { listFavorites, setFavorite } from '../../../src/db/favoriteRepository';
import { findNote, saveNote } from '../../../src/db/noteRepository';
import { countUnsentItems } from '../../../src/db/outboxRepository';
import type { RepositoryWrite } from '../../../src/hooks/useDatabaseWrite';
import { isOffline } from '../../../src/session/Connectivity';
import { SessionManager } from '../../../src/session/SessionManager';
import {
  createFakeServices,
  type FakeServices,
} from '../../support/fakeServices';
import { backend } from './backend';
import { FaultProxy } from './FaultProxy';

const runningDevices: TestDevice[] = [];

export async function stopDevices() {
  await Promise.all(runningDevices.splice(0).map(device => device.stop()));
}

afterEach(stopDevices);

/** The app below its screens, connected to the real server through a FaultProxy. */
export class TestDevice {
  manager: SessionManager;

  private constructor(
    private readonly client: BackendClient,
    readonly proxy: FaultProxy,
    readonly services: FakeServices,
  ) {
    this.manager = new SessionManager(services);
  }

  /** Returns a new device that has signed in, selected `fair` and synced. */
  static async signIn(account: Account, fair?: Fair, client = backend) {
    const proxy = new FaultProxy(client.connection.apiUrl);
    const device = new TestDevice(
      client,
      proxy,
      await createFakeServices(await proxy.start()),
    );
    runningDevices.push(device);
    await device.manager.start();
    await device.signIn(account);
    if (fair) {
      await device.session.selectFair(fair);
    }
    await device.sync();
    return device;
  }

  get session() {
    return this.manager.getSession()!;
  }

  get reader() {
    return this.session.database.reader;
  }

  get isOffline() {
    return isOffline(this.manager.connectivity.store.getState());
  }

  async signIn({ email }: Account) {
    const code = await this.client.inbox.captureSignInCode(email, () =>
      requestSignInCode(this.manager.anonymousApiClient, email),
    );
    await this.manager.signIn({ email, code });
  }

  /** Throws if the sync fails. */
  async sync() {
    const error = await this.attemptSync();
    if (error) {
      throw error;
    }
  }

  async attemptSync() {
    const { syncEngine } = this.session;
    const { error } = await syncEngine.sync();
    await syncEngine.waitUntilIdle();
    return error;
  }

  async reconnect() {
    this.proxy.fault = 'none';
    await this.sync();
  }

  /** Aborts requests in progress and keeps only what was stored. */
  async restart() {
    await this.manager.stop();
    this.manager = new SessionManager(this.services);
    await this.manager.start();
  }

  async stop() {
    await this.manager.stop();
    await this.proxy.stop();
  }

  write<TInput, TResult>(
    write: RepositoryWrite<TInput, TResult>,
    input: TInput,
  ) {
    const { clock, database } = this.session;
    return database.runInTransaction(transaction =>
      write(transaction, input, clock),
    );
  }

  getNote(exhibitorId: string) {
    return findNote(this.reader, exhibitorId);
  }

  /** Opens the note and replaces its text. */
  async editNote(exhibitorId: string, text: string) {
    const baseText = (await this.getNote(exhibitorId))?.text ?? '';
    await this.write(saveNote, { exhibitorId, text, baseText });
  }

  setFavorite(exhibitorId: string, isFavorite: boolean) {
    return this.write(setFavorite, { exhibitorId, isFavorite });
  }

  async isFavorite(exhibitorId: string) {
    const [favorite] = await listFavorites(this.reader, [exhibitorId]);
    return favorite?.isFavorite;
  }

  countUnsentItems() {
    return countUnsentItems(this.reader);
  }

  waitForEmptyOutbox() {
    return waitUntil(
      'an empty outbox',
      async () => (await this.countUnsentItems()) === 0,
    );
  }
}
