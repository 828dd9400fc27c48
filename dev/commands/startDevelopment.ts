import { createWriteStream } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { BackendClient } from '../backend/BackendClient';
import {
  type Backend,
  startBackendProcesses,
} from '../backend/backendProcesses';
import { findSignInCode, type MailMessage } from '../backend/mailMessage';
import { startBackOfficeDevServer } from '../backOfficeDevServer';
import { DEMO_LOGINS } from '../demo/demoLogins';
import { seedDemoData } from '../demo/seedDemoData';
import {
  getRunningFairHours,
  seedBoothDay,
  seedEndedFair,
  seedSeekerDay,
} from '../demo/seedDemoDay';
import {
  API_LOG_PATH,
  DATABASE_NAME,
  prepareDevelopmentState,
  saveSecrets,
  UPLOAD_DIRECTORY,
} from '../developmentState';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../expoCli';
import { PREVIEW_PUBLIC_DIRECTORY } from '../paths';
import { formatLoopbackUrl, LOOPBACK_HOST } from '../ports';
import { requireFreePort, requireServerPackages } from '../prerequisites';
import { runScript } from '../runScript';
import { type ServerProcess, startServerProcess } from '../serverProcess';
import { SetupError } from '../SetupError';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface?.address ?? LOOPBACK_HOST;
}

function printMail(message: MailMessage): void {
  const code = findSignInCode(message);
  console.log(
    code
      ? `Sign-in code for ${message.to}: ${code}`
      : `Mail for ${message.to}: ${message.subject}`,
  );
}

async function startSeededBackend(
  apiPort: number,
  metroPort: number,
): Promise<Backend> {
  const { secrets, isSeeded } = await prepareDevelopmentState();
  const apiLog = createWriteStream(API_LOG_PATH);
  let isSeeding = !isSeeded;
  const backend = await startBackendProcesses({
    ...secrets,
    databaseName: DATABASE_NAME,
    // Phones connect over the local network.
    host: '0.0.0.0',
    port: apiPort,
    workerCount: 1,
    uploadDirectory: UPLOAD_DIRECTORY,
    corsOrigins: [
      formatLoopbackUrl(metroPort),
      `http://localhost:${metroPort}`,
    ],
    onMail: message => !isSeeding && printMail(message),
    onOutput: text => apiLog.write(text),
  });
  if (isSeeding) {
    console.log('Adding the demo data…');
    const api = new BackendClient(backend.connection);
    const demo = await seedDemoData(api, DEMO_LOGINS, getRunningFairHours());
    await seedSeekerDay(api, demo);
    await seedBoothDay(api, demo);
    await seedEndedFair(api, demo);
    await saveSecrets(secrets);
    backend.clearInbox();
    isSeeding = false;
  }
  return backend;
}

function startMetro(
  port: number,
  backend: Backend,
  phoneApiUrl: string,
): Promise<ServerProcess> {
  return startServerProcess({
    name: 'Metro',
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'start', '--dev-client', `--port=${port}`],
    environment: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_FOLDER: PREVIEW_PUBLIC_DIRECTORY,
      EXPO_PUBLIC_API_URL: phoneApiUrl,
      EXPO_PUBLIC_PREVIEW_API_URL: backend.connection.apiUrl,
      EXPO_PUBLIC_PREVIEW_INBOX_URL: backend.connection.inboxUrl,
    },
    healthUrl: `${formatLoopbackUrl(port)}/status`,
    onOutput: text => process.stdout.write(text),
  });
}

async function startDevelopment(): Promise<void> {
  // Exiting terminates the child processes; see startServerProcess.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => process.exit(0));
  }

  const apiPort = await requireFreePort('API_PORT', 8000);
  const metroPort = await requireFreePort('METRO_PORT', 8081);
  await requireServerPackages();

  console.log('Starting the API…');
  const backend = await startSeededBackend(apiPort, metroPort);
  const phoneApiUrl =
    process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${apiPort}`;
  const metro = await startMetro(metroPort, backend, phoneApiUrl);
  const backOfficeUrl = await startBackOfficeDevServer(
    backend.connection.apiUrl,
  );

  console.log(`
  Preview and inbox   ${formatLoopbackUrl(metroPort)}/frame.html
  Job seeker login    ${DEMO_LOGINS.seekerEmail}
  Recruiter login     ${DEMO_LOGINS.recruiterEmail}

  Back office         ${backOfficeUrl}
  Admin token         ${backend.connection.adminToken}

  API reference       ${backend.connection.apiUrl}/docs
  API for phones      ${phoneApiUrl}
  API log             ${API_LOG_PATH}

  Sign-in codes appear here and in the inbox. Press Ctrl-C to stop.
`);

  throw new SetupError(
    await Promise.race([
      backend.exited.then(() => `The API stopped; see ${API_LOG_PATH}.`),
      metro.exited.then(() => 'Metro stopped; see its output above.'),
    ]),
  );
}

runScript(startDevelopment);
