import { delay } from 'es-toolkit/promise';
import EventSource from 'react-native-sse';

import { hasErrorCode } from '../api/ApiError';
import {
  buildNotificationStreamRequest,
  fetchNotificationDelta,
} from '../api/notificationsApi';
import type { Notification, NotificationDelta } from '../api/types';
import { getCursor, setCursor } from '../db/cursorRepository';
import {
  getNotificationCursor,
  storeNotificationDelta,
} from '../db/notificationRepository';
import type { UserSession } from '../session/UserSession';

export const POLL_INTERVAL_MS = 30_000;

const MAX_BANNER_DELAY_MS = 2_000;

type StreamEventName = 'delta' | 'fair_not_found';

/**
 * Receives one fair's notifications through the event stream and a poll, stores
 * them, and starts a sync when the fair's revision changes.
 */
export class NotificationFeed {
  private readonly startedAtMs = Date.now();
  private pollTimer?: ReturnType<typeof setInterval>;
  private stream?: EventSource<StreamEventName>;
  private isStreamHealthy = false;
  private isStopped = false;

  /** `onNotification` is called once for each notification sent after the feed was created. */
  constructor(
    private readonly session: UserSession,
    private readonly fairId: string,
    private readonly onNotification: (notification: Notification) => void,
  ) {}

  start(): void {
    this.pollTimer = setInterval(() => this.poll(), POLL_INTERVAL_MS);
    void this.poll();
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    this.stream?.close();
  }

  /** After a failure, the next poll repeats the request from the stored cursor. */
  async poll(): Promise<void> {
    const { apiClient, database } = this.session;
    try {
      const since = await getNotificationCursor(database.reader, this.fairId);
      const delta = await fetchNotificationDelta(apiClient, this.fairId, since);
      if (!this.isStreamHealthy && !this.isStopped) {
        this.openStream(delta.cursor);
      }
      await this.applyDelta(delta);
    } catch (error) {
      this.isStreamHealthy = false;
      if (hasErrorCode(error, 'fair_not_found')) {
        await this.session.activeFair.clearUnpublished(this.fairId);
      }
    }
  }

  private openStream(since: string): void {
    const { url, headers } = buildNotificationStreamRequest(
      this.session.apiClient,
      this.fairId,
      since,
    );
    this.stream?.close();
    this.stream = new EventSource<StreamEventName>(url, {
      headers,
      lineEndingCharacter: '\r\n',
      timeoutBeforeConnection: 0,
    });
    this.isStreamHealthy = true;
    this.stream.addEventListener('delta', ({ data }) => {
      if (data !== null) {
        this.applyDelta(JSON.parse(data)).catch(() => this.poll());
      }
    });
    this.stream.addEventListener('fair_not_found', () => this.poll());
    // react-native-sse does not reconnect after a network error, so the next
    // successful poll replaces the stream.
    this.stream.addEventListener('error', () => {
      this.isStreamHealthy = false;
    });
  }

  private async applyDelta(delta: NotificationDelta): Promise<void> {
    if (this.isStopped) {
      return;
    }
    const newNotifications = await this.session.database.runInTransaction(
      transaction => storeNotificationDelta(transaction, this.fairId, delta),
    );
    // A banner should link to current data, but a slow sync must not hold it back.
    await Promise.race([
      this.syncFairRevision(delta.fairRevision),
      delay(MAX_BANNER_DELAY_MS),
    ]);
    newNotifications
      .filter(notification => this.wasSentAfterStart(notification))
      .forEach(notification => this.onNotification(notification));
  }

  private async syncFairRevision(fairRevision: string): Promise<void> {
    const { database, syncEngine } = this.session;
    const cursorKey = `fairRevision:${this.fairId}`;
    if ((await getCursor(database.reader, cursorKey)) === fairRevision) {
      return;
    }
    const { error } = await syncEngine.syncCatalog();
    if (error === null) {
      await database.runInTransaction(transaction =>
        setCursor(transaction, cursorKey, fairRevision),
      );
    }
  }

  /** Compares ages, because the device clock may differ from the server's. */
  private wasSentAfterStart({ sentAt }: Notification): boolean {
    const ageMs = this.session.clock.getTime() - Date.parse(sentAt);
    return ageMs <= Date.now() - this.startedAtMs;
  }
}
