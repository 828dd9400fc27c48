import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { STATE_DIRECTORY } from '../dev/paths';
import baseConfig from '../playwright.config';
import type { DeviceOptions } from './support/fixtures';

const PHONES = [
  { width: 360, height: 640, safeAreaInsets: { top: 24, bottom: 16 } },
  { width: 430, height: 932, safeAreaInsets: { top: 59, bottom: 34 } },
];

export default defineConfig<DeviceOptions>({
  ...baseConfig,
  testDir: 'screens',
  testMatch: '*.screens.ts',
  projects: PHONES.map(({ width, height, safeAreaInsets }) => ({
    name: `${width}x${height}`,
    use: {
      viewport: { width, height },
      deviceScaleFactor: 2,
      safeAreaInsets,
      screenshotDirectory: path.join(STATE_DIRECTORY, 'screenshots'),
    },
  })),
});
