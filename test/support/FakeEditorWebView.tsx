import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { TextInput } from 'react-native';

import type { EditorMessage, EditorOptions, EditorPageApi } from '@/src/editor/pageProtocol';
import type { LocalWebViewProps } from '@/src/webview/bridge';

/**
 * Implements the editor page's protocol with a plain text field whose cursor is always at the end.
 * The marked error line is the field's accessibilityHint.
 */
export function FakeEditorWebView({ ref, onMessage }: LocalWebViewProps) {
  const [{ code, revision }, setDocument] = useState({ code: '', revision: 0 });
  const [options, setOptions] = useState<EditorOptions>();
  const [errorLineNumber, setErrorLineNumber] = useState<number | null>(null);

  function postMessage(message: EditorMessage) {
    onMessage(JSON.stringify(message));
  }

  function changeCode(nextCode: string) {
    setDocument({ code: nextCode, revision });
    postMessage({ type: 'change', code: nextCode, revision });
  }

  const pageApi: EditorPageApi = {
    setOptions,
    loadDocument: (code, revision) => setDocument({ code, revision }),
    replaceText: changeCode,
    markErrorLine: setErrorLineNumber,
    insertText: (text) => changeCode(code + text),
    acceptCompletion: () => undefined,
    runCommand: () => undefined,
    blurEditor: () => undefined,
  };
  const [pageWindow] = useState({});
  useEffect(() => void Object.assign(pageWindow, pageApi));
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => new Function('window', script)(pageWindow),
  }));

  const reportReady = useEffectEvent(() => postMessage({ type: 'ready' }));
  useEffect(() => reportReady(), []);

  return (
    <TextInput
      multiline
      aria-label={options?.label}
      accessibilityHint={errorLineNumber === null ? undefined : `errorLine=${errorLineNumber}`}
      style={{ fontSize: options?.fontSize, color: options?.colors.codeText }}
      value={code}
      onFocus={() => postMessage({ type: 'focus' })}
      onChangeText={changeCode}
    />
  );
}
