import { customType } from 'drizzle-orm/sqlite-core';

/** ISO 8601 text, normalized to UTC milliseconds so that it sorts by time. */
export const timestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'text',
  toDriver: value => new Date(value).toISOString(),
});
