import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../api/apiClient';
import { fetchFairs } from '../api/fairsApi';
import type { Fair } from '../api/types';
import type { KeyValueStore } from '../services/services';
import { readJsonItem, writeJsonItem } from './jsonStorage';

const FAIRS_KEY = 'fairs';

/** The published fairs. They are public and needed before sign-in, so they are in no user's database. */
export class FairList {
  /** `fairs` is undefined until the first download. */
  readonly store = createStore<{ fairs: Fair[] | undefined }>(() => ({
    fairs: undefined,
  }));

  constructor(private readonly keyValueStore: KeyValueStore) {}

  async restoreFairs(): Promise<void> {
    const fairs = await readJsonItem<Fair[]>(this.keyValueStore, FAIRS_KEY);
    this.store.setState({ fairs: fairs ?? undefined });
  }

  async refreshFairs(apiClient: ApiClient): Promise<Fair[]> {
    const fairs = await fetchFairs(apiClient);
    await this.storeFairs(fairs);
    return fairs;
  }

  async storeFairs(fairs: Fair[]): Promise<void> {
    this.store.setState({ fairs });
    await writeJsonItem(this.keyValueStore, FAIRS_KEY, fairs);
  }
}
