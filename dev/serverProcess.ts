import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_DIRECTORY } from './paths';
import { waitUntil } from './waitUntil';

interface ServerProcessOptions {
  name: string;
  command: string;
  args: string[];
  environment: Record<string, string>;
  /** Answers with a 2xx status once the server is ready. */
  healthUrl: string;
  /** Receives stdout and stderr. */
  onOutput?: (text: string) => void;
}

export interface ServerProcess {
  exited: Promise<unknown>;
  stop: () => Promise<void>;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

/** Spawns an HTTP server and resolves when it is ready. It never outlives this process. */
export async function startServerProcess(
  options: ServerProcessOptions,
): Promise<ServerProcess> {
  const child = spawn(options.command, options.args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const terminate = (): boolean => child.kill();
  process.once('exit', terminate);
  const exited = once(child, 'exit').finally(() =>
    process.off('exit', terminate),
  );

  let lastOutput = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      lastOutput = (lastOutput + text).slice(-4000);
      options.onOutput?.(text);
    });
  }

  await waitUntil(`${options.name} at ${options.healthUrl}`, () => {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) {
      throw new Error(
        `${options.name} exited with status ${exitStatus}:\n${lastOutput}`,
      );
    }
    return isHealthy(options.healthUrl);
  });

  return {
    exited,
    stop: async () => {
      terminate();
      await exited;
    },
  };
}
