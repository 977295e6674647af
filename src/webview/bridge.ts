import type { Ref } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';

export interface LocalWebViewHandle {
  /** Has no effect before the page has loaded, so wait for the page's first message. */
  injectJavaScript: (script: string) => void;
}

export interface LocalWebViewProps extends AccessibilityProps {
  /** The default import of a self-contained `.html` asset. */
  assetModule: number;
  /** Receives each string that the page passes to `ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** The system ended the page's process. Remount the component with a new `key`. */
  onProcessGone: () => void;
  onLoadError: (error: Error) => void;
  /** Android only: the page takes every drag, so an enclosing scroll view receives none. */
  nestedScrollEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  ref?: Ref<LocalWebViewHandle>;
}

/** Returns a script that calls `window[functionName]`. The arguments travel as JSON, never as code. */
export function createCallScript(functionName: string, ...args: unknown[]): string {
  // An object literal would treat a `__proto__` key as syntax, and JSON.parse does not.
  const argsLiteral = JSON.stringify(JSON.stringify(args));
  // WKWebView reports an error for a completion value that it cannot serialise.
  return `window.${functionName}(...JSON.parse(${argsLiteral})); true;`;
}
