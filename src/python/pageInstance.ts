import type { RefObject } from 'react';

import {
  createCallScript,
  type LocalWebViewHandle,
  type LocalWebViewProps,
} from '@/src/webview/bridge';

import type { PageMessage, RunnerPageApi } from './pageProtocol';

/** One mount of the runner page. */
export interface PageInstance {
  key: number;
  props: Pick<LocalWebViewProps, 'onMessage' | 'onProcessGone' | 'onLoadError'> & {
    ref: RefObject<LocalWebViewHandle | null>;
  };
  callFunction: <Name extends keyof RunnerPageApi>(
    name: Name,
    ...args: Parameters<RunnerPageApi[Name]>
  ) => void;
}

interface PageListener {
  /** A replaced page can still send events: iOS reports an unmount as a terminated process. */
  isMounted: () => boolean;
  onMessage: (message: PageMessage) => void;
  onProcessGone: () => void;
  onLoadError: (reason: string, cause: Error) => void;
}

export function createPageInstance(key: number, listener: PageListener): PageInstance {
  const ref: PageInstance['props']['ref'] = { current: null };

  function callIfMounted(handleEvent: () => void): void {
    if (listener.isMounted()) handleEvent();
  }

  return {
    key,
    props: {
      ref,
      onMessage: (json) => callIfMounted(() => listener.onMessage(JSON.parse(json) as PageMessage)),
      onProcessGone: () => callIfMounted(listener.onProcessGone),
      onLoadError: (error) => callIfMounted(() => listener.onLoadError(error.message, error)),
    },
    callFunction: (name, ...args) => ref.current?.injectJavaScript(createCallScript(name, ...args)),
  };
}
