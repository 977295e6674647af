import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { NO_COMPLETIONS, type CompletionList, type EditorPageApi } from '@/src/editor/pageProtocol';
import { useKeyboardHeight } from '@/src/services/useKeyboardHeight';
import { useFontScale } from '@/src/theme/useFontScale';
import { createCallScript, type LocalWebViewHandle } from '@/src/webview/bridge';

import { EXTRA_KEYS_HEIGHT } from './editorKeys';

/** Height above the keyboard from which a second panel fits beside a usable editor. */
const MIN_SPLIT_HEIGHT = 440;

type EditorField = 'code' | 'stdin';

/** Connects a screen's `CodeEditor`, its `EditorKeyRow` and the keyboard. */
export interface EditorSession {
  /** The field that last took focus, until `stopTyping`. A tap on the key row does not end it. */
  activeField: EditorField | undefined;
  keyboardHeight: number;
  /** True while the editor should fill the space above the keyboard. */
  isExpanded: boolean;
  /** False while the keyboard leaves room for the editor alone. */
  canFitSecondPanel: boolean;
  /** True while the rows that the More key opens are shown. */
  hasExtraKeys: boolean;
  /** False while those rows need the space of the header and the completions. */
  canFitBars: boolean;
  /** A store, so that a cursor move renders only the chips. */
  completionStore: StoreApi<CompletionList>;
  toggleExtraKeys: () => void;
  startTyping: (field: EditorField) => void;
  stopTyping: () => void;
  /** Null until the page is ready. */
  pageRef: RefObject<LocalWebViewHandle | null>;
  callPage: <Name extends keyof EditorPageApi>(
    name: Name,
    ...args: Parameters<EditorPageApi[Name]>
  ) => void;
}

export function useEditorSession(): EditorSession {
  const keyboardHeight = useKeyboardHeight();
  const { height: windowHeight } = useWindowDimensions();
  const fontScale = useFontScale();
  const pageRef = useRef<LocalWebViewHandle>(null);
  const [activeField, setActiveField] = useState<EditorField>();
  const isExpanded = activeField !== undefined && keyboardHeight > 0;
  const [completionStore] = useState(() => createStore(() => NO_COMPLETIONS));
  const [areExtraKeysOpen, setAreExtraKeysOpen] = useState(false);
  const hasExtraKeys = areExtraKeysOpen && activeField === 'code';
  const heightAboveKeyboard = windowHeight - keyboardHeight;
  const availableHeight = heightAboveKeyboard - (hasExtraKeys ? EXTRA_KEYS_HEIGHT : 0);

  const toggleExtraKeys = useCallback(() => setAreExtraKeysOpen((areOpen) => !areOpen), []);

  const callPage = useCallback<EditorSession['callPage']>(
    (name, ...args) => pageRef.current?.injectJavaScript(createCallScript(name, ...args)),
    [],
  );

  const releaseFocus = useCallback(() => {
    callPage('blurEditor');
    setActiveField(undefined);
    setAreExtraKeysOpen(false);
  }, [callPage]);

  const stopTyping = useCallback(() => {
    releaseFocus();
    // This blurs a TextInput only; React Native does not track focus inside a WebView.
    Keyboard.dismiss();
  }, [releaseFocus]);

  // Android's Back closes the keyboard but leaves the field focused, so collapsing ends typing.
  useEffect(() => (isExpanded ? stopTyping : undefined), [isExpanded, stopTyping]);

  useFocusEffect(useCallback(() => releaseFocus, [releaseFocus]));

  return {
    activeField,
    keyboardHeight,
    isExpanded,
    canFitSecondPanel: !isExpanded || availableHeight / fontScale >= MIN_SPLIT_HEIGHT,
    hasExtraKeys,
    canFitBars: !hasExtraKeys || heightAboveKeyboard >= MIN_SPLIT_HEIGHT,
    completionStore,
    toggleExtraKeys,
    startTyping: setActiveField,
    stopTyping,
    pageRef,
    callPage,
  };
}
