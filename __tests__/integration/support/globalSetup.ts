import { startBackend } from '../../../dev/backend/startBackend';

export default async function globalSetup() {
  const backend = await startBackend();
  // Jest's workers inherit the environment; globalTeardown shares globalThis.
  process.env.TEST_BACKEND_CONNECTION = JSON.stringify(backend.connection);
  Object.assign(globalThis, { backend });
}
