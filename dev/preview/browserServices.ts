import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';

import type { Services } from '../../src/services/services';
import { FakeLinking } from '../standIns/FakeLinking';
import { FakeNetworkMonitor } from '../standIns/FakeNetworkMonitor';
import { FakeShareSheet } from '../standIns/FakeShareSheet';
import { KeyValueTokenStore } from '../standIns/KeyValueTokenStore';
import { SqlJsDriver } from '../standIns/SqlJsDriver';
import { IndexedDbFileStore } from './IndexedDbFileStore';
import type { PreviewControls } from './previewControls';

function createNetworkMonitor(): FakeNetworkMonitor {
  const networkMonitor = new FakeNetworkMonitor();
  const updateState = (): void => networkMonitor.setConnected(navigator.onLine);
  updateState();
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);
  return networkMonitor;
}

/** Creates stand-ins that keep their data in the browser across reloads. */
export async function createBrowserServices(
  apiBaseUrl: string,
  deepLink: string | null,
): Promise<{ services: Services; controls: PreviewControls }> {
  const sqlJs = await initSqlJs({
    locateFile: () =>
      Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri,
  });
  const fileStore = new IndexedDbFileStore();
  const shareSheet = new FakeShareSheet();
  const linking = new FakeLinking(deepLink);

  return {
    services: {
      apiBaseUrl,
      tokenStore: new KeyValueTokenStore(AsyncStorage),
      keyValueStore: AsyncStorage,
      sqliteDriver: new SqlJsDriver(sqlJs, {
        load: get,
        save: set,
        remove: del,
      }),
      fileStore,
      shareSheet,
      networkMonitor: createNetworkMonitor(),
      linking,
      generateUuid: randomUUID,
    },
    controls: {
      getOutput: () => ({
        sharedFiles: shareSheet.sharedFiles.map(({ fileName, uri }) => ({
          fileName,
          content: fileStore.exportFiles.get(uri)!,
        })),
        sharedTexts: shareSheet.sharedTexts,
        openedUrls: linking.openedUrls,
      }),
      openDeepLink: url => linking.emitUrl(url),
    },
  };
}
