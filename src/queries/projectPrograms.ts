import {
  ensureProjectProgram,
  listStartedProjectIds,
  type ProjectStarter,
} from '@/src/database/repositories/projectPrograms';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { useStartupQuery, type DatabaseQuery } from './databaseQuery';

export const startedProjectIdsQuery: DatabaseQuery<string[]> = {
  key: ['programs', 'startedProjectIds'],
  read: listStartedProjectIds,
};

export function useStartedProjectIds(): string[] {
  return useStartupQuery(startedProjectIdsQuery);
}

export function useEnsureProjectProgram(): DatabaseMutation<ProjectStarter, string> {
  return useDatabaseMutation(ensureProjectProgram, ['programs']);
}
