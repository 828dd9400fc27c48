import type { KeyValueStore, TokenStore } from '../../src/services/services';

export class KeyValueTokenStore implements TokenStore {
  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly key = 'token',
  ) {}

  getToken(): Promise<string | null> {
    return this.keyValueStore.getItem(this.key);
  }

  setToken(token: string): Promise<void> {
    return this.keyValueStore.setItem(this.key, token);
  }

  clearToken(): Promise<void> {
    return this.keyValueStore.removeItem(this.key);
  }
}
