import type { UseQueryResult } from '@tanstack/react-query';

import {
  deleteProgram,
  findTabProgram,
  listPrograms,
  saveProgram,
  saveTabProgram,
  selectTabProgram,
  type TabSelection,
} from '@/src/database/repositories/programs';
import type { Program, SavedProgram } from '@/src/editor/programs';
import { useCatalog } from '@/src/services/useCatalog';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { useOneTimeQuery, usePagedQuery } from './databaseQuery';

export function useInitialTabProgram(): UseQueryResult<Program | null> {
  const { playgroundExamples } = useCatalog();
  return useOneTimeQuery({
    key: ['programs', 'tab'],
    read: (reader) => findTabProgram(reader, playgroundExamples),
  });
}

export function usePrograms(limit: number): UseQueryResult<SavedProgram[]> {
  return usePagedQuery({
    key: ['programs', 'list', limit],
    read: (reader) => listPrograms(reader, limit),
  });
}

export function useSaveProgram(isTab: boolean): DatabaseMutation<Program> {
  return useDatabaseMutation(isTab ? saveTabProgram : saveProgram, ['programs']);
}

export function useSelectTabProgram(): DatabaseMutation<TabSelection> {
  return useDatabaseMutation(selectTabProgram, ['programs']);
}

export function useDeleteProgram(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteProgram, ['programs']);
}
