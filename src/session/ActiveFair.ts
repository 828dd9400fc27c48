import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { Fair } from '../api/types';
import type { KeyValueStore } from '../services/services';
import { readJsonItem, writeJsonItem } from './jsonStorage';

export interface ActiveFairState {
  fair: Fair | null;
  /** The fair that stopped being active because it was unpublished. */
  unpublishedFair: Fair | null;
}

/** One user's selected fair. */
export class ActiveFair {
  readonly store = createStore<ActiveFairState>(() => ({
    fair: null,
    unpublishedFair: null,
  }));
  private readonly storageKey: string;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    userId: string,
  ) {
    this.storageKey = `activeFair:${userId}`;
  }

  getFair(): Fair | null {
    return this.store.getState().fair;
  }

  async restoreFair(): Promise<void> {
    const fair = await readJsonItem<Fair>(this.keyValueStore, this.storageKey);
    this.store.setState({ fair });
  }

  async selectFair(fair: Fair): Promise<void> {
    this.store.setState({ fair, unpublishedFair: null });
    await writeJsonItem(this.keyValueStore, this.storageKey, fair);
  }

  /** Takes the active fair's current name, dates and venue from `publishedFairs`. */
  async updateDetails(publishedFairs: Fair[]): Promise<void> {
    const fair = this.getFair();
    const publishedFair = publishedFairs.find(({ id }) => id === fair?.id);
    if (publishedFair !== undefined) {
      // An unchanged fair keeps its identity, so no screen renders again.
      await this.selectFair(replaceEqualDeep(fair, publishedFair));
    }
  }

  async clearUnpublished(fairId: string): Promise<void> {
    const fair = this.getFair();
    if (fair?.id === fairId) {
      this.store.setState({ fair: null, unpublishedFair: fair });
      await this.deleteStoredFair();
    }
  }

  deleteStoredFair(): Promise<void> {
    return this.keyValueStore.removeItem(this.storageKey);
  }
}
