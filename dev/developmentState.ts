import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createDatabase, dropDatabase, hasDatabase } from './backend/database';
import { generateSecrets, type Secrets } from './backend/secrets';
import { PROJECT_DIRECTORY, STATE_DIRECTORY } from './paths';

const SECRETS_PATH = path.join(STATE_DIRECTORY, 'secrets.json');
export const API_LOG_PATH = path.join(STATE_DIRECTORY, 'api.log');
export const UPLOAD_DIRECTORY = path.join(STATE_DIRECTORY, 'uploads');

/** Each checkout has its own database, because it has its own uploads and migrations. */
export const DATABASE_NAME = `fairplanner_dev_${createHash('sha256').update(PROJECT_DIRECTORY).digest('hex').slice(0, 8)}`;

interface DevelopmentState {
  secrets: Secrets;
  isSeeded: boolean;
}

/**
 * The secrets file is written only after seeding, so a first start that was
 * interrupted begins again with an empty database.
 */
export async function prepareDevelopmentState(): Promise<DevelopmentState> {
  if (existsSync(SECRETS_PATH) && (await hasDatabase(DATABASE_NAME))) {
    const secrets: Secrets = JSON.parse(await readFile(SECRETS_PATH, 'utf8'));
    return { secrets, isSeeded: true };
  }
  await rm(SECRETS_PATH, { force: true });
  await mkdir(UPLOAD_DIRECTORY, { recursive: true });
  await dropDatabase(DATABASE_NAME);
  await createDatabase(DATABASE_NAME);
  return { secrets: generateSecrets(), isSeeded: false };
}

export async function saveSecrets(secrets: Secrets): Promise<void> {
  await writeFile(SECRETS_PATH, JSON.stringify(secrets, null, 2), {
    mode: 0o600,
  });
}
