import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { BUILD_DIRECTORY, PROJECT_DIRECTORY } from './paths';

/** Builds the back office, and makes the backends that start afterwards serve it. */
export async function buildBackOffice(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build:back-office'], {
    cwd: PROJECT_DIRECTORY,
  });
  process.env.BACK_OFFICE_DIRECTORY = path.join(BUILD_DIRECTORY, 'backOffice');
}
