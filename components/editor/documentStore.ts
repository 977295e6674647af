import { createStore, type StoreApi } from 'zustand';

import type { NewVersion, WithVersions } from '@/src/editor/versions';
import { t } from '@/src/i18n/i18n';
import { StaleWriteError } from '@/src/queries/staleWrites';
import { dismissToastFrom, showToast } from '@/src/stores/toastStore';

export type SaveStatus = 'unchanged' | 'pending' | 'saved' | 'failed';

interface DocumentState<Value> {
  key: string;
  value: Value;
  saveStatus: SaveStatus;
  /** Unlike `saveStatus`, an edit does not reset it. */
  hasLastSaveFailed?: boolean;
  /** Saved together with `value`, so no stored edit lacks the version from before it. */
  unsavedVersions: NewVersion[];
  /** See `analyzeEdit`. */
  codeBeforeDeletions?: string;
  /** The screen that made the last edit. */
  screenId?: string;
}

export type DocumentStore<Value> = StoreApi<DocumentState<Value>>;

/** The document that each mounted screen has open. */
export const storesByScreenId = new Map<string, Pick<DocumentStore<unknown>, 'getState'>>();

/** Returns the store of a screen that has the document `key` open, or else a new one with `value`. */
export function getDocumentStore<Value>(key: string, value: Value): DocumentStore<Value> {
  const store = [...storesByScreenId.values()].find((other) => other.getState().key === key);
  if (store) return store as DocumentStore<Value>;
  return createStore<DocumentState<Value>>(() => ({
    key,
    value,
    saveStatus: 'unchanged',
    unsavedVersions: [],
  }));
}

export function isUnsaved(saveStatus: SaveStatus): boolean {
  return saveStatus === 'pending' || saveStatus === 'failed';
}

/** Adds `version` to the next save, unless it is blank. */
export function queueVersion<Value>(store: DocumentStore<Value>, version: NewVersion): void {
  if (version.code.trim() === '') return;
  const { unsavedVersions } = store.getState();
  store.setState({ unsavedVersions: [...unsavedVersions, version], saveStatus: 'pending' });
}

/**
 * Writes the current value if it is unsaved. A failure resolves to false and shows a toast. An
 * autosave does not repeat the toast, which would cover the editor for as long as typing goes on.
 */
export async function saveDocument<Value>(
  store: DocumentStore<Value>,
  saveValue: (value: WithVersions<Value>) => Promise<void>,
  { isAutosave = false } = {},
): Promise<boolean> {
  const { key, value, saveStatus, unsavedVersions: versions } = store.getState();
  if (!isUnsaved(saveStatus)) return true;
  try {
    await saveValue({ ...value, versions });
  } catch (error) {
    // A StaleWriteError means that Reset progress deleted the document, so nothing is left to save.
    if (!(error instanceof StaleWriteError)) {
      const isAlreadyReported = isAutosave && store.getState().hasLastSaveFailed;
      if (!isAlreadyReported) showToast(t('common.saveFailed'), 'error', key);
      store.setState({ saveStatus: 'failed', hasLastSaveFailed: true });
      return false;
    }
  }
  dismissToastFrom(key);
  store.setState((state) => {
    const unsavedVersions = state.unsavedVersions.filter((version) => !versions.includes(version));
    const isSaved = state.value === value && unsavedVersions.length === 0;
    return {
      unsavedVersions,
      saveStatus: isSaved ? 'saved' : state.saveStatus,
      hasLastSaveFailed: false,
    };
  });
  return true;
}
