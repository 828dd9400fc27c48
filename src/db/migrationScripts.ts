import migrationBundle from './migrations/migrations';

/** The SQL of each migration that drizzle-kit generated, oldest first. */
export const migrationScripts: string[] = Object.values(
  migrationBundle.migrations,
);
