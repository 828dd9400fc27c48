import { Client, escapeIdentifier } from 'pg';

import { SetupError } from '../SetupError';

/** Names the PostgreSQL server. Its database is used only to create and drop others. */
const MAINTENANCE_URL =
  process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/postgres';

const URL_FORMAT = 'postgresql://USER:PASSWORD@HOST:PORT/postgres';

async function runMaintenanceQuery(
  sql: string,
  values: string[] = [],
): Promise<unknown[]> {
  // pg resolves any other text against a placeholder host.
  if (!/^postgres(ql)?:\/\//.test(MAINTENANCE_URL)) {
    throw new SetupError(
      `DATABASE_URL is not a PostgreSQL URL; set it to ${URL_FORMAT}.`,
    );
  }
  const client = new Client({
    connectionString: MAINTENANCE_URL,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${message || code}); start it, or set DATABASE_URL to ${URL_FORMAT} with a user that may create databases.`,
    );
  } finally {
    await client.end();
  }
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(MAINTENANCE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const rows = await runMaintenanceQuery(
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  return rows.length > 0;
}

export async function createDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
