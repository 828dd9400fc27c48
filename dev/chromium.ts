import type { LaunchOptions } from '@playwright/test';
import which from 'which';

import { SetupError } from './SetupError';

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(command => which.sync(command, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      'Chromium is not on PATH; install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return { executablePath };
}
