/** Stands in for the object that react-native-webview defines. */
export const BRIDGE_SCRIPT = `
  window.messages = [];
  window.ReactNativeWebView = { postMessage: (json) => messages.push(JSON.parse(json)) };`;
