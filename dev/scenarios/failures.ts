import { navigationRef } from '@/src/navigation/navigationRef';
import type { DatabaseConnection } from '@/src/services/databaseDriver';

import { learner } from './learner';
import type { Scenario } from './scenario';

/** Returns `learner`, with `executeStatement` running the statements of every screen but Home. */
function createStatementScenario(
  executeStatement: DatabaseConnection['executeStatement'],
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
              navigationRef.isReady() && navigationRef.getCurrentRoute()?.name !== 'LearnTab'
                ? executeStatement(sql, parameters)
                : connection.executeStatement(sql, parameters),
          };
        },
      },
    }),
  };
}

export const statementsHang = createStatementScenario(() => new Promise(() => undefined));

export const statementsFail = createStatementScenario(() =>
  Promise.reject(new Error('disk I/O error')),
);

export const renderFails: Scenario = {
  overrideServices: () => ({
    PythonHost() {
      throw new Error('PythonHost throws in the renderFails scenario');
    },
  }),
};
