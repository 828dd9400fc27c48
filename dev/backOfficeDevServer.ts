import path from 'node:path';

import { PROJECT_DIRECTORY } from './paths';
import { LOOPBACK_HOST } from './ports';

/** Serves the back office with hot reloading until this process exits, and returns its URL. */
export async function startBackOfficeDevServer(
  apiUrl: string,
): Promise<string> {
  // Vite is an ES module, and tsx compiles this file to CommonJS.
  const { createServer } = await import('vite');
  const server = await createServer({
    root: path.join(PROJECT_DIRECTORY, 'backOffice'),
    base: '/organizer/',
    logLevel: 'warn',
    server: {
      host: LOOPBACK_HOST,
      proxy: { '/admin': apiUrl, '/media': apiUrl },
    },
  });
  await server.listen();
  return server.resolvedUrls!.local[0]!;
}
