import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { STATE_DIRECTORY } from '../../dev/paths';
import baseConfig from '../../playwright.config';
import type { DeviceOptions } from '../support/fixtures';

/** Builds only the back office. A test that also needs a phone belongs in e2e/. */
export default defineConfig<DeviceOptions>({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  globalSetup: require.resolve('./support/globalSetup'),
  projects: [
    { name: 'checks' },
    {
      name: 'screenshots',
      use: {
        screenshotDirectory: path.join(
          STATE_DIRECTORY,
          'screenshots',
          'backOffice',
        ),
      },
    },
  ],
});
