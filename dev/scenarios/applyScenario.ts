import { openDatabase } from '@/src/database/openDatabase';
import { resetProgress } from '@/src/database/resetProgress';
import { settings } from '@/src/database/schema/settings';
import type { Services } from '@/src/services/services';

import * as scenarios from './index';
import type { Scenario } from './scenario';

export type ScenarioName = keyof typeof scenarios;

async function replaceStoredData(scenario: Scenario, services: Services): Promise<void> {
  const database = await openDatabase(services.databaseDriver, services.catalog);
  await database.runTransaction(async (transaction) => {
    await resetProgress(transaction);
    await transaction.delete(settings);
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
