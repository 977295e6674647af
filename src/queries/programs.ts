import type { UseQueryResult } from '@tanstack/react-query';

import {
  findProgramName,
  findTabProgram,
  getProgram,
  saveProgram,
  saveTabProgram,
  selectTabProgram,
  type TabSelection,
} from '@/src/database/repositories/programs';
import { listVersions } from '@/src/database/repositories/programVersions';
import type { Program } from '@/src/editor/programs';
import type { Version, WithVersions } from '@/src/editor/versions';
import { useCatalog } from '@/src/services/useCatalog';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { useDatabaseQuery, useOneTimeQuery } from './databaseQuery';

/** Reads again when the tab's selection changes, but not after a save. */
export function useTabProgram(): UseQueryResult<Program | null> {
  const { playgroundExamples } = useCatalog();
  return useDatabaseQuery({
    key: ['tabProgram'],
    read: (reader) => findTabProgram(reader, playgroundExamples),
  });
}

/** Reads once, when the caller mounts. */
export function useSavedProgram(programId: string): UseQueryResult<Program> {
  return useOneTimeQuery<Program>({
    key: ['programs', programId],
    read: (reader) => getProgram(reader, programId),
  });
}

export function useSelectTabProgram(): DatabaseMutation<TabSelection> {
  return useDatabaseMutation(selectTabProgram, ['tabProgram']);
}

export function useProgramName(programId: string): UseQueryResult<string | null> {
  return useDatabaseQuery({
    key: ['programs', 'name', programId],
    read: (reader) => findProgramName(reader, programId),
  });
}

export function useSaveProgram(isTab: boolean): DatabaseMutation<WithVersions<Program>> {
  return useDatabaseMutation(
    isTab ? saveTabProgram : saveProgram,
    ['programs', 'programVersions'],
    { hasErrorToast: false },
  );
}

export function useVersions(documentKey: string): UseQueryResult<Version[]> {
  return useDatabaseQuery({
    key: ['programVersions', documentKey],
    read: (reader) => listVersions(reader, documentKey),
  });
}
