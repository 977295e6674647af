import { createStore, type StoreApi } from 'zustand';

import { StaleWriteError } from '@/src/queries/staleWrites';

export type SaveStatus = 'unchanged' | 'pending' | 'saved' | 'failed';

interface DocumentState<Value> {
  key: string;
  value: Value;
  saveStatus: SaveStatus;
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
  return createStore<DocumentState<Value>>(() => ({ key, value, saveStatus: 'unchanged' }));
}

export function isUnsaved(saveStatus: SaveStatus): boolean {
  return saveStatus === 'pending' || saveStatus === 'failed';
}

/** Writes the current value if it is unsaved. Resolves to false when that fails. */
export async function saveDocument<Value>(
  store: DocumentStore<Value>,
  saveValue: (value: Value) => Promise<void>,
): Promise<boolean> {
  const { value, saveStatus } = store.getState();
  if (!isUnsaved(saveStatus)) return true;
  try {
    await saveValue(value);
  } catch (error) {
    // A StaleWriteError means that Reset progress deleted the document, so nothing is left to save.
    if (!(error instanceof StaleWriteError)) {
      store.setState({ saveStatus: 'failed' });
      return false;
    }
  }
  if (store.getState().value === value) store.setState({ saveStatus: 'saved' });
  return true;
}
