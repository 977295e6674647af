import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useAppStateChange } from '@/src/services/useAppStateChange';

export const AUTOSAVE_DELAY_MS = 300;

export type AutosaveStatus = 'unchanged' | 'pending' | 'saved' | 'failed';

interface Autosave<Value> {
  status: AutosaveStatus;
  /** Replaces the value that waits to be saved. */
  scheduleSave: (value: Value) => void;
  /** Saves the waiting value now. Resolves to false when that fails. */
  flushSave: () => Promise<boolean>;
}

/**
 * Saves at most AUTOSAVE_DELAY_MS after a change, and at once when the screen or the app loses
 * focus. A screen that unmounts while covered writes nothing, so it cannot undo Reset progress.
 * `saveValue` must keep its identity between renders.
 */
export function useAutosave<Value extends object>(
  saveValue: (value: Value) => Promise<void>,
): Autosave<Value> {
  const [status, setStatus] = useState<AutosaveStatus>('unchanged');
  const unsavedValueRef = useRef<Value>(undefined);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const flushSave = useCallback(async () => {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    const value = unsavedValueRef.current;
    if (!value) return true;
    const isSaved = await saveValue(value).then(
      () => true,
      () => false,
    );
    if (unsavedValueRef.current === value) {
      if (isSaved) unsavedValueRef.current = undefined;
      setStatus(isSaved ? 'saved' : 'failed');
    }
    return isSaved;
  }, [saveValue]);

  function scheduleSave(value: Value): void {
    unsavedValueRef.current = value;
    timerRef.current ??= setTimeout(() => void flushSave(), AUTOSAVE_DELAY_MS);
    setStatus('pending');
  }

  useFocusEffect(useCallback(() => () => void flushSave(), [flushSave]));
  useAppStateChange(() => void flushSave());

  return { status, scheduleSave, flushSave };
}
