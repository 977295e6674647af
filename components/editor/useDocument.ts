import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId, useReducer, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';

import { analyzeEdit, type NewVersion, type WithVersions } from '@/src/editor/versions';
import { useAppStateChange } from '@/src/services/useAppStateChange';

import {
  getDocumentStore,
  isUnsaved,
  queueVersion,
  saveDocument,
  storesByScreenId,
  type DocumentStore,
  type SaveStatus,
} from './documentStore';

export const AUTOSAVE_DELAY_MS = 300;

interface DocumentOptions<Value> {
  getInitialValue: () => Value;
  /** Identifies the document among those of every kind. */
  getKey: (value: Value) => string;
  /** Must keep its identity between renders, and show no toast on a failure. */
  saveValue: (value: WithVersions<Value>) => Promise<void>;
}

export interface OpenDocument<Value> {
  key: string;
  value: Value;
  /** Changes whenever the code is replaced from outside this screen's editor. */
  revision: number;
  saveStatus: SaveStatus;
  /** Saves the code as a version first, if `changes` delete or replace much of it. */
  editValue: (changes: Partial<Value>) => void;
  /** Always saves the code as a version first. */
  replaceCode: (code: string) => void;
  saveVersion: (version: NewVersion) => void;
  /** Opens `value` at once. Reopens the previous document and resolves to false if its save fails. */
  openValue: (value: Value) => Promise<boolean>;
  /** Saves every edit now. Resolves to false when that fails. */
  flushSave: () => Promise<boolean>;
}

/**
 * Holds the document of an editor screen. It is saved at most AUTOSAVE_DELAY_MS after an edit, and
 * at once when the screen or the app loses focus. Screens that open the same key share one value,
 * so none can overwrite another's edit with older text.
 */
export function useDocument<Value extends { code: string }>({
  getInitialValue,
  getKey,
  saveValue,
}: DocumentOptions<Value>): OpenDocument<Value> {
  const screenId = useId();
  const [revision, reloadEditor] = useReducer((count: number) => count + 1, 0);
  const [store, setStore] = useState(() => {
    const initialValue = getInitialValue();
    return getDocumentStore(getKey(initialValue), initialValue);
  });
  // An edit can arrive between a change of document and the next render.
  const storeRef = useRef(store);
  const { key, value, saveStatus } = useStore(store);

  useEffect(() => {
    storesByScreenId.set(screenId, store);
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.screenId !== screenId && state.value.code !== previous.value.code) reloadEditor();
    });
    return () => {
      unsubscribe();
      storesByScreenId.delete(screenId);
    };
  }, [screenId, store]);

  const scheduleSave = useDebouncedCallback(
    (editedStore: DocumentStore<Value>) =>
      saveDocument(editedStore, saveValue, { isAutosave: true }),
    AUTOSAVE_DELAY_MS,
    { maxWait: AUTOSAVE_DELAY_MS },
  );

  const flushSave = useCallback(async () => {
    while (isUnsaved(storeRef.current.getState().saveStatus)) {
      if (!(await saveDocument(storeRef.current, saveValue))) return false;
    }
    return true;
  }, [saveValue]);

  useFocusEffect(useCallback(() => () => void flushSave(), [flushSave]));
  useAppStateChange(() => void flushSave());

  function saveVersion(version: NewVersion): void {
    queueVersion(storeRef.current, version);
    void scheduleSave(storeRef.current);
  }

  function editValue(changes: Partial<Value>): void {
    const state = storeRef.current.getState();
    const nextValue = { ...state.value, ...changes };
    const { versionCode, codeBeforeDeletions } = analyzeEdit(
      state.value.code,
      nextValue.code,
      state.codeBeforeDeletions,
    );
    if (versionCode !== undefined) saveVersion({ kind: 'edit', code: versionCode });
    storeRef.current.setState({
      value: nextValue,
      saveStatus: 'pending',
      codeBeforeDeletions,
      screenId,
    });
    void scheduleSave(storeRef.current);
  }

  function replaceCode(code: string): void {
    const currentValue = storeRef.current.getState().value;
    saveVersion({ kind: 'edit', code: currentValue.code });
    editValue({ ...currentValue, code });
    reloadEditor();
  }

  function openStore(nextStore: DocumentStore<Value>): void {
    storeRef.current = nextStore;
    setStore(nextStore);
    reloadEditor();
  }

  async function openValue(nextValue: Value): Promise<boolean> {
    const previousStore = storeRef.current;
    openStore(getDocumentStore(getKey(nextValue), nextValue));
    const isSaved = await saveDocument(previousStore, saveValue);
    if (!isSaved) openStore(previousStore);
    return isSaved;
  }

  return {
    key,
    value,
    revision,
    saveStatus,
    editValue,
    replaceCode,
    saveVersion,
    openValue,
    flushSave,
  };
}
