import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import which from 'which';

import { SERVER_COMMAND_ARGS } from './backend/backendProcesses';
import { isPortFree } from './ports';
import { SetupError } from './SetupError';

export async function requireServerPackages(): Promise<void> {
  if (!(await which('poetry', { nothrow: true }))) {
    throw new SetupError(
      'Poetry is not on PATH; install it with "pipx install poetry", then run "poetry -C server install".',
    );
  }
  try {
    await promisify(execFile)('poetry', [...SERVER_COMMAND_ARGS, '--help']);
  } catch (error) {
    const cause = (error as Error).message.trim().split('\n').at(-1);
    throw new SetupError(
      `The server's command does not start (${cause}); run "poetry -C server install".`,
    );
  }
}

/** Returns the port that the environment variable `variableName` selects. */
export async function requireFreePort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(
      `${variableName} is "${process.env[variableName]}"; set it to a port number from 1 to 65535.`,
    );
  }
  if (!(await isPortFree(port))) {
    throw new SetupError(
      `Port ${port} is in use; stop the program that uses it, or set ${variableName} to another port.`,
    );
  }
  return port;
}
