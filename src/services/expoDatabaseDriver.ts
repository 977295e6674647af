import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver, SqlValue } from './databaseDriver';

const DATABASE_NAME = 'snakelet.db';

export const expoDatabaseDriver: DatabaseDriver = {
  async openConnection() {
    // Android remounts the app on a change of font size. A cached connection would be shared with
    // the previous mount, and destroyed when that mount's object is garbage collected.
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    return {
      async executeStatement(sql, parameters = []) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  // Journal files remain, and SQLite discards them when it finds the new database empty.
  deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
};
