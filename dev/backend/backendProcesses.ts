import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from '../paths';
import { formatLoopbackUrl, LOOPBACK_HOST } from '../ports';
import { type ServerProcess, startServerProcess } from '../serverProcess';
import type { BackendConnection } from './BackendClient';
import { getDatabaseUrl } from './database';
import type { MailMessage } from './mailMessage';
import { startMailSink } from './mailSink';

export const SERVER_COMMAND_ARGS = [
  '-C',
  SERVER_DIRECTORY,
  'run',
  'fairplanner',
];

export interface BackendSettings {
  databaseName: string;
  host: string;
  port: number;
  workerCount: number;
  jwtSecret: string;
  adminToken: string;
  uploadDirectory: string;
  corsOrigins: string[];
  onMail?: (message: MailMessage) => void;
  onOutput?: (text: string) => void;
}

export interface Backend extends ServerProcess {
  connection: BackendConnection;
  /** Runs `fairplanner <args>` with this backend's settings and returns its stdout. */
  runCommand: (...args: string[]) => Promise<string>;
  clearInbox: () => void;
}

/** Migrates an existing database, then starts the mail sink and the API. */
export async function startBackendProcesses(
  settings: BackendSettings,
): Promise<Backend> {
  const mailSink = await startMailSink(settings.corsOrigins, settings.onMail);
  const connection = {
    apiUrl: formatLoopbackUrl(settings.port),
    inboxUrl: mailSink.inboxUrl,
    adminToken: settings.adminToken,
    jwtSecret: settings.jwtSecret,
    databaseUrl: getDatabaseUrl(settings.databaseName),
  };
  const environment = {
    DATABASE_URL: connection.databaseUrl,
    JWT_SECRET: settings.jwtSecret,
    ADMIN_TOKEN: settings.adminToken,
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(mailSink.smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'fair-planner@example.org',
    ORGANIZER_EMAIL: 'organizer@example.org',
    APP_DOWNLOAD_URL: 'https://example.org/fair-planner',
    UPLOAD_DIRECTORY: settings.uploadDirectory,
    CORS_ORIGINS: settings.corsOrigins.join(','),
  };

  async function runCommand(...args: string[]): Promise<string> {
    const { stdout } = await promisify(execFile)(
      'poetry',
      [...SERVER_COMMAND_ARGS, ...args],
      { env: { ...process.env, ...environment } },
    );
    return stdout;
  }

  try {
    await runCommand('migrate');
    const api = await startServerProcess({
      name: 'The API',
      command: 'poetry',
      args: [
        ...SERVER_COMMAND_ARGS,
        'serve',
        `--host=${settings.host}`,
        `--port=${settings.port}`,
        `--workers=${settings.workerCount}`,
      ],
      environment,
      healthUrl: `${connection.apiUrl}/health`,
      onOutput: settings.onOutput,
    });
    return {
      connection,
      runCommand,
      clearInbox: mailSink.clearInbox,
      exited: api.exited,
      stop: async () => {
        await api.stop();
        await mailSink.stop();
      },
    };
  } catch (error) {
    await mailSink.stop();
    throw error;
  }
}
