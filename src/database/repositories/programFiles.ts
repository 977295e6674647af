import { and, eq } from 'drizzle-orm';

import type { ProgramFile } from '@/src/python/files';

import type { Reader, Transaction } from '../database';
import { findProgramName } from './programs';
import { programFiles } from '../schema/programFiles';

export async function listProgramFiles(reader: Reader, programId: string): Promise<ProgramFile[]> {
  return reader
    .select({ path: programFiles.path, base64: programFiles.base64 })
    .from(programFiles)
    .where(eq(programFiles.programId, programId))
    .orderBy(programFiles.path);
}

export interface ProgramFileSet {
  programId: string;
  files: ProgramFile[];
}

/** Stores nothing for a program that has no row, such as an untouched example. */
export async function replaceProgramFiles(
  transaction: Transaction,
  { programId, files }: ProgramFileSet,
): Promise<void> {
  if ((await findProgramName(transaction, programId)) === null) return;
  await transaction.delete(programFiles).where(eq(programFiles.programId, programId));
  if (files.length === 0) return;
  await transaction.insert(programFiles).values(files.map((file) => ({ programId, ...file })));
}

export interface ProgramFileKey {
  programId: string;
  path: string;
}

export async function deleteProgramFile(
  transaction: Transaction,
  { programId, path }: ProgramFileKey,
): Promise<void> {
  await transaction
    .delete(programFiles)
    .where(and(eq(programFiles.programId, programId), eq(programFiles.path, path)));
}
