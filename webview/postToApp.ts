declare global {
  interface Window {
    /** Defined by the host before the page's script runs. */
    ReactNativeWebView: { postMessage: (message: string) => void };
  }
}

/** Sends `message` as JSON to the `onMessage` of the page's LocalWebView. */
export function postToApp<Message>(message: Message): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}
