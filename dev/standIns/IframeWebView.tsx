import type { LocalWebViewProps } from '@/src/webview/bridge';
import { Asset } from 'expo-asset';
import {
  type CSSProperties,
  type ReactElement,
  useEffectEvent,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import { View } from 'react-native';

const IFRAME_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};

/**
 * A native WebView exempts injected scripts from the page's Content Security Policy, and an iframe
 * does not. So `script` runs in the parent document, with `window` bound to the iframe's window.
 */
function runScriptInIframe(iframeId: string, script: string): void {
  const element = document.createElement('script');
  const iframeWindow = `document.getElementById(${JSON.stringify(iframeId)}).contentWindow`;
  element.textContent = `((window) => {\n${script}\n})(${iframeWindow});`;
  document.head.append(element);
  element.remove();
}

/** Stands in for LocalWebView in a browser. An iframe reports no load error and no ended process. */
export function IframeWebView(props: LocalWebViewProps): ReactElement {
  const { assetModule, onMessage, ref, style, testID } = props;
  const iframeId = useId();
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const deliverMessage = useEffectEvent(onMessage);

  // A same-origin page inherits the window of the iframe's initial empty document, so the bridge
  // exists before the page's script runs.
  useLayoutEffect(() => {
    const iframeWindow = iframeRef.current?.contentWindow;
    if (!iframeWindow) return;
    const postMessage = (message: string): void => queueMicrotask(() => deliverMessage(message));
    Object.assign(iframeWindow, { ReactNativeWebView: { postMessage } });
  }, []);

  useImperativeHandle(
    ref,
    () => ({ injectJavaScript: (script) => runScriptInIframe(iframeId, script) }),
    [iframeId],
  );

  return (
    <View style={style} aria-hidden={props['aria-hidden']}>
      <iframe
        ref={iframeRef}
        id={iframeId}
        data-testid={testID}
        title={testID}
        tabIndex={props['aria-hidden'] ? -1 : undefined}
        src={Asset.fromModule(assetModule).uri}
        style={IFRAME_STYLE}
      />
    </View>
  );
}
