import * as fc from 'fast-check';

import {
  deleteDraftHistoryEntry,
  findTabDraft,
  listDraftHistory,
  saveDraft,
} from '@/src/database/repositories/drafts';

import { defineCommand, getNow, type FeatureModel } from './command';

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
  commands: [
    defineCommand('save draft', 3, updates, async (model, database, update) => {
      const { draft, isTabDraft, isEdited } = update;
      const updatedAt = getNow(model);
      await database.write(saveDraft, update, updatedAt);
      if (isTabDraft) model.expected.tabDraft = draft;
      if (isEdited && /\S/.test(draft.code)) {
        model.expected.draftHistory.set(draft.historyId, { ...draft, updatedAt });
      }
    }),
    defineCommand('delete draft', 1, historyIds, async ({ expected }, database, historyId) => {
      await database.write(deleteDraftHistoryEntry, historyId);
      expected.draftHistory.delete(historyId);
    }),
  ],

  async assertState({ expected }, database) {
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
