import { sql } from 'drizzle-orm';

import { openDatabase } from '@/src/database/openDatabase';
import type { Services } from '@/src/services/services';

import * as scenarios from './index';
import type { Scenario } from './scenario';

export type ScenarioName = keyof typeof scenarios;

async function replaceStoredData(scenario: Scenario, services: Services): Promise<void> {
  const database = await openDatabase(services.databaseDriver);
  await database.runTransaction(async (transaction) => {
    const tables = await transaction.values<[string]>(
      sql`SELECT name FROM sqlite_schema WHERE type = 'table'`,
    );
    for (const [tableName] of tables) {
      await transaction.run(sql`DELETE FROM ${sql.identifier(tableName)}`);
    }
    await scenario.seedDatabase?.(transaction, services);
  });
  await database.close();
}

function getScenario(name: string): Scenario {
  const scenario = Object.entries(scenarios).find(([key]) => key === name)?.[1];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${name}"; expected one of ${Object.keys(scenarios).join(', ')}`,
    );
  }
  return scenario;
}

/** Returns `services` with a database that holds only the scenario's data, and with its overrides. */
export function applyScenario(
  nameOrScenario: ScenarioName | Scenario,
  services: Services,
): Services {
  const scenario =
    typeof nameOrScenario === 'string' ? getScenario(nameOrScenario) : nameOrScenario;
  const seeding = replaceStoredData(scenario, services);
  const seededServices: Services = {
    ...services,
    databaseDriver: {
      ...services.databaseDriver,
      openConnection: () => seeding.then(services.databaseDriver.openConnection),
    },
  };
  return { ...seededServices, ...scenario.overrideServices?.(seededServices) };
}
