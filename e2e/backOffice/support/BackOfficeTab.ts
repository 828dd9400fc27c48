import type { Page, Route } from '@playwright/test';

import type {
  BackendConnection,
  Fair,
} from '../../../dev/backend/BackendClient';

export const VIEWPORTS = {
  laptop: { width: 1366, height: 800 },
  tablet: { width: 820, height: 1180 },
};

/** A browser tab with the back office, as the API serves it. */
export class BackOfficeTab {
  /** Uncaught exceptions, console errors and Content-Security-Policy violations. */
  readonly errors: string[] = [];

  constructor(
    readonly page: Page,
    private readonly connection: BackendConnection,
  ) {
    page.on('pageerror', error => this.errors.push(String(error.stack)));
    page.on('console', message => {
      const text = message.text();
      if (
        message.type() === 'error' &&
        !text.startsWith('Failed to load resource')
      ) {
        this.errors.push(text);
      }
    });
  }

  async openSignedOut(route = '/') {
    await this.page.goto(`${this.connection.apiUrl}/organizer/#${route}`);
  }

  /** Loads `route` afresh, signed in. */
  async open(route = '/') {
    await this.page.addInitScript(
      adminToken =>
        location.host && sessionStorage.setItem('adminToken', adminToken),
      this.connection.adminToken,
    );
    await this.page.goto('about:blank');
    await this.openSignedOut(route);
  }

  async openFair(fair: Fair, pagePath = 'overview') {
    await this.open(`/fairs/${fair.id}/${pagePath}`);
  }

  /** Makes the calls that match `pathGlob` fail, until `restoreNetwork`. */
  async failCalls(pathGlob: string) {
    await this.routeCalls(pathGlob, route => route.abort());
  }

  /** Leaves the calls that match `pathGlob` unanswered, until `restoreNetwork`. */
  async stallCalls(pathGlob: string) {
    await this.routeCalls(pathGlob, () => {});
  }

  /** Lets the server process the writes that match `pathGlob`, but drops its responses. */
  async dropWriteResponses(pathGlob: string) {
    await this.routeCalls(pathGlob, async route => {
      if (route.request().method() === 'GET') {
        return route.continue();
      }
      await route.fetch();
      await route.abort();
    });
  }

  /** Makes the server see another token, as after a change of `ADMIN_TOKEN`. */
  async rejectToken() {
    await this.routeCalls('/admin/**', route =>
      route.continue({
        headers: {
          ...route.request().headers(),
          authorization: 'Bearer replaced',
        },
      }),
    );
  }

  async restoreNetwork() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  private async routeCalls(
    pathGlob: string,
    handler: (route: Route) => unknown,
  ) {
    await this.page.route(this.connection.apiUrl + pathGlob, handler);
  }
}
