import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/src/database/DatabaseContext';
import {
  deleteDraftHistoryEntry,
  findTabDraft,
  listDraftHistory,
  saveDraft,
  type DraftUpdate,
} from '@/src/database/repositories/drafts';
import type { Draft, DraftHistoryEntry } from '@/src/domain/drafts';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { createQueryOptions, useStartupQuery, type DatabaseQuery } from './databaseQuery';

export const tabDraftQuery: DatabaseQuery<Draft | null> = {
  key: ['drafts', 'tab'],
  read: findTabDraft,
};

export function useTabDraft(): Draft | null {
  return useStartupQuery(tabDraftQuery);
}

export function useDraftHistory(limit: number): UseQueryResult<DraftHistoryEntry[]> {
  const options = createQueryOptions(useDatabase(), {
    key: ['drafts', 'history', limit],
    read: (reader) => listDraftHistory(reader, limit),
  });
  return useQuery({ ...options, gcTime: 0, placeholderData: keepPreviousData });
}

export function useSaveDraft(): DatabaseMutation<DraftUpdate> {
  return useDatabaseMutation(saveDraft, ['drafts']);
}

export function useDeleteDraftHistoryEntry(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteDraftHistoryEntry, ['drafts']);
}
