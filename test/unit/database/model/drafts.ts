import * as fc from 'fast-check';

import {
  deleteDraftHistoryEntry,
  findTabDraft,
  listDraftHistory,
  saveDraft,
} from '@/src/database/repositories/drafts';

import { defineAction, getNow, type FeatureModel } from './action';

const historyIds = fc.constantFrom('first', 'second', 'third');
const updates = fc.record({
  draft: fc.record({
    historyId: historyIds,
    code: fc.oneof(fc.constantFrom('', ' \n', 'print("🐍")\r\n'), fc.string()),
    stdin: fc.string(),
  }),
  isTabDraft: fc.boolean(),
  isEdited: fc.boolean(),
});

export const draftModel: FeatureModel = {
  actions: [
    defineAction('save draft', 6, updates, async (context, update) => {
      const { draft, isTabDraft, isEdited } = update;
      const updatedAt = getNow(context);
      await context.database.write(saveDraft, update, updatedAt);
      if (isTabDraft) context.expected.tabDraft = draft;
      if (isEdited && /\S/.test(draft.code)) {
        context.expected.draftHistory.set(draft.historyId, { ...draft, updatedAt });
      }
    }),
    defineAction('delete draft', 1, historyIds, async ({ database, expected }, historyId) => {
      await database.write(deleteDraftHistoryEntry, historyId);
      expected.draftHistory.delete(historyId);
    }),
  ],

  async assertState({ database, expected }) {
    const history = [...expected.draftHistory.values()].sort(
      (left, right) => right.updatedAt.getTime() - left.updatedAt.getTime(),
    );
    expect(await database.read(listDraftHistory, 10)).toEqual(history);
    const [lastEdited = null] = history.map(({ historyId, code, stdin }) => ({
      historyId,
      code,
      stdin,
    }));
    expect(await database.read(findTabDraft)).toEqual(expected.tabDraft ?? lastEdited);
  },
};
