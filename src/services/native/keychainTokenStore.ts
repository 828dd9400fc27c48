import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStore } from '../services';

export function createKeychainTokenStore(name: string): TokenStore {
  const service = `org.teacherfairplanner.app.${name}`;
  return {
    async getToken() {
      // An Android keystore can lose its key. Signing in again replaces the item
      // and keeps the database, whereas a rejection would fail every start.
      const credentials = await getGenericPassword({ service }).catch(
        () => null,
      );
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      const result = await setGenericPassword('token', token, {
        service,
        // A backup cannot carry this item to another phone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`The keychain did not store the token of ${service}.`);
      }
    },

    async clearToken() {
      await resetGenericPassword({ service });
    },
  };
}
