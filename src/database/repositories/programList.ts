import { desc, eq, or, sql } from 'drizzle-orm';

import { foldForSearch } from '@/src/editor/programNames';
import type { ProgramSummary } from '@/src/editor/programs';
import { getProgramKey, type Version } from '@/src/editor/versions';
import type { ProgramFile } from '@/src/python/files';

import type { Reader, Transaction } from '../database';
import { listProgramFiles, replaceProgramFiles } from './programFiles';
import { findTabSelection, getProgram, selectTabProgram } from './programs';
import { addVersion, listVersions } from './programVersions';
import { programFiles } from '../schema/programFiles';
import { programs } from '../schema/programs';
import { programVersions } from '../schema/programVersions';

const CODE_PREFIX_LENGTH = 400;

export interface ProgramFilter {
  /** Matched as plain text in the name and the code. Blank text matches every program. */
  searchText: string;
  limit: number;
}

/** Returns matches in the name before matches in the code, and within each the last edited first. */
export async function listPrograms(
  reader: Reader,
  { searchText, limit }: ProgramFilter,
): Promise<ProgramSummary[]> {
  const foldedText = foldForSearch(searchText);
  const isNameMatch = sql`instr(${programs.foldedName}, ${foldedText}) > 0`;
  const isCodeMatch = sql`instr(${programs.foldedCode}, ${foldedText}) > 0`;
  const trimmedCode = sql`rtrim(${programs.code}, char(9, 10, 13, 32))`;
  return reader
    .select({
      id: programs.id,
      name: programs.name,
      updatedAt: programs.updatedAt,
      hasDrawing: sql`${programs.thumbnail} IS NOT NULL`.mapWith(Boolean),
      codePrefix: sql<string>`substr(${programs.code}, 1, ${CODE_PREFIX_LENGTH})`,
      lineCount: sql<number>`
        length(${trimmedCode}) - length(replace(${trimmedCode}, char(10), '')) + (${trimmedCode} <> '')`,
      fileCount: sql<number>`(
        SELECT count(*) FROM ${programFiles} WHERE program_id = programs.id AND path NOT GLOB '*/'
      )`,
    })
    .from(programs)
    .where(foldedText ? or(isNameMatch, isCodeMatch) : undefined)
    .orderBy(...(foldedText ? [desc(isNameMatch)] : []), desc(programs.updatedAt), programs.id)
    .limit(limit);
}

export interface ProgramNaming {
  programId: string;
  name: string;
}

export async function renameProgram(
  transaction: Transaction,
  { programId, name }: ProgramNaming,
): Promise<void> {
  await transaction
    .update(programs)
    .set({ name, foldedName: foldForSearch(name) })
    .where(eq(programs.id, programId));
}

export interface ProgramDuplication extends ProgramNaming {
  copyId: string;
}

/** The copy gets `name` and the files of the original, but not its versions. */
export async function duplicateProgram(
  transaction: Transaction,
  { programId, copyId, name }: ProgramDuplication,
  now: Date,
): Promise<void> {
  const original = await getProgram(transaction, programId);
  const files = await listProgramFiles(transaction, programId);
  await transaction
    .insert(programs)
    .values({ ...original, id: copyId, name, foldedName: foldForSearch(name), updatedAt: now });
  await replaceProgramFiles(transaction, { programId: copyId, files });
}

export interface ProgramDeletion {
  programId: string;
  /** The id of the new, blank program that the tab opens if it has the deleted one open. */
  replacementId: string;
}

/** Everything that `deleteProgram` removed. */
export interface DeletedProgram {
  program: typeof programs.$inferSelect;
  versions: Version[];
  files: ProgramFile[];
  wasOpen: boolean;
}

export async function deleteProgram(
  transaction: Transaction,
  { programId, replacementId }: ProgramDeletion,
): Promise<DeletedProgram> {
  const documentKey = getProgramKey(programId);
  const program = await getProgram(transaction, programId);
  const versions = await listVersions(transaction, documentKey);
  const files = await listProgramFiles(transaction, programId);
  const wasOpen = (await findTabSelection(transaction))?.programId === programId;

  await transaction.delete(programs).where(eq(programs.id, programId));
  await transaction.delete(programVersions).where(eq(programVersions.documentKey, documentKey));
  await transaction.delete(programFiles).where(eq(programFiles.programId, programId));
  if (wasOpen) await selectTabProgram(transaction, { programId: replacementId });
  return { program, versions, files, wasOpen };
}

export async function restoreProgram(
  transaction: Transaction,
  { program, versions, files, wasOpen }: DeletedProgram,
): Promise<void> {
  await transaction.insert(programs).values(program);
  for (const version of [...versions].reverse()) {
    await addVersion(transaction, getProgramKey(program.id), version, version.createdAt);
  }
  await replaceProgramFiles(transaction, { programId: program.id, files });
  if (wasOpen) await selectTabProgram(transaction, { programId: program.id });
}
