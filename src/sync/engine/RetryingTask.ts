const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface TaskOutcome {
  error: Error | null;
}

/** Jitter spreads the retries of devices that lost the same network together. */
function getRetryDelayMs(previousFailureCount: number): number {
  const maxDelayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** previousFailureCount,
    MAX_RETRY_DELAY_MS,
  );
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Runs a task one at a time, and again with exponential backoff if it throws. */
export class RetryingTask {
  private lastRun: Promise<TaskOutcome> = Promise.resolve({ error: null });
  private isRunQueued = false;
  private isRetryEnabled = true;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  isRunning = false;

  constructor(private readonly task: () => Promise<void>) {}

  /**
   * Resolves with the outcome of a run that starts after this call. Calls made
   * during a run share one later run.
   */
  requestRun(): Promise<TaskOutcome> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.runTask());
    }
    return this.lastRun;
  }

  /** Resolves with the outcome of the run that was requested last. */
  waitForLastRun(): Promise<TaskOutcome> {
    return this.lastRun;
  }

  setRetryEnabled(isRetryEnabled: boolean): void {
    this.isRetryEnabled = isRetryEnabled;
    if (!isRetryEnabled) {
      clearTimeout(this.retryTimer);
    }
  }

  async waitUntilIdle(): Promise<void> {
    while (this.isRunning || this.isRunQueued) {
      await this.lastRun;
    }
  }

  private async runTask(): Promise<TaskOutcome> {
    clearTimeout(this.retryTimer);
    this.isRunQueued = false;
    this.isRunning = true;
    try {
      await this.task();
      this.failureCount = 0;
      return { error: null };
    } catch (error) {
      this.scheduleRetry();
      return { error: error as Error };
    } finally {
      this.isRunning = false;
    }
  }

  private scheduleRetry(): void {
    if (this.isRetryEnabled) {
      this.retryTimer = setTimeout(
        () => this.requestRun(),
        getRetryDelayMs(this.failureCount),
      );
    }
    this.failureCount += 1;
  }
}
