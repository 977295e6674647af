import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId, useReducer, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';

import { useAppStateChange } from '@/src/services/useAppStateChange';

import {
  getDocumentStore,
  isUnsaved,
  saveDocument,
  storesByScreenId,
  type SaveStatus,
} from './documentStore';

export const AUTOSAVE_DELAY_MS = 300;

interface DocumentOptions<Value> {
  getInitialValue: () => Value;
  /** Identifies the document among those of every kind. */
  getKey: (value: Value) => string;
  /** Must keep its identity between renders. */
  saveValue: (value: Value) => Promise<void>;
}

export interface OpenDocument<Value> {
  value: Value;
  /** Changes whenever the code is replaced from outside this screen's editor. */
  revision: number;
  saveStatus: SaveStatus;
  /** When `changes` alter the key, they go into a new document and leave the old one as it was. */
  editValue: (changes: Partial<Value>) => void;
  replaceCode: (code: string) => void;
  /** Resolves to false, and keeps the current document open, when its edits cannot be saved. */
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
  const { value, saveStatus } = useStore(store);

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

  const scheduleSave = useDebouncedCallback(saveDocument<Value>, AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_DELAY_MS,
  });

  const flushSave = useCallback(async () => {
    while (isUnsaved(storeRef.current.getState().saveStatus)) {
      if (!(await saveDocument(storeRef.current, saveValue))) return false;
    }
    return true;
  }, [saveValue]);

  useFocusEffect(useCallback(() => () => void flushSave(), [flushSave]));
  useAppStateChange(() => void flushSave());

  function switchDocument(nextValue: Value): void {
    storeRef.current = getDocumentStore(getKey(nextValue), nextValue);
    setStore(storeRef.current);
  }

  function editValue(changes: Partial<Value>): void {
    const state = storeRef.current.getState();
    const nextValue = { ...state.value, ...changes };
    if (getKey(nextValue) !== state.key) {
      void saveDocument(storeRef.current, saveValue);
      switchDocument(nextValue);
    }
    storeRef.current.setState({ value: nextValue, saveStatus: 'pending', screenId });
    void scheduleSave(storeRef.current, saveValue);
  }

  function replaceCode(code: string): void {
    editValue({ ...storeRef.current.getState().value, code });
    reloadEditor();
  }

  async function openValue(nextValue: Value): Promise<boolean> {
    if (!(await flushSave())) return false;
    if (getKey(nextValue) === storeRef.current.getState().key) return true;
    switchDocument(nextValue);
    reloadEditor();
    return true;
  }

  return { value, revision, saveStatus, editValue, replaceCode, openValue, flushSave };
}
