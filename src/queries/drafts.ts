import type { UseQueryResult } from '@tanstack/react-query';

import {
  deleteDraftHistoryEntry,
  findTabDraft,
  listDraftHistory,
  saveDraft,
  type DraftUpdate,
} from '@/src/database/repositories/drafts';
import type { Draft, DraftHistoryEntry } from '@/src/editor/drafts';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { usePagedQuery, useStartupQuery, type DatabaseQuery } from './databaseQuery';

export const tabDraftQuery: DatabaseQuery<Draft | null> = {
  key: ['drafts', 'tab'],
  read: findTabDraft,
};

export function useTabDraft(): Draft | null {
  return useStartupQuery(tabDraftQuery);
}

export function useDraftHistory(limit: number): UseQueryResult<DraftHistoryEntry[]> {
  return usePagedQuery({
    key: ['drafts', 'history', limit],
    read: (reader) => listDraftHistory(reader, limit),
  });
}

export function useSaveDraft(): DatabaseMutation<DraftUpdate> {
  return useDatabaseMutation(saveDraft, ['drafts']);
}

export function useDeleteDraftHistoryEntry(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteDraftHistoryEntry, ['drafts']);
}
