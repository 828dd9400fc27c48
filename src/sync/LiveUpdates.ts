import EventSource from 'react-native-sse';

import { buildNotificationStreamRequest } from '../api/notificationsApi';
import type { NotificationDelta } from '../api/types';
import {
  getNotificationCursor,
  storeNotificationDelta,
} from '../db/notificationRepository';
import type { Unsubscribe } from '../services/services';
import type { UserSession } from '../session/UserSession';
import type { TaskOutcome } from './engine/RetryingTask';

export const POLL_INTERVAL_MS = 30_000;

type StreamEventName = 'delta' | 'fair_not_found';

/** Holds a fair's event stream, and polls in case the stream is silently broken. */
export class LiveUpdates {
  private pollTimer?: ReturnType<typeof setInterval>;
  private unsubscribeFromPolls?: Unsubscribe;
  private stream?: EventSource<StreamEventName>;
  private isStreamHealthy = false;
  private isStopped = false;

  constructor(
    private readonly session: UserSession,
    private readonly fairId: string,
  ) {}

  start(): void {
    const { syncEngine } = this.session;
    this.pollTimer = setInterval(() => syncEngine.poll(), POLL_INTERVAL_MS);
    this.unsubscribeFromPolls = syncEngine.store.subscribe(
      ({ lastPoll }, previousStatus) => {
        if (lastPoll !== previousStatus.lastPoll) {
          this.handlePoll(lastPoll);
        }
      },
    );
    this.handlePoll(syncEngine.store.getState().lastPoll);
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    this.unsubscribeFromPolls?.();
    this.stream?.close();
  }

  /**
   * react-native-sse does not reconnect after a network error, so the next
   * successful poll replaces the stream.
   */
  private handlePoll(outcome: TaskOutcome | null): void {
    if (outcome?.error) {
      this.isStreamHealthy = false;
    } else if (outcome && !this.isStreamHealthy) {
      this.isStreamHealthy = true;
      this.openStream().catch(() => this.markUnhealthy());
    }
  }

  private markUnhealthy(): void {
    this.isStreamHealthy = false;
  }

  private async openStream(): Promise<void> {
    const { apiClient, database, syncEngine } = this.session;
    const since = await getNotificationCursor(database.reader, this.fairId);
    if (this.isStopped) {
      return;
    }
    const { url, headers } = buildNotificationStreamRequest(
      apiClient,
      this.fairId,
      since,
    );
    this.stream?.close();
    this.stream = new EventSource<StreamEventName>(url, {
      headers,
      lineEndingCharacter: '\r\n',
      timeoutBeforeConnection: 0,
    });
    this.stream.addEventListener('delta', ({ data }) => {
      if (data !== null) {
        this.applyDelta(JSON.parse(data)).catch(() => syncEngine.poll());
      }
    });
    this.stream.addEventListener('fair_not_found', () => syncEngine.poll());
    this.stream.addEventListener('error', () => this.markUnhealthy());
  }

  private async applyDelta(delta: NotificationDelta): Promise<void> {
    const { database, syncEngine } = this.session;
    syncEngine.announce(delta);
    await database.runInTransaction(transaction =>
      storeNotificationDelta(transaction, this.fairId, delta),
    );
  }
}
