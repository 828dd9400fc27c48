import type { KeyValueStore } from '../services/services';

const OFFSET_KEY = 'clockOffsetMs';

/** The `Date` header has a resolution of one second, so a small difference is noise. */
const OFFSET_TOLERANCE_MS = 5_000;

/** The device clock, corrected by the offset last measured against the API. */
export class ServerClock {
  private offsetMs = 0;

  constructor(private readonly keyValueStore: KeyValueStore) {}

  async restoreOffset(): Promise<void> {
    this.offsetMs = Number(await this.keyValueStore.getItem(OFFSET_KEY));
  }

  /**
   * The server wrote `dateHeader` between `requestStartTime`, in device time,
   * and now. On a slow network or in a suspended app that interval is long, so
   * only a date outside it shows that the offset is wrong.
   */
  async updateOffset(
    dateHeader: string,
    requestStartTime: number,
  ): Promise<void> {
    const serverTime = Date.parse(dateHeader);
    const earliestTime = requestStartTime + this.offsetMs - OFFSET_TOLERANCE_MS;
    const latestTime = this.getTime() + OFFSET_TOLERANCE_MS;
    if (serverTime < earliestTime || serverTime > latestTime) {
      this.offsetMs = serverTime - Date.now();
      await this.keyValueStore.setItem(OFFSET_KEY, String(this.offsetMs));
    }
  }

  getTime(): number {
    return this.convertDeviceTime(Date.now());
  }

  convertDeviceTime(deviceTime: number): number {
    return deviceTime + this.offsetMs;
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
