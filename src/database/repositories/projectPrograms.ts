import type { Project } from '@/src/content/types';

import type { Transaction } from '../database';
import { findProgramName, saveProgram } from './programs';

export type ProjectStarter = Pick<Project, 'id' | 'title' | 'starterCode'>;

/** Returns the id of the project's program, which it creates from starterCode if there is none. */
export async function ensureProjectProgram(
  transaction: Transaction,
  { id: projectId, title, starterCode }: ProjectStarter,
  now: Date,
): Promise<string> {
  // The id is the only link to the project, so it survives a rename and an undone deletion.
  const id = `project-${projectId}`;
  if ((await findProgramName(transaction, id)) === null) {
    await saveProgram(transaction, { id, name: title, code: starterCode, stdin: '' }, now);
  }
  return id;
}
