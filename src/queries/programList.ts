import type { UseQueryResult } from '@tanstack/react-query';

import {
  deleteProgram,
  duplicateProgram,
  listPrograms,
  renameProgram,
  restoreProgram,
  type DeletedProgram,
  type ProgramDeletion,
  type ProgramDuplication,
  type ProgramFilter,
  type ProgramNaming,
} from '@/src/database/repositories/programList';
import { getProgram } from '@/src/database/repositories/programs';
import type { Program, ProgramSummary } from '@/src/editor/programs';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { usePagedQuery } from './databaseQuery';
import { useDatabaseRead, type DatabaseRead } from './databaseRead';

export function usePrograms(filter: ProgramFilter): UseQueryResult<ProgramSummary[]> {
  return usePagedQuery({
    key: ['programs', 'list', filter],
    read: (reader) => listPrograms(reader, filter),
  });
}

export function useReadProgram(): DatabaseRead<string, Program> {
  return useDatabaseRead(getProgram);
}

export function useRenameProgram(): DatabaseMutation<ProgramNaming> {
  return useDatabaseMutation(renameProgram, ['programs']);
}

export function useDuplicateProgram(): DatabaseMutation<ProgramDuplication> {
  return useDatabaseMutation(duplicateProgram, ['programs']);
}

export function useDeleteProgram(): DatabaseMutation<ProgramDeletion, DeletedProgram> {
  return useDatabaseMutation(deleteProgram, ['programs', 'tabProgram']);
}

export function useRestoreProgram(): DatabaseMutation<DeletedProgram> {
  return useDatabaseMutation(restoreProgram, ['programs', 'tabProgram']);
}
