import type { KeyValueStore } from '../services/services';

const OFFSET_KEY = 'clockOffsetMs';

/**
 * The `Date` header has a resolution of one second and arrives after the
 * network latency, so a smaller difference is measurement noise.
 */
const OFFSET_TOLERANCE_MS = 5_000;

/** The device clock, corrected by the offset last measured against the API. */
export class ServerClock {
  private offsetMs = 0;

  constructor(private readonly keyValueStore: KeyValueStore) {}

  async restoreOffset(): Promise<void> {
    this.offsetMs = Number(await this.keyValueStore.getItem(OFFSET_KEY));
  }

  async updateOffset(dateHeader: string): Promise<void> {
    const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
    if (Math.abs(measuredOffsetMs - this.offsetMs) > OFFSET_TOLERANCE_MS) {
      this.offsetMs = measuredOffsetMs;
      await this.keyValueStore.setItem(OFFSET_KEY, String(measuredOffsetMs));
    }
  }

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  /**
   * Returns the `updatedAt` of an edit. It is later than `previousUpdatedAt`,
   * so an edit never loses to the row that it was made on.
   */
  createTimestamp(previousUpdatedAt?: string): string {
    const earliestTime =
      previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
    return new Date(Math.max(this.getTime(), earliestTime)).toISOString();
  }
}
