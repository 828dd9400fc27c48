import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteDriver, SqlValue } from '../services';

export const expoSqliteDriver: SqliteDriver = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      async execute(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          // Rows as objects would merge the columns of a join that share a name.
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(
              parameters,
            );
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },

  deleteDatabase: fileName => deleteDatabaseAsync(fileName),
};
