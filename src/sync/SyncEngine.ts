import { getTableName } from 'drizzle-orm';
import { intersection } from 'es-toolkit/array';
import { throttle } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import { listImageUrls } from '../db/catalogRepository';
import { outbox } from '../db/schema';
import type { Unsubscribe } from '../services/services';
import type { Connectivity } from '../session/Connectivity';
import { accountSync } from './accountSync';
import { catalogSync, fairListSync } from './catalogSync';
import type { ImageCache } from './ImageCache';
import { RetryingTask, type TaskOutcome } from './RetryingTask';
import { settleAll } from './settleAll';
import type { SyncContext, SyncResource } from './syncResource';
import { syncResources } from './syncResources';

/** Autosave commits far more often than a shared network should carry. */
const MIN_PUSH_INTERVAL_MS = 3_000;

const FAIR_RESOURCES = [fairListSync, catalogSync];

/** No response, a refused token or an unavailable server. */
function affectsEveryRequest(error: unknown): boolean {
  return error instanceof ApiError && [null, 401, 503].includes(error.status);
}

/** Decides when to sync. What is synced is up to the resources. */
export class SyncEngine {
  /** The outcome of the last sync. `sync` resets it; an automatic retry does not. */
  readonly store = createStore<TaskOutcome>(() => ({ error: null }));
  private readonly dataTask = new RetryingTask(() => this.syncData());
  // Separate, so that a slow image never delays the outbox.
  private readonly imageTask = new RetryingTask(() => this.downloadImages());
  private readonly requestThrottledPush = throttle(
    () => void this.dataTask.requestRun(),
    MIN_PUSH_INTERVAL_MS,
  );
  private subscriptions: Unsubscribe[] = [];
  private duePulls = new Set<SyncResource>();
  private isForeground = true;
  private isStopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly connectivity: Connectivity,
    private readonly imageCache: ImageCache,
  ) {}

  start(): void {
    this.subscriptions = [
      this.context.database.subscribeToCommits(writtenTableNames => {
        if (writtenTableNames.has(getTableName(outbox))) {
          this.requestPush();
        }
      }),
      this.connectivity.store.subscribe((state, previousState) => {
        const hasReconnected = state.isConnected && !previousState.isConnected;
        // A response to the running sync must not start another one: that
        // would bypass the backoff when only some requests fail.
        const hasRecovered =
          previousState.areRequestsFailing &&
          !state.areRequestsFailing &&
          !this.dataTask.isRunning;
        if (hasReconnected || hasRecovered) {
          void this.sync();
        }
      }),
    ];
    void this.sync();
  }

  /** Pushes and pulls everything. Never rejects: a failure is in the outcome. */
  sync(): Promise<TaskOutcome> {
    this.store.setState({ error: null });
    return this.requestPulls([accountSync, ...syncResources]);
  }

  /** Pulls only the fair's content: a change to it reaches every open app at once. */
  syncCatalog(): Promise<TaskOutcome> {
    return this.requestPulls(FAIR_RESOURCES);
  }

  /** No timer runs in the background; a write made there is still pushed once. */
  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) {
      return;
    }
    this.isForeground = isForeground;
    this.requestThrottledPush.flush();
    this.setTimersEnabled(isForeground && !this.isStopped);
    if (isForeground) {
      void this.sync();
    }
  }

  /** Resolves when no sync uses the database any more. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.setTimersEnabled(false);
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    await this.dataTask.waitUntilIdle();
  }

  private requestPulls(resources: SyncResource[]): Promise<TaskOutcome> {
    resources.forEach(resource => this.duePulls.add(resource));
    return this.dataTask.requestRun();
  }

  private requestPush(): void {
    if (this.isForeground) {
      this.requestThrottledPush();
    } else {
      void this.dataTask.requestRun();
    }
  }

  private setTimersEnabled(isEnabled: boolean): void {
    this.requestThrottledPush.cancel();
    this.dataTask.setRetryEnabled(isEnabled);
    this.imageTask.setRetryEnabled(isEnabled);
  }

  private async syncData(): Promise<void> {
    if (this.isStopped) {
      throw new Error('The sync engine is stopped.');
    }
    const pulls = this.duePulls;
    this.duePulls = new Set();
    try {
      await this.syncAllResources([...pulls]);
      this.store.setState({ error: null });
    } catch (error) {
      pulls.forEach(resource => this.duePulls.add(resource));
      this.store.setState({ error: error as Error });
      throw error;
    } finally {
      if (pulls.has(catalogSync)) {
        void this.imageTask.requestRun();
      }
    }
  }

  /** Pushes every resource and pulls those in `pulls`. */
  private async syncAllResources(pulls: SyncResource[]): Promise<void> {
    try {
      await this.syncResource(accountSync, pulls);
    } catch (error) {
      if (!affectsEveryRequest(error)) {
        // Pulls of the user's data wait for the account: they need the current
        // memberships, and they replace the cursor that reveals a restore.
        const fairPulls = intersection(pulls, FAIR_RESOURCES);
        await Promise.allSettled(
          syncResources.map(resource => this.syncResource(resource, fairPulls)),
        );
      }
      throw error;
    }
    await settleAll(
      syncResources.map(resource => this.syncResource(resource, pulls)),
    );
  }

  private async syncResource(
    resource: SyncResource,
    pulls: SyncResource[],
  ): Promise<void> {
    await resource.push?.(this.context);
    if (pulls.includes(resource)) {
      await resource.pull(this.context);
    }
  }

  private async downloadImages(): Promise<void> {
    const { activeFair, database } = this.context;
    const fairId = activeFair.getFair()?.id;
    if (fairId === undefined || this.isStopped) {
      return;
    }
    await this.imageCache.downloadMissingImages(
      await listImageUrls(database.reader, fairId),
      () => !this.isStopped && activeFair.getFair()?.id === fairId,
    );
  }
}
