import { Client } from 'pg';

import { BackendClient } from '../../../dev/backend/BackendClient';
import { startBackend } from '../../../dev/backend/startBackend';

/** A new epoch affects every client, so a test of a restore needs a server of its own. */
export async function startDedicatedBackend() {
  const server = await startBackend();
  const postgres = new Client(server.connection.databaseUrl);
  await postgres.connect();

  return {
    client: new BackendClient(server.connection),
    postgres,
    rotateEpoch: () => server.runCommand('rotate-epoch'),
    async stop() {
      await postgres.end();
      await server.stop();
    },
  };
}

export type DedicatedBackend = Awaited<
  ReturnType<typeof startDedicatedBackend>
>;
