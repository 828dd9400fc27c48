import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, LOOPBACK_HOST } from '../ports';
import {
  type Backend,
  type BackendSettings,
  startBackendProcesses,
} from './backendProcesses';
import { createDatabase, dropDatabase } from './database';
import { generateSecrets } from './secrets';

type BackendOptions = Partial<
  Pick<BackendSettings, 'workerCount' | 'corsOrigins' | 'onOutput'>
>;

/** Starts a backend on a free loopback port. `stop` deletes its database and uploads. */
export async function startBackend(
  options: BackendOptions = {},
): Promise<Backend> {
  const databaseName = `fairplanner_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'fairplanner-'));

  async function deleteData(): Promise<void> {
    await dropDatabase(databaseName);
    await rm(uploadDirectory, { recursive: true });
  }

  try {
    const backend = await startBackendProcesses({
      databaseName,
      uploadDirectory,
      host: LOOPBACK_HOST,
      port: await findFreePort(),
      workerCount: 1,
      corsOrigins: [],
      ...generateSecrets(),
      ...options,
    });
    return { ...backend, stop: () => backend.stop().finally(deleteData) };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
