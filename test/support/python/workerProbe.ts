import { expect } from '@playwright/test';

import type { RunnerPage } from './runnerPage';

/**
 * Returns an initScript that adds a listener to the page's worker, which evaluates `expression` on
 * request. `nativeFetch` is the worker's original `fetch`.
 */
export function createWorkerProbe(expression: string): string {
  const workerScript = `
    const nativeFetch = fetch.bind(self);
    self.addEventListener('message', async (event) => {
      const [port] = event.ports;
      if (!port) return;
      event.stopImmediatePropagation();
      port.postMessage(await (${expression}));
    });`;
  return `
    window.Blob = class extends Blob {
      constructor(parts, options) {
        super([${JSON.stringify(workerScript)}, ...parts], options);
      }
    };
    window.Worker = class extends Worker {
      constructor(url) {
        super(url);
        window.requestProbe = () => {
          const { port1, port2 } = new MessageChannel();
          port1.onmessage = ({ data }) => (window.probeValue = data);
          this.postMessage(null, [port2]);
        };
      }
    };`;
}

/** Returns the value of the probe's expression in a worker that has started Python. */
export async function readWorkerProbe(runnerPage: RunnerPage): Promise<unknown> {
  const { session } = runnerPage;
  await runnerPage.waitForMessage('ready');
  await session.evaluate('requestProbe()');
  await expect.poll(() => session.evaluate('"probeValue" in window')).toBe(true);
  return session.evaluate('probeValue');
}
