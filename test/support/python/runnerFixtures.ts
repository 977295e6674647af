import { test as baseTest } from '@playwright/test';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { BRIDGE_SCRIPT } from '@/test/support/bridgeScript';

import { type BrowserSession, startChromiumSession } from './browserSession';
import { RunnerPage } from './runnerPage';
import { startWebKitSession } from './webKitSession';
import { WORKER_PROBE_SCRIPT } from './workerProbe';

/** Written by `npm run build:assets`. */
export const RUNNER_PAGE_PATH = path.join(
  __dirname,
  '../../../assets/generated/python-runner.html',
);

const TOUCH_SCREEN_SCRIPT = `Object.defineProperty(navigator, 'maxTouchPoints', { value: 5 });`;

export interface EngineOptions {
  engine: 'chromium' | 'webkitgtk';
}

type HtmlTransform = (html: string) => string;

interface TestFixtures {
  /** Loads a page of the test's own, for a test that alters it or leaves it busy. */
  openRunnerPage: (transformHtml?: HtmlTransform) => Promise<RunnerPage>;
}

interface WorkerFixtures extends EngineOptions {
  startSession: () => Promise<BrowserSession>;
  /** One page that consecutive tests share, as consecutive runs in the app do. */
  runnerPage: RunnerPage;
}

async function loadPage(
  session: BrowserSession,
  transformHtml: HtmlTransform = (html) => html,
): Promise<RunnerPage> {
  const html = transformHtml(await readFile(RUNNER_PAGE_PATH, 'utf8'));
  const directory = await mkdtemp(path.join(tmpdir(), 'runner-page-'));
  const hostedPath = path.join(directory, 'hosted.html');
  // Like a WebView's own script, this one precedes the Content Security Policy.
  const script = BRIDGE_SCRIPT + TOUCH_SCREEN_SCRIPT + WORKER_PROBE_SCRIPT;
  await writeFile(hostedPath, html.replace('<head>', `<head><script>${script}</script>`));
  await session.loadUrl(pathToFileURL(hostedPath).href);
  await rm(directory, { recursive: true });
  return new RunnerPage(session);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  engine: ['chromium', { scope: 'worker', option: true }],
  startSession: [
    ({ engine, launchOptions }, provide) =>
      provide(
        engine === 'chromium' ? () => startChromiumSession(launchOptions) : startWebKitSession,
      ),
    { scope: 'worker' },
  ],
  runnerPage: [
    async ({ startSession }, provide) => {
      const session = await startSession();
      await provide(await loadPage(session));
      await session.close();
    },
    { scope: 'worker' },
  ],
  openRunnerPage: async ({ startSession }, provide) => {
    const session = await startSession();
    await provide((transformHtml) => loadPage(session, transformHtml));
    await session.close();
  },
});
