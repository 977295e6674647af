import { desc, eq, sql } from 'drizzle-orm';

import type { PlaygroundExample } from '@/src/content/types';
import { foldForSearch } from '@/src/editor/programNames';
import type { Program } from '@/src/editor/programs';
import { getProgramKey, type WithVersions } from '@/src/editor/versions';
import { toStdinFieldText } from '@/src/python/inputLines';

import type { Reader, Transaction } from '../database';
import { addVersion } from './programVersions';
import { programs, tabProgram } from '../schema/programs';

export async function getProgram(
  reader: Reader,
  programId: string,
): Promise<typeof programs.$inferSelect> {
  const program = await reader.select().from(programs).where(eq(programs.id, programId)).get();
  if (!program) throw new Error(`No program has the id "${programId}"`);
  return program;
}

/** Returns `null` until the program is saved. */
export async function findProgramName(reader: Reader, programId: string): Promise<string | null> {
  const { id, name } = programs;
  const row = await reader.select({ name }).from(programs).where(eq(id, programId)).get();
  return row?.name ?? null;
}

/** Until the tab has selected a program, its selection is the last edited one. */
export async function findTabSelection(reader: Reader): Promise<TabSelection | undefined> {
  const selection = await reader.select().from(tabProgram).get();
  if (selection) return selection;
  const { id, updatedAt } = programs;
  return reader
    .select({ programId: id })
    .from(programs)
    .orderBy(desc(updatedAt), id)
    .limit(1)
    .get();
}

export async function findTabProgram(
  reader: Reader,
  examples: PlaygroundExample[],
): Promise<Program | null> {
  const tab = await findTabSelection(reader);
  if (!tab) return null;

  const saved = await reader.select().from(programs).where(eq(programs.id, tab.programId)).get();
  if (saved) return saved;

  const example = examples.find(({ id }) => id === tab.exampleId);
  return {
    id: tab.programId,
    name: example?.title,
    code: example?.code ?? '',
    stdin: toStdinFieldText(example?.stdin),
  };
}

/** Returns "Program N", where N is one more than the highest number in use. */
async function createDefaultName(reader: Reader): Promise<string> {
  const rows = await reader.values<[number | null]>(sql`
    SELECT max(CAST(replace(name, 'Program ', '') AS INTEGER))
    FROM ${programs} WHERE name GLOB 'Program [0-9]*'
  `);
  return `Program ${(rows[0]?.[0] ?? 0) + 1}`;
}

/** The first save that has code or a version creates and names the row. No later save renames it. */
export async function saveProgram(
  transaction: Transaction,
  { id, name, code, stdin, versions = [] }: WithVersions<Program>,
  now: Date,
): Promise<void> {
  const changes = { code, stdin, updatedAt: now, foldedCode: foldForSearch(code) };
  if ((await findProgramName(transaction, id)) !== null) {
    await transaction.update(programs).set(changes).where(eq(programs.id, id));
  } else if (code.trim() !== '' || versions.length > 0) {
    const initialName = name ?? (await createDefaultName(transaction));
    await transaction
      .insert(programs)
      .values({ id, name: initialName, foldedName: foldForSearch(initialName), ...changes });
  }
  for (const version of versions) await addVersion(transaction, getProgramKey(id), version, now);
}

export interface TabSelection {
  programId: string;
  exampleId?: string | null;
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
  program: WithVersions<Program>,
  now: Date,
): Promise<void> {
  await saveProgram(transaction, program, now);
  await selectTabProgram(transaction, { programId: program.id });
}
