import { getTableName } from 'drizzle-orm';
import { throttle } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import { createStore } from 'zustand/vanilla';

import { isConnectionError } from '../../api/ApiError';
import { outbox } from '../../db/schema';
import type { Unsubscribe } from '../../services/services';
import type { Connectivity } from '../../session/Connectivity';
import type { SyncContext } from '../syncContext';
import { adoptEpoch } from './adoptEpoch';
import { type ResourceStatus, ResourceTask } from './ResourceTask';
import { RetryingTask, type TaskOutcome } from './RetryingTask';
import type { Announcement, SyncResource } from './syncResource';

/** Autosave commits more often than a shared network should carry. */
const MIN_PUSH_INTERVAL_MS = 1_000;

export interface SyncStatus {
  /** The number of `sync` calls in progress. */
  syncCount: number;
  /** The outcome of the last poll; a new object for each. */
  lastPoll: TaskOutcome | null;
  resources: Partial<Record<string, ResourceStatus>>;
}

type ResourcePredicate = (resource: SyncResource) => boolean;

interface SyncEngineOptions {
  context: SyncContext;
  connectivity: Connectivity;
  resources: SyncResource[];
  fetchAnnouncement(context: SyncContext): Promise<Announcement>;
}

/**
 * Decides when to sync. The poll and each resource run as separate tasks, so a
 * slow or failing one delays no other.
 */
export class SyncEngine {
  /** `sync` resets the errors; an automatic retry keeps them until it succeeds. */
  readonly store = createStore<SyncStatus>(() => ({
    syncCount: 0,
    lastPoll: null,
    resources: {},
  }));
  private readonly pollTask = new RetryingTask(() => this.runPoll());
  private readonly resourceTasks: ResourceTask[];
  private readonly requestThrottledPush = throttle(
    () => this.pushResources(),
    MIN_PUSH_INTERVAL_MS,
  );
  private announcement: Announcement | null = null;
  private subscriptions: Unsubscribe[] = [];
  private isForeground = true;
  private isStopped = false;

  constructor(private readonly options: SyncEngineOptions) {
    this.resourceTasks = options.resources.map(
      resource =>
        new ResourceTask(resource, {
          context: options.context,
          getAnnouncement: () => this.announcement,
          getDependency: () =>
            this.resourceTasks.find(
              task => task.resource === resource.dependsOn,
            ),
          onStatusChange: changes => this.updateStatus(resource, changes),
        }),
    );
  }

  start(): void {
    const { context, connectivity } = this.options;
    this.subscriptions = [
      context.database.subscribeToCommits(writtenTableNames => {
        if (writtenTableNames.has(getTableName(outbox))) {
          this.requestPush();
        }
      }),
      connectivity.store.subscribe((state, previousState) => {
        const hasReconnected = state.isConnected && !previousState.isConnected;
        // A response to a running task must not start a sync: that would bypass
        // the backoff when only some requests fail.
        const hasRecovered =
          previousState.areRequestsFailing &&
          !state.areRequestsFailing &&
          !this.listAllTasks().some(task => task.isRunning);
        if (hasReconnected || hasRecovered) {
          void this.sync();
        }
      }),
    ];
    void this.sync();
  }

  /**
   * Polls, pushes, and pulls what has changed. Never rejects: the outcome has
   * the first failure of the poll or of `resourceNames`, which default to all
   * resources that are not optional.
   */
  async sync(resourceNames?: string[]): Promise<TaskOutcome> {
    this.store.setState(({ syncCount, resources }) => ({
      syncCount: syncCount + 1,
      lastPoll: null,
      resources: mapValues(
        resources,
        status => status && { ...status, error: null },
      ),
    }));
    for (const task of this.resourceTasks) {
      task.isRefreshDue = true;
    }
    let outcome = await this.poll();
    if (!isConnectionError(outcome.error)) {
      const outcomes = await Promise.all(
        this.listTasks(({ name, isOptional }) =>
          resourceNames ? resourceNames.includes(name) : !isOptional,
        ).map(task => task.waitForLastRun()),
      );
      outcome = [outcome, ...outcomes].find(({ error }) => error) ?? outcome;
    }
    this.store.setState(({ syncCount }) => ({ syncCount: syncCount - 1 }));
    return outcome;
  }

  /** Like `sync`, but keeps the errors and waits only for the poll. */
  poll(): Promise<TaskOutcome> {
    return this.pollTask.requestRun();
  }

  /** Pushes the outbox without waiting for `MIN_PUSH_INTERVAL_MS`. */
  pushResources(): void {
    this.requestRuns(resource => resource.push !== undefined);
  }

  /** Pulls the changes that the event stream has reported. */
  announce(announcement: Announcement): void {
    if (announcement.epoch === this.announcement?.epoch) {
      this.announcement = announcement;
      this.requestRuns(resource => resource.pull !== undefined);
    } else {
      void this.poll();
    }
  }

  /** Polls at once, unless polls are failing: that would bypass their backoff. */
  reportNewEpoch(): void {
    if (!this.store.getState().lastPoll?.error) {
      void this.poll();
    }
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

  async waitUntilIdle(
    predicate: ResourcePredicate = () => true,
  ): Promise<void> {
    for (const task of [this.pollTask, ...this.listTasks(predicate)]) {
      await task.waitUntilIdle();
    }
  }

  /** Resolves when no sync of the user's data uses the database any more. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.setTimersEnabled(false);
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    // An image download cannot be canceled.
    return this.waitUntilIdle(resource => !resource.isOptional);
  }

  private listTasks(predicate: ResourcePredicate): RetryingTask[] {
    return this.resourceTasks.filter(task => predicate(task.resource));
  }

  private listAllTasks(): RetryingTask[] {
    return [this.pollTask, ...this.resourceTasks];
  }

  private requestRuns(predicate: ResourcePredicate): void {
    if (!this.isStopped) {
      this.listTasks(predicate).forEach(task => task.requestRun());
    }
  }

  private requestPush(): void {
    if (this.isForeground) {
      this.requestThrottledPush();
    } else {
      this.pushResources();
    }
  }

  private setTimersEnabled(isEnabled: boolean): void {
    this.requestThrottledPush.cancel();
    for (const task of this.listAllTasks()) {
      task.setRetryEnabled(isEnabled);
    }
  }

  private async runPoll(): Promise<void> {
    let error: Error | null = null;
    try {
      await this.refreshAnnouncement();
    } catch (pollError) {
      error = pollError as Error;
      throw error;
    } finally {
      this.store.setState({ lastPoll: { error } });
      // A failure of the poll alone must not hold back the outbox.
      if (!isConnectionError(error)) {
        this.requestRuns(() => true);
      }
    }
  }

  private async refreshAnnouncement(): Promise<void> {
    const { context, resources, fetchAnnouncement } = this.options;
    const previousAnnouncement = this.announcement;
    const announcement = await fetchAnnouncement(context);
    await adoptEpoch(context, resources, announcement.epoch);
    await context.database.runInTransaction(async transaction => {
      for (const resource of resources) {
        await resource.requeueRejected?.(transaction);
      }
    });
    // What the stream delivered during the request may be newer than the response.
    if (
      this.announcement === previousAnnouncement ||
      this.announcement?.epoch !== announcement.epoch
    ) {
      this.announcement = announcement;
    }
  }

  private updateStatus(
    { name }: SyncResource,
    changes: Partial<ResourceStatus>,
  ): void {
    this.store.setState(({ resources }) => ({
      resources: {
        ...resources,
        [name]: {
          isOutdated: false,
          error: null,
          ...resources[name],
          ...changes,
        },
      },
    }));
  }
}
