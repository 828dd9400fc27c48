import path from 'node:path';

import type { Fair } from '../../../dev/backend/BackendClient';
import { expectNoAxeViolations } from '../../support/accessibility';
import { test as base, expect } from '../../support/fixtures';
import { waitUntilSettled } from '../../support/waitUntilSettled';
import { BackOfficeTab, VIEWPORTS } from './BackOfficeTab';

export { expect };

interface BackOfficeFixtures {
  /** A published fair with no exhibitors. */
  fair: Fair;
  /** Owns the `page` fixture. */
  office: BackOfficeTab;
  /** Opens the back office in another browser. */
  createTab: () => Promise<BackOfficeTab>;
}

export const test = base.extend<BackOfficeFixtures>({
  fair: async ({ api }, provide) => provide(await api.createFair()),

  createTab: async ({ browser, api }, provide) => {
    const tabs: BackOfficeTab[] = [];
    await provide(async () => {
      const context = await browser.newContext({
        viewport: VIEWPORTS.laptop,
        isMobile: false,
        hasTouch: false,
      });
      const tab = new BackOfficeTab(await context.newPage(), api.connection);
      tabs.push(tab);
      return tab;
    });
    for (const { page } of tabs) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(
      tabs.flatMap(tab => tab.errors),
      'errors in the page',
    ).toEqual([]);
  },

  office: async ({ createTab }, provide) => provide(await createTab()),

  page: async ({ office }, provide) => provide(office.page),

  captureScreen: async ({ page, screenshotDirectory }, provide) => {
    await provide(async screenName => {
      await waitUntilSettled(page);
      await expectNoAxeViolations(page, screenName);
      if (!screenshotDirectory) {
        return;
      }
      for (const device of ['tablet', 'laptop'] as const) {
        await page.setViewportSize(VIEWPORTS[device]);
        await waitUntilSettled(page);
        await page.screenshot({
          path: path.join(screenshotDirectory, `${screenName}-${device}.png`),
        });
      }
    });
  },
});
