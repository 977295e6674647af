import { navigationRef } from '@/src/navigation/navigationRef';
import type { DatabaseConnection } from '@/src/services/databaseDriver';

import { learner } from './learner';
import type { Scenario } from './scenario';

/** Returns `learner`, in which `executeStatement` handles `sqlPattern` on every screen but Home. */
function createStatementScenario(
  executeStatement: DatabaseConnection['executeStatement'],
  sqlPattern = /^/,
): Scenario {
  return {
    ...learner,
    overrideServices: ({ databaseDriver }) => ({
      databaseDriver: {
        ...databaseDriver,
        async openConnection() {
          const connection = await databaseDriver.openConnection();
          return {
            ...connection,
            executeStatement: (sql, parameters) =>
              navigationRef.isReady() &&
              navigationRef.getCurrentRoute()?.name !== 'LearnTab' &&
              sqlPattern.test(sql)
                ? executeStatement(sql, parameters)
                : connection.executeStatement(sql, parameters),
          };
        },
      },
    }),
  };
}

export const statementsHang = createStatementScenario(() => new Promise(() => undefined));

function failStatement(): Promise<never> {
  return Promise.reject(new Error('disk I/O error'));
}

export const statementsFail = createStatementScenario(failStatement);
export const insertsFail = createStatementScenario(failStatement, /^insert/);

export const renderFails: Scenario = {
  overrideServices: () => ({
    PythonHost() {
      throw new Error('PythonHost throws in the renderFails scenario');
    },
  }),
};
