import { once } from 'node:events';
import { cp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { exportBundle } from './expoCli';
import {
  BUILD_DIRECTORY,
  PREVIEW_PUBLIC_DIRECTORY,
  PROJECT_DIRECTORY,
} from './paths';
import { formatLoopbackUrl, LOOPBACK_HOST } from './ports';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

interface StaticPreview {
  url: string;
  stop: () => void;
}

async function buildPreview(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await cp(
    path.join(PROJECT_DIRECTORY, PREVIEW_PUBLIC_DIRECTORY),
    OUTPUT_DIRECTORY,
    { recursive: true },
  );
  await exportBundle([
    '--platform=web',
    '--entry-file=dev/preview/index.tsx',
    // preview.html requests the bundle at the path that Metro serves it from.
    `--bundle-output=${path.join(OUTPUT_DIRECTORY, 'dev/preview/index.bundle')}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
}

/** Builds the preview in production mode and serves it on a free loopback port. */
export async function startStaticPreview(): Promise<StaticPreview> {
  await buildPreview();
  const server = createServer(sirv(OUTPUT_DIRECTORY, { etag: true }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: formatLoopbackUrl((server.address() as AddressInfo).port),
    stop: () => server.close().closeAllConnections(),
  };
}
