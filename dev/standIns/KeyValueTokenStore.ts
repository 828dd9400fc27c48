import type { KeyValueStore, TokenStore } from '../../src/services/services';

const TOKEN_KEY = 'token';

export class KeyValueTokenStore implements TokenStore {
  constructor(private readonly keyValueStore: KeyValueStore) {}

  getToken(): Promise<string | null> {
    return this.keyValueStore.getItem(TOKEN_KEY);
  }

  setToken(token: string): Promise<void> {
    return this.keyValueStore.setItem(TOKEN_KEY, token);
  }

  clearToken(): Promise<void> {
    return this.keyValueStore.removeItem(TOKEN_KEY);
  }
}
