import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { blobUtilFileStore } from './blobUtilFileStore';
import { expoSqliteDriver } from './expoSqliteDriver';
import { createKeychainTokenStore } from './keychainTokenStore';
import { createNetInfoNetworkMonitor } from './netInfoNetworkMonitor';
import { systemLinking } from './systemLinking';
import { systemShareSheet } from './systemShareSheet';
import { visionCamera } from './visionCamera';

export function createNativeServices(apiUrl: string | undefined): Services {
  if (!apiUrl) {
    throw new Error(
      'EXPO_PUBLIC_API_URL was not set when this bundle was built; set it to the address of the API.',
    );
  }
  return {
    apiBaseUrl: apiUrl.replace(/\/+$/, ''),
    tokenStore: createKeychainTokenStore('token'),
    endedTokenStore: createKeychainTokenStore('endedTokens'),
    keyValueStore: AsyncStorage,
    sqliteDriver: expoSqliteDriver,
    fileStore: blobUtilFileStore,
    shareSheet: systemShareSheet,
    networkMonitor: createNetInfoNetworkMonitor(),
    linking: systemLinking,
    camera: visionCamera,
    generateUuid: randomUUID,
  };
}
