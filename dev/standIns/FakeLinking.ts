import type { LinkingService, Unsubscribe } from '../../src/services/services';

export class FakeLinking implements LinkingService {
  readonly openedUrls: string[] = [];
  private readonly listeners = new Set<(url: string) => void>();

  constructor(public initialUrl: string | null = null) {}

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribe(listener: (url: string) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Delivers a deep link to the running app. */
  emitUrl(url: string): void {
    this.listeners.forEach(listener => listener(url));
  }
}
