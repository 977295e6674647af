import { desc, eq, sql } from 'drizzle-orm';

import type { Draft, DraftHistoryEntry } from '@/src/editor/drafts';

import type { Reader, Transaction } from '../database';
import { draftHistory } from '../schema/draftHistory';
import { playgroundDraft } from '../schema/playgroundDraft';

/** Returns the `limit` most recently edited entries, newest first. */
export async function listDraftHistory(
  reader: Reader,
  limit: number,
): Promise<DraftHistoryEntry[]> {
  return reader
    .select()
    .from(draftHistory)
    .orderBy(desc(draftHistory.updatedAt), desc(sql`rowid`))
    .limit(limit);
}

/** Returns the tab's draft or, before the tab has one, the last code edited on a pushed screen. */
export async function findTabDraft(reader: Reader): Promise<Draft | null> {
  const [tabRow] = await reader.select().from(playgroundDraft);
  const row = tabRow ?? (await listDraftHistory(reader, 1))[0];
  return row ? { historyId: row.historyId, code: row.code, stdin: row.stdin } : null;
}

export interface DraftUpdate {
  draft: Draft;
  isTabDraft: boolean;
  /** False for a program that was only loaded, which needs no history entry. */
  isEdited: boolean;
}

export async function saveDraft(
  transaction: Transaction,
  { draft, isTabDraft, isEdited }: DraftUpdate,
  now: Date,
): Promise<void> {
  const row = { ...draft, updatedAt: now };
  if (isTabDraft) {
    await transaction
      .insert(playgroundDraft)
      .values({ id: 1, ...row })
      .onConflictDoUpdate({ target: playgroundDraft.id, set: row });
  }
  if (isEdited && draft.code.trim() !== '') {
    await transaction
      .insert(draftHistory)
      .values(row)
      .onConflictDoUpdate({ target: draftHistory.historyId, set: row });
  }
}

export async function deleteDraftHistoryEntry(
  transaction: Transaction,
  historyId: string,
): Promise<void> {
  await transaction.delete(draftHistory).where(eq(draftHistory.historyId, historyId));
}
