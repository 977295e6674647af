import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import type { BrowserSession } from './browserSession';
import { startLoopbackServer } from './loopbackServer';

async function findFreePort(): Promise<number> {
  const server = await startLoopbackServer();
  await server.close();
  return server.port;
}

/** Opens WebKitGTK's MiniBrowser through its WebDriver server. It needs a display. */
export async function startWebKitSession(): Promise<BrowserSession> {
  const port = await findFreePort();
  const driver = spawn('WebKitWebDriver', ['--host=127.0.0.1', `--port=${port}`], {
    stdio: 'ignore',
  });
  await once(driver, 'spawn');
  process.once('exit', () => driver.kill());

  async function sendCommand<Value>(method: string, path: string, body?: object): Promise<Value> {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${method} ${path} failed: ${JSON.stringify(value)}`);
    return value;
  }

  await expect(() => sendCommand('GET', '/status')).toPass();
  const { sessionId } = await sendCommand<{ sessionId: string }>('POST', '/session', {
    capabilities: { alwaysMatch: { timeouts: { script: 120_000 } } },
  });
  const sessionPath = `/session/${sessionId}`;
  let queue: Promise<unknown> = Promise.resolve();

  return {
    loadUrl: (url) => sendCommand('POST', `${sessionPath}/url`, { url }),
    // Two overlapping requests could reach the driver in either order.
    evaluate: <Value>(expression: string) => {
      const body = { script: `return ${expression}`, args: [] };
      const value = queue.then(() =>
        sendCommand<Value>('POST', `${sessionPath}/execute/sync`, body),
      );
      queue = Promise.allSettled([value]);
      return value;
    },
    close: async () => {
      await sendCommand('DELETE', sessionPath);
      driver.kill();
    },
  };
}
