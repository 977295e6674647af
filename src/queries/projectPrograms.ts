import {
  ensureProjectProgram,
  type ProjectStarter,
} from '@/src/database/repositories/projectPrograms';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';

export function useEnsureProjectProgram(): DatabaseMutation<ProjectStarter, string> {
  return useDatabaseMutation(ensureProjectProgram, ['programs']);
}
