import { type ComponentType, type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import runnerPageAsset from '@/assets/generated/python-runner.html';
import type { WebViewPythonRunner } from '@/src/python/webViewPythonRunner';
import { useAppStateChange } from '@/src/services/useAppStateChange';
import type { LocalWebViewProps } from '@/src/webview/bridge';

interface PythonRunnerHostProps {
  runner: WebViewPythonRunner;
  WebView: ComponentType<LocalWebViewProps>;
}

/** Mounts the hidden page that `runner` needs. Render it once, outside the navigators. */
export function PythonRunnerHost({ runner, WebView }: PythonRunnerHostProps): ReactElement | null {
  const page = useSyncExternalStore(runner.subscribe, runner.getPageInstance);
  useAppStateChange((status) => runner.setInBackground(status === 'background'));
  if (!page) return null;

  return (
    <WebView
      key={page.key}
      {...page.props}
      assetModule={runnerPageAsset}
      style={styles.hiddenPage}
      testID="python-runner"
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({
  // The system can suspend a WebView that is off screen or has `display: none`.
  hiddenPage: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, pointerEvents: 'none' },
});
