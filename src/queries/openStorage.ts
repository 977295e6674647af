import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import type { Catalog } from '@/src/content/catalog';
import type { Database } from '@/src/database/database';
import { openDatabase } from '@/src/database/openDatabase';
import { getSettings, updateSettings } from '@/src/database/repositories/settings';
import type { Clock } from '@/src/services/clock';
import type { DatabaseDriver } from '@/src/services/databaseDriver';

import { createQueryOptions, type DatabaseQuery, type StartupObservers } from './databaseQuery';
import { createQueryClient } from './queryClient';
import { STARTUP_QUERIES } from './startupQueries';

export interface AppStorage {
  database: Database;
  queryClient: QueryClient;
  startupObservers: StartupObservers;
}

/** Opens the database, records the content version and loads STARTUP_QUERIES into a new cache. */
export async function openStorage(
  driver: DatabaseDriver,
  catalog: Catalog,
  clock: Clock,
): Promise<AppStorage> {
  const database = await openDatabase(driver, catalog);
  try {
    const { contentVersion } = await database.runQuery(getSettings);
    if (contentVersion !== catalog.version) {
      await database.runTransaction((transaction) =>
        updateSettings(transaction, { contentVersion: catalog.version }),
      );
    }
    const queryClient = createQueryClient();
    const startupObservers = new Map<DatabaseQuery<unknown>, QueryObserver>();
    await Promise.all(
      STARTUP_QUERIES.map(async (query) => {
        const options = createQueryOptions(database, clock, query);
        await queryClient.fetchQuery(options);
        startupObservers.set(query, new QueryObserver<unknown>(queryClient, options));
      }),
    );
    return { database, queryClient, startupObservers };
  } catch (error) {
    await database.close();
    throw error;
  }
}
