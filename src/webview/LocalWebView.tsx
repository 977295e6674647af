import { useAssets } from 'expo-asset';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { LocalWebViewProps } from './bridge';

/** The library opens a URL outside this list in the system's browser, without asking the app. */
const ALL_ORIGINS = ['*'];

/** iOS can report a file under `/var` by its real path, under `/private/var`. */
function normalizeFileUrl(url: string): string {
  return url.replace('file:///private/', 'file:///');
}

/** Shows a bundled HTML page, and refuses navigation to any other URL. */
export function LocalWebView({
  assetModule,
  onMessage,
  onProcessGone,
  onLoadError,
  nestedScrollEnabled,
  ref,
  testID,
  ...viewProps
}: LocalWebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  // A release build on Android cannot load an asset module as `source`, but can load its local copy.
  const [assets, assetError] = useAssets(assetModule);
  const pageUri = assets?.[0]?.localUri;

  const reportAssetError = useEffectEvent(onLoadError);
  useEffect(() => {
    if (assetError) reportAssetError(assetError);
  }, [assetError]);

  useImperativeHandle(
    ref,
    () => ({ injectJavaScript: (script) => webViewRef.current?.injectJavaScript(script) }),
    [],
  );

  return (
    <View {...viewProps}>
      {pageUri ? (
        <WebView
          ref={webViewRef}
          testID={testID}
          style={styles.webView}
          source={{ uri: pageUri }}
          allowFileAccess
          allowingReadAccessToURL={pageUri}
          originWhitelist={ALL_ORIGINS}
          onShouldStartLoadWithRequest={({ url }) =>
            normalizeFileUrl(url) === normalizeFileUrl(pageUri)
          }
          onMessage={(event) => onMessage(event.nativeEvent.data)}
          onRenderProcessGone={() => onProcessGone()}
          onContentProcessDidTerminate={() => onProcessGone()}
          onError={(event) => {
            // Suppresses the library's own error view.
            event.preventDefault();
            onLoadError(new Error(`Cannot load ${pageUri}: ${event.nativeEvent.description}`));
          }}
          // An editable page controls its own focus, text size and keyboard accessories.
          keyboardDisplayRequiresUserAction={false}
          hideKeyboardAccessoryView
          textZoom={100}
          setBuiltInZoomControls={false}
          contentMode="mobile"
          automaticallyAdjustContentInsets={false}
          allowsLinkPreview={false}
          // iOS otherwise scrolls the whole page when the keyboard opens. Its elements still scroll.
          scrollEnabled={false}
          bounces={false}
          overScrollMode="never"
          nestedScrollEnabled={nestedScrollEnabled}
          // iOS otherwise restores the status bar style from mount time when the keyboard opens.
          autoManageStatusBarEnabled={false}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The default is white, which flashes in the dark theme while the page loads.
  webView: { backgroundColor: 'transparent' },
});
