import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';

import type { Services } from '../../src/services/services';
import { FakeCamera } from '../standIns/FakeCamera';
import { FakeLinking } from '../standIns/FakeLinking';
import { FakeNetworkMonitor } from '../standIns/FakeNetworkMonitor';
import { FakeShareSheet } from '../standIns/FakeShareSheet';
import { KeyValueTokenStore } from '../standIns/KeyValueTokenStore';
import { SqlJsDriver } from '../standIns/SqlJsDriver';
import { IndexedDbFileStore } from './IndexedDbFileStore';
import type { LaunchOptions, PreviewControls } from './previewControls';

function createNetworkMonitor(isConnected: boolean): FakeNetworkMonitor {
  const networkMonitor = new FakeNetworkMonitor();
  networkMonitor.setConnected(isConnected);
  window.addEventListener('online', () => networkMonitor.setConnected(true));
  window.addEventListener('offline', () => networkMonitor.setConnected(false));
  return networkMonitor;
}

async function loadImagePixels(imageUrl: string): Promise<ImageData> {
  const image = await createImageBitmap(await (await fetch(imageUrl)).blob());
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, width, height);
}

/** Creates stand-ins that keep their data in the browser across reloads. */
export async function createBrowserServices({
  apiUrl,
  deepLink,
  isOffline,
}: LaunchOptions): Promise<{ services: Services; controls: PreviewControls }> {
  const sqlJs = await initSqlJs({
    locateFile: () =>
      Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri,
  });
  const fileStore = new IndexedDbFileStore();
  const shareSheet = new FakeShareSheet();
  const networkMonitor = createNetworkMonitor(!isOffline);
  const linking = new FakeLinking(deepLink);
  const camera = new FakeCamera();

  return {
    services: {
      apiBaseUrl: apiUrl,
      tokenStore: new KeyValueTokenStore(AsyncStorage),
      endedTokenStore: new KeyValueTokenStore(AsyncStorage, 'endedTokens'),
      keyValueStore: AsyncStorage,
      sqliteDriver: new SqlJsDriver(sqlJs, {
        load: get,
        save: set,
        remove: del,
      }),
      fileStore,
      shareSheet,
      networkMonitor,
      linking,
      camera,
      generateUuid: randomUUID,
    },
    controls: {
      getOutput: () => ({
        sharedFiles: shareSheet.sharedFiles.map(({ fileName, uri }) => ({
          fileName,
          base64Content: fromByteArray(fileStore.exportFiles.get(uri)!),
        })),
        sharedTexts: shareSheet.sharedTexts,
        openedUrls: linking.openedUrls,
      }),
      openDeepLink: url => linking.emitUrl(url),
      showImageToCamera: async imageUrl =>
        camera.showFrame(await loadImagePixels(imageUrl)),
      setCameraAccess: access => {
        camera.access = access;
      },
      disableFileSharing: () => {
        shareSheet.isAvailable = false;
      },
      setConnected: isConnected => networkMonitor.setConnected(isConnected),
    },
  };
}
