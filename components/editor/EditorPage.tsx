import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import editorPageAsset from '@/assets/generated/code-editor.html';
import { Spinner } from '@/components/ui/Spinner';
import type { EditorMessage } from '@/src/editor/pageProtocol';
import { t } from '@/src/i18n/i18n';
import { logError } from '@/src/logging/logError';
import { MAX_CODE_LENGTH } from '@/src/python/limits';
import { useServices } from '@/src/services/ServicesContext';
import { dismissToastFrom, showToast } from '@/src/stores/toastStore';
import { useColors } from '@/src/theme/ThemeContext';

import { CODE_TOAST_SOURCE } from './useCodeValidation';
import type { EditorSession } from './useEditorSession';

export interface EditorDocumentProps {
  session: EditorSession;
  code: string;
  /**
   * The editor takes `code` only when this number changes. Writing its own changes back would
   * interrupt a keyboard that is composing a word.
   */
  revision: number;
  errorLineNumber: number | null;
  onChangeCode: (code: string) => void;
}

interface EditorPageProps extends EditorDocumentProps {
  fontSize: number;
  lineHeight: number;
  /** True when a vertical drag should scroll the code, and not the screen. */
  isScrollable: boolean;
  onProcessGone: () => void;
  onLoadError: () => void;
}

/** One mount of the CodeMirror page, synchronised with its props. */
export function EditorPage({
  session: { pageRef, callPage, completionStore, startTyping },
  code,
  revision,
  errorLineNumber,
  fontSize,
  lineHeight,
  isScrollable,
  onChangeCode,
  onProcessGone,
  onLoadError,
}: EditorPageProps): ReactNode {
  const { WebView } = useServices();
  const colors = useColors();
  const [isReady, setIsReady] = useState(false);
  const label = t('editor.label');
  const placeholder = t('editor.placeholder');

  // callPage does nothing while pageRef is null, so each effect below also runs on isReady.
  useEffect(
    () => callPage('setOptions', { colors, fontSize, lineHeight, label, placeholder }),
    [callPage, isReady, colors, fontSize, lineHeight, label, placeholder],
  );

  const loadDocument = useEffectEvent(() => callPage('loadDocument', code, revision));
  useEffect(() => loadDocument(), [isReady, revision]);

  useEffect(
    () => callPage('markErrorLine', errorLineNumber),
    [callPage, isReady, revision, errorLineNumber],
  );

  function handleMessage(message: EditorMessage): void {
    switch (message.type) {
      case 'ready':
        return setIsReady(true);
      case 'focus':
        return startTyping('code');
      case 'completions':
        return completionStore.setState(message.list);
      case 'pasteRefused':
        return showToast(
          t('editor.pasteRefused', { maxLength: MAX_CODE_LENGTH }),
          'error',
          CODE_TOAST_SOURCE,
        );
      case 'change':
        dismissToastFrom(CODE_TOAST_SOURCE);
        if (message.revision === revision) onChangeCode(message.code);
    }
  }

  return (
    <>
      <WebView
        ref={isReady ? pageRef : null}
        assetModule={editorPageAsset}
        testID="code-editor"
        nestedScrollEnabled={isScrollable}
        style={StyleSheet.absoluteFill}
        onMessage={(json) => handleMessage(JSON.parse(json) as EditorMessage)}
        // Remounting a page that crashes as it loads would never end.
        onProcessGone={isReady ? onProcessGone : onLoadError}
        onLoadError={(error) => {
          logError('Cannot load the editor page', error);
          onLoadError();
        }}
      />
      {!isReady && <Spinner style={StyleSheet.absoluteFill} />}
    </>
  );
}
