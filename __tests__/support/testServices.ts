import type { Fair, User } from '../../src/api/types';
import { storeAccount } from '../../src/db/accountRepository';
import type { Transaction } from '../../src/db/database';
import { storePublishedFairs } from '../../src/db/fairRepository';
import { ActiveFair } from '../../src/session/ActiveFair';
import { openUserDatabase } from '../../src/session/userDatabase';
import { buildFair, buildUser } from './factories';
import { FakeApi } from './FakeApi';
import { createFakeServices } from './fakeServices';
import { type Catalog, storeCatalog } from './testDatabase';

const TOKEN_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

export interface SignedInOptions {
  user?: User;
  /** Null for no active fair. */
  fair?: Fair | null;
  /** Null for a fair that was never downloaded. */
  catalog?: Catalog | null;
  seed?(transaction: Transaction): Promise<unknown>;
}

/** An unsigned token: the app only decodes it. */
export function buildToken(user: User) {
  const claims = {
    sub: user.authSubject,
    exp: Date.now() / 1000 + TOKEN_LIFETIME_SECONDS,
  };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

/** A fresh installation. `api` answers its requests. */
export async function createTestServices() {
  return {
    ...(await createFakeServices('http://127.0.0.1')),
    api: new FakeApi(),
  };
}

/** An installation on which `user` has signed in and downloaded `fair`. */
export async function createSignedInServices(options: SignedInOptions = {}) {
  const {
    user = buildUser(),
    fair = buildFair(),
    catalog = {},
    seed,
  } = options;
  const services = await createTestServices();
  await services.tokenStore.setToken(buildToken(user));
  const database = await openUserDatabase(
    services.sqliteDriver,
    user.authSubject,
  );
  if (fair !== null) {
    await database.runInTransaction(transaction =>
      storePublishedFairs(transaction, [fair]),
    );
    await new ActiveFair(services.keyValueStore, user.id).selectFair(fair);
    if (catalog !== null) {
      await storeCatalog(database, fair, catalog);
    }
  }
  await database.runInTransaction(async transaction => {
    await storeAccount(transaction, user);
    await seed?.(transaction);
  });
  await database.close();
  return services;
}
