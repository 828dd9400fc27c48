import { expect, type Page } from '@playwright/test';

import type { BackendClient } from '../../dev/backend/BackendClient';

/** No further request within this time means that the app has finished syncing. */
const IDLE_DURATION_MS = 1_500;

/** Records a page's requests to the server, images and event streams included. */
export class RequestLog {
  private readonly routes: string[] = [];

  constructor(
    private readonly page: Page,
    { connection }: BackendClient,
  ) {
    page.on('request', request => {
      if (request.url().startsWith(connection.apiUrl)) {
        const path = new URL(request.url()).pathname
          .replace(/^\/fairs\/[^/]+/, '/fairs/{id}')
          .replace(/^\/media\/.+/, '/media/{file}');
        const isStream = request.headers().accept === 'text/event-stream';
        this.routes.push(`${isStream ? 'STREAM' : request.method()} ${path}`);
      }
    });
  }

  /** Waits for `lastRoute` and then until the app is idle. Returns the new routes, sorted. */
  async takeRoutes(lastRoute: string) {
    await expect.poll(() => this.routes).toContain(lastRoute);
    let routeCount;
    do {
      routeCount = this.routes.length;
      await this.page.waitForTimeout(IDLE_DURATION_MS);
    } while (routeCount !== this.routes.length);
    return this.routes.splice(0).sort();
  }
}
