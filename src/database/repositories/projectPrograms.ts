import { sql } from 'drizzle-orm';

import type { Project } from '@/src/content/types';

import type { Reader, Transaction } from '../database';
import { findProgramName, saveProgram } from './programs';
import { programs } from '../schema/programs';

const PROGRAM_ID_PREFIX = 'project-';

export type ProjectStarter = Pick<Project, 'id' | 'title' | 'starterCode'>;

/** Returns the ids of the projects that have a program. */
export async function listStartedProjectIds(reader: Reader): Promise<string[]> {
  // Unlike LIKE, GLOB with a prefix seeks in the primary key's index.
  const rows = await reader
    .select({ id: programs.id })
    .from(programs)
    .where(sql`${programs.id} GLOB ${`${PROGRAM_ID_PREFIX}*`}`);
  return rows.map(({ id }) => id.slice(PROGRAM_ID_PREFIX.length));
}

/** Returns the id of the project's program, which it creates from starterCode if there is none. */
export async function ensureProjectProgram(
  transaction: Transaction,
  { id: projectId, title, starterCode }: ProjectStarter,
  now: Date,
): Promise<string> {
  // The id is the only link to the project, so it survives a rename and an undone deletion.
  const id = PROGRAM_ID_PREFIX + projectId;
  if ((await findProgramName(transaction, id)) === null) {
    await saveProgram(transaction, { id, name: title, code: starterCode, stdin: '' }, now);
  }
  return id;
}
