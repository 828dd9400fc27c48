import { randomUUID } from 'node:crypto';

import { FakeCamera } from '../../dev/standIns/FakeCamera';
import { FakeFileStore } from '../../dev/standIns/FakeFileStore';
import { FakeKeyValueStore } from '../../dev/standIns/FakeKeyValueStore';
import { FakeLinking } from '../../dev/standIns/FakeLinking';
import { FakeNetworkMonitor } from '../../dev/standIns/FakeNetworkMonitor';
import { FakeShareSheet } from '../../dev/standIns/FakeShareSheet';
import { KeyValueTokenStore } from '../../dev/standIns/KeyValueTokenStore';
import { MemoryFileStorage } from '../../dev/standIns/SqlJsDriver';
import { createSqliteDriver } from './testDatabase';

/** The services of a fresh installation. */
export async function createFakeServices(apiBaseUrl: string) {
  const databaseStorage = new MemoryFileStorage();
  return {
    apiBaseUrl,
    tokenStore: new KeyValueTokenStore(new FakeKeyValueStore()),
    endedTokenStore: new KeyValueTokenStore(new FakeKeyValueStore()),
    keyValueStore: new FakeKeyValueStore(),
    databaseStorage,
    sqliteDriver: await createSqliteDriver(databaseStorage),
    fileStore: new FakeFileStore(),
    shareSheet: new FakeShareSheet(),
    networkMonitor: new FakeNetworkMonitor(),
    linking: new FakeLinking(),
    camera: new FakeCamera(),
    generateUuid: () => randomUUID(),
  };
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;
