import { execFile } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { exportBundle } from '../expoCli';
import { BUILD_DIRECTORY, PROJECT_DIRECTORY } from '../paths';
import { runScript } from '../runScript';

const API_URL = 'https://api.example.org';

const HERMES_BINARY_DIRECTORIES: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

async function requireNoDevModules(sourceMapPath: string): Promise<void> {
  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  const modulePaths = sourceMap.sources.map(source =>
    source.replace(PROJECT_DIRECTORY, '').replace(/^\//, ''),
  );
  // Without this, a change of the path format would make the next check pass always.
  if (!modulePaths.includes('App.tsx')) {
    throw new Error(`${sourceMapPath} does not list App.tsx.`);
  }
  const devModulePaths = modulePaths.filter(modulePath =>
    modulePath.startsWith('dev/'),
  );
  if (devModulePaths.length > 0) {
    throw new Error(`${sourceMapPath} lists ${devModulePaths.join(', ')}.`);
  }
}

/** Proves that Hermes accepts the bundle's syntax. */
async function compileBytecode(bundlePath: string): Promise<void> {
  const host = `${process.platform}-${process.arch}`;
  const binaryDirectory = HERMES_BINARY_DIRECTORIES[host];
  if (!binaryDirectory) {
    console.log(
      `Skipping the bytecode: hermes-compiler has no binary for ${host}.`,
    );
    return;
  }
  await promisify(execFile)(
    require.resolve(`hermes-compiler/hermesc/${binaryDirectory}/hermesc`),
    ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
  );
}

/** Returns the path of the bundle. Its source map is beside it. */
async function buildReleaseBundle(
  platform: string,
  apiUrl: string,
): Promise<string> {
  const bundlePath = path.join(BUILD_DIRECTORY, platform, 'index.bundle');
  await exportBundle(
    [
      `--platform=${platform}`,
      '--entry-file=index.js',
      // As in the native builds: Hermes compiles the bundle, so it is not minified.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { EXPO_PUBLIC_API_URL: apiUrl },
  );
  return bundlePath;
}

async function requireBuildFailure(apiUrl: string): Promise<void> {
  const output = await buildReleaseBundle('android', apiUrl).catch(String);
  if (!output.includes('EXPO_PUBLIC_API_URL must')) {
    throw new Error(
      `The address "${apiUrl}" did not fail the release build: ${output}`,
    );
  }
  console.log(`The address "${apiUrl}" fails the build.`);
}

async function checkReleaseBundle(platform: string): Promise<void> {
  const bundlePath = await buildReleaseBundle(platform, API_URL);
  if (!(await readFile(bundlePath, 'utf8')).includes(API_URL)) {
    throw new Error(`${bundlePath} does not contain ${API_URL}.`);
  }
  await requireNoDevModules(`${bundlePath}.map`);
  await compileBytecode(bundlePath);
  const sizeMegabytes = (await stat(bundlePath)).size / 1e6;
  console.log(
    `${platform}: ${sizeMegabytes.toFixed(1)} MB of JavaScript, nothing from dev/`,
  );
}

runScript(async () => {
  await checkReleaseBundle('android');
  await checkReleaseBundle('ios');
  await requireBuildFailure('');
  await requireBuildFailure('http://api.example.org');
});
