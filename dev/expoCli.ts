import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from './paths';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers or downloading desktop tools. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Writes a production bundle with the command that the native builds use. */
export async function exportBundle(
  args: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export:embed', '--dev=false', ...args],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    },
  );
}
