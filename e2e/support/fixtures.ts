import path from 'node:path';

import { expect, test as base } from '@playwright/test';

import {
  BackendClient,
  createUniqueEmail,
} from '../../dev/backend/BackendClient';
import type { Backend } from '../../dev/backend/backendProcesses';
import { startBackend } from '../../dev/backend/startBackend';
import { type DemoData, seedDemoData } from '../../dev/demo/seedDemoData';
import { expectNoAxeViolations } from './accessibility';
import { Device, type SafeAreaInsets } from './Device';
import { waitUntilSettled } from './waitUntilSettled';

export { expect };

export interface DeviceOptions {
  safeAreaInsets: SafeAreaInsets;
  /** When set, `captureScreen` saves a PNG there instead of running axe-core. */
  screenshotDirectory: string | undefined;
}

interface TestFixtures {
  api: BackendClient;
  /** Owns the `page` fixture. */
  device: Device;
  createDevice: () => Promise<Device>;
  demo: DemoData;
  captureScreen: (screenName: string) => Promise<void>;
}

async function closeDevice(device: Device) {
  await device.page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(device.errors, 'errors in the page').toEqual([]);
}

export const test = base.extend<
  DeviceOptions & TestFixtures,
  { backend: Backend }
>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  screenshotDirectory: [undefined, { option: true }],

  backend: [
    async ({}, provide) => {
      const backend = await startBackend({
        corsOrigins: process.env.PREVIEW_URL ? [process.env.PREVIEW_URL] : [],
      });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  api: async ({ backend }, provide) => {
    const api = new BackendClient(backend.connection);
    // A worker's tests share a database, and published fairs are visible to all.
    await api.unpublishAllFairs();
    await provide(api);
  },

  device: async ({ page, api, safeAreaInsets }, provide) => {
    const device = new Device(page, api);
    await device.setUp(safeAreaInsets);
    await provide(device);
    await closeDevice(device);
  },

  createDevice: async ({ browser, api, safeAreaInsets }, provide) => {
    const devices: Device[] = [];
    await provide(async () => {
      const device = new Device(await browser.newPage(), api);
      devices.push(device);
      await device.setUp(safeAreaInsets);
      return device;
    });
    await Promise.all(
      devices.map(device =>
        closeDevice(device).finally(() => device.page.close()),
      ),
    );
  },

  demo: async ({ api }, provide) => {
    await provide(
      await seedDemoData(api, {
        seekerEmail: createUniqueEmail('maya'),
        recruiterEmail: createUniqueEmail('dana'),
      }),
    );
  },

  captureScreen: async (
    { page, screenshotDirectory },
    provide,
    { project },
  ) => {
    await provide(async screenName => {
      await waitUntilSettled(page);
      if (screenshotDirectory) {
        const fileName = `${screenName}-${project.name}.png`;
        await page.screenshot({
          path: path.join(screenshotDirectory, fileName),
        });
      } else {
        await expectNoAxeViolations(page, screenName);
      }
    });
  },
});
