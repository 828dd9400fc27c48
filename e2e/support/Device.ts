import { expect, type Page, type Route } from '@playwright/test';

import type {
  Account,
  BackendClient,
  Fair,
} from '../../dev/backend/BackendClient';
import { formatPreviewPath } from '../../dev/preview/previewControls';
import type { CameraState } from '../../src/services/services';

type RouteHandler = (route: Route) => unknown;

export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

const BUNDLE_PATTERN = /\/index\.bundle/;

function abortRequest(route: Route) {
  return route.abort('internetdisconnected');
}

/** One phone: a browser context with its own storage and network state. */
export class Device {
  /** Uncaught exceptions and console errors. */
  readonly errors: string[] = [];
  /** The system's text size, which applies from the next launch. */
  fontScale: number | undefined;
  private readonly apiRoutes: { glob: string; handler: RouteHandler }[] = [];
  private readonly stalledRoutes: Route[] = [];
  private isOffline = false;

  constructor(
    readonly page: Page,
    private readonly api: BackendClient,
  ) {}

  async setUp(safeAreaInsets: SafeAreaInsets) {
    this.page.on('pageerror', error => this.errors.push(String(error.stack)));
    this.page.on('console', message => {
      // Chromium logs failed requests itself; those entries have no arguments.
      if (message.type() === 'error' && message.args().length > 0) {
        this.errors.push(message.text());
      }
    });
    // A running Metro would otherwise reload the page when a file changes.
    await this.page.routeWebSocket(/\/(hot|message)$/, () => {});
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
  }

  /** Cold-starts the app. */
  async launch(deepLink?: string) {
    // A phone has its bundle installed. When offline, `abortRequest` still blocks the API.
    await this.page.context().setOffline(false);
    const { apiUrl } = this.api.connection;
    const [bundleResponse] = await Promise.all([
      this.page.waitForResponse(BUNDLE_PATTERN, { timeout: 0 }),
      this.page.goto(
        formatPreviewPath({
          apiUrl,
          deepLink,
          isOffline: this.isOffline,
          fontScale: this.fontScale,
        }),
      ),
    ]);
    if (bundleResponse.status() >= 400) {
      throw new Error(`Bundling failed: ${await bundleResponse.text()}`);
    }
    // The app renders once it has loaded SQLite and its fonts.
    await this.page
      .locator('#root [role]')
      .first()
      .waitFor({ state: 'attached' });
  }

  /** Ends the app without warning and cold-starts it. Stored data persists. */
  async restart(deepLink?: string) {
    await this.page.goto('about:blank');
    await this.launch(deepLink);
  }

  /** Launches the app and signs in through its screens. */
  async signIn({ email }: Pick<Account, 'email'>, fair?: Fair) {
    await this.launch();
    await this.page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    const code = await this.api.inbox.captureSignInCode(email, () =>
      this.page.getByRole('button', { name: 'Send my code' }).click(),
    );
    const codeInput = this.page.getByRole('textbox', {
      name: 'Six-digit code',
    });
    await codeInput.fill(code);
    await expect(codeInput).toBeHidden();
    if (fair) {
      await this.selectFair(fair);
    }
  }

  async selectFair(fair: Fair) {
    await this.page.getByRole('button', { name: fair.name }).click();
    await expect(this.page.getByRole('tab', { name: 'Tips' })).toBeVisible();
  }

  async openTab(name: string) {
    // A badge adds its meaning to the tab's name, after a comma.
    await this.page
      .getByRole('tab', { name: new RegExp(`^${name}(,|$)`) })
      .click();
  }

  async openDeepLink(url: string) {
    await this.page.evaluate(
      deepLink => window.previewControls!.openDeepLink(deepLink),
      url,
    );
  }

  /** Holds a PNG in front of the camera until the scanner has seen it. */
  async showImageToCamera(png: Buffer) {
    await this.page.evaluate(
      imageUrl => window.previewControls!.showImageToCamera(imageUrl),
      `data:image/png;base64,${png.toString('base64')}`,
    );
  }

  async setCameraAccess(access: CameraState['access']) {
    await this.page.evaluate(
      value => window.previewControls!.setCameraAccess(value),
      access,
    );
  }

  async disableFileSharing() {
    await this.page.evaluate(() =>
      window.previewControls!.disableFileSharing(),
    );
  }

  async setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    const apiGlob = `${this.api.connection.apiUrl}/**`;
    if (isOffline) {
      await this.page.route(apiGlob, abortRequest);
    } else {
      await this.page.unroute(apiGlob, abortRequest);
    }
    // A route does not affect an event stream that is already open.
    await this.page.context().setOffline(isOffline);
    await this.page.evaluate(
      isConnected => window.previewControls?.setConnected(isConnected),
      !isOffline,
    );
  }

  /** Holds matching API requests until `restoreRequests`. */
  async stallRequests(glob: string) {
    await this.interceptRequests(glob, route => this.stalledRoutes.push(route));
  }

  async failRequests(glob: string, status = 500) {
    await this.interceptRequests(glob, route =>
      route.fulfill({
        status,
        json: {
          errorCode: 'internal_error',
          detail: 'Something went wrong on the server. Please try again.',
        },
      }),
    );
  }

  async restoreRequests() {
    for (const route of this.stalledRoutes.splice(0)) {
      await route.continue();
    }
    for (const { glob, handler } of this.apiRoutes.splice(0)) {
      await this.page.unroute(glob, handler);
    }
  }

  /** Makes every database write fail until the next launch. */
  async fillStorage() {
    await this.page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('The disk is full.', 'QuotaExceededError');
      };
    });
  }

  async getSharedFiles() {
    const { sharedFiles } = await this.getOutput();
    return sharedFiles.map(({ fileName, base64Content }) => {
      const bytes = Buffer.from(base64Content, 'base64');
      return { fileName, bytes, content: bytes.toString() };
    });
  }

  async getSharedMessages() {
    return (await this.getOutput()).sharedTexts.map(text => text.message);
  }

  async getOpenedUrls() {
    return (await this.getOutput()).openedUrls;
  }

  private getOutput() {
    return this.page.evaluate(() => window.previewControls!.getOutput());
  }

  private async interceptRequests(glob: string, handleRequest: RouteHandler) {
    const handler: RouteHandler = route =>
      route.request().url().startsWith(this.api.connection.apiUrl)
        ? handleRequest(route)
        : route.fallback();
    this.apiRoutes.push({ glob, handler });
    await this.page.route(glob, handler);
  }
}
