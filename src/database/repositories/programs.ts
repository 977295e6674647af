import { desc, eq, sql } from 'drizzle-orm';

import type { PlaygroundExample } from '@/src/content/types';
import { DEFAULT_STDIN, type Program, type SavedProgram } from '@/src/editor/programs';

import type { Reader, Transaction } from '../database';
import { programs, tabProgram } from '../schema/programs';

const WHITESPACE = ' \t\r\n';

/** "Program N", where N is one more than the highest number in use. */
const nextDefaultName = sql`(
  SELECT 'Program ' || (coalesce(max(CAST(replace(name, 'Program ', '') AS INTEGER)), 0) + 1)
  FROM ${programs} WHERE name GLOB 'Program [0-9]*'
)`;

/** Returns the `limit` most recently edited programs that are not blank, newest first. */
export async function listPrograms(reader: Reader, limit: number): Promise<SavedProgram[]> {
  return reader
    .select()
    .from(programs)
    .where(sql`trim(${programs.code}, ${WHITESPACE}) <> ''`)
    .orderBy(desc(programs.updatedAt), programs.id)
    .limit(limit);
}

/** Returns the tab's program or, before the tab has opened one, the last edited program. */
export async function findTabProgram(
  reader: Reader,
  examples: PlaygroundExample[],
): Promise<Program | null> {
  const [lastEdited] = await listPrograms(reader, 1);
  const tab = await reader.select().from(tabProgram).get();
  if (!tab) return lastEdited ?? null;

  const saved = await reader.select().from(programs).where(eq(programs.id, tab.programId)).get();
  if (saved) return saved;

  const example = examples.find(({ id }) => id === tab.exampleId);
  return {
    id: tab.programId,
    name: example?.title,
    code: example?.code ?? '',
    stdin: example?.stdin ?? lastEdited?.stdin ?? DEFAULT_STDIN,
  };
}

/** The first save with code that is not blank creates and names the row. No later save renames it. */
export async function saveProgram(
  transaction: Transaction,
  { id, name, code, stdin }: Program,
  now: Date,
): Promise<void> {
  const changes = { code, stdin, updatedAt: now };
  if (code.trim() === '') {
    await transaction.update(programs).set(changes).where(eq(programs.id, id));
    return;
  }
  await transaction
    .insert(programs)
    .values({ id, name: name ?? nextDefaultName, ...changes })
    .onConflictDoUpdate({ target: programs.id, set: changes });
}

export interface TabSelection {
  programId: string;
  exampleId?: string;
}

export async function selectTabProgram(
  transaction: Transaction,
  { programId, exampleId }: TabSelection,
): Promise<void> {
  const changes = { programId, exampleId: exampleId ?? null };
  await transaction
    .insert(tabProgram)
    .values({ id: 1, ...changes })
    .onConflictDoUpdate({ target: tabProgram.id, set: changes });
}

export async function saveTabProgram(
  transaction: Transaction,
  program: Program,
  now: Date,
): Promise<void> {
  await saveProgram(transaction, program, now);
  await selectTabProgram(transaction, { programId: program.id });
}

export async function deleteProgram(transaction: Transaction, programId: string): Promise<void> {
  await transaction.delete(programs).where(eq(programs.id, programId));
}
