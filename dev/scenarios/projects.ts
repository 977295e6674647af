import { ensureProjectProgram } from '@/src/database/repositories/projectPrograms';

import type { Scenario } from './scenario';

export const projectStarted: Scenario = {
  async seedDatabase(transaction, { catalog, clock }) {
    const project = catalog.getProject('temperature-converter');
    await ensureProjectProgram(transaction, project, clock.getNow());
  },
};
