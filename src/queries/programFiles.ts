import type { UseQueryResult } from '@tanstack/react-query';

import {
  deleteProgramFile,
  listProgramFiles,
  replaceProgramFiles,
  type ProgramFileKey,
  type ProgramFileSet,
} from '@/src/database/repositories/programFiles';
import type { ProgramFile } from '@/src/python/files';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { useDatabaseQuery } from './databaseQuery';
import { useDatabaseRead, type DatabaseRead } from './databaseRead';

export function useProgramFiles(programId: string): UseQueryResult<ProgramFile[]> {
  return useDatabaseQuery({
    key: ['programFiles', programId],
    read: (reader) => listProgramFiles(reader, programId),
  });
}

export function useReadProgramFiles(): DatabaseRead<string, ProgramFile[]> {
  return useDatabaseRead(listProgramFiles);
}

export function useReplaceProgramFiles(): DatabaseMutation<ProgramFileSet> {
  return useDatabaseMutation(replaceProgramFiles, ['programFiles', 'programs']);
}

export function useDeleteProgramFile(): DatabaseMutation<ProgramFileKey> {
  return useDatabaseMutation(deleteProgramFile, ['programFiles', 'programs']);
}
