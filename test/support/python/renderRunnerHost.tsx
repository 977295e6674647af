import { act, render } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { PythonRunnerHost } from '@/components/python/PythonRunnerHost';
import type { PageMessage, RunnerPageApi } from '@/src/python/pageProtocol';
import type { RunOptions, RunResult } from '@/src/python/types';
import { createWebViewPythonRunner } from '@/src/python/webViewPythonRunner';
import type { LocalWebViewProps } from '@/src/webview/bridge';

/** Renders the real host and runner over a fake WebView whose messages the test posts. */
export function renderRunnerHost() {
  const runner = createWebViewPythonRunner();
  const pageApi = {
    runPython: jest.fn(),
    stopPython: jest.fn(),
    sendInput: jest.fn(),
  } satisfies RunnerPageApi;
  /** The props of each WebView that has been mounted, oldest first. */
  const mountedPages: LocalWebViewProps[] = [];

  function ScriptedWebView({ ref, ...props }: LocalWebViewProps) {
    const [initialProps] = useState(props);
    useEffect(() => {
      mountedPages.push(initialProps);
    }, [initialProps]);
    useImperativeHandle(ref, () => ({
      injectJavaScript: (script) => new Function('window', script)(pageApi),
    }));
    return <View testID={props.testID} style={props.style} aria-hidden={props['aria-hidden']} />;
  }

  function postFromPage(message: PageMessage): void {
    act(() => mountedPages.at(-1)?.onMessage(JSON.stringify(message)));
  }

  function runCode(code: string, options?: RunOptions): Promise<RunResult> {
    return new Promise((resolve) =>
      act(() => resolve(runner.runCode({ code, stdin: '' }, options))),
    );
  }

  /** Starts run 1 and has it print `a`. */
  function startFirstRun(options?: RunOptions): Promise<RunResult> {
    const result = runCode('first', options);
    postFromPage({ type: 'ready' });
    postFromPage({ type: 'started', runId: 1 });
    postFromPage({
      type: 'output',
      runId: 1,
      events: [{ type: 'output', chunk: { stream: 'stdout', text: 'a' } }],
    });
    return result;
  }

  render(<PythonRunnerHost runner={runner} WebView={ScriptedWebView} />);
  return { runner, pageApi, mountedPages, postFromPage, runCode, startFirstRun };
}
