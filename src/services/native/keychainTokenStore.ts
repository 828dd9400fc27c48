import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStore } from '../services';

const service = 'org.teacherfairplanner.app.token';

export const keychainTokenStore: TokenStore = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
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
