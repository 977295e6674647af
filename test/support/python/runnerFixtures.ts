import { test as baseTest } from '@playwright/test';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { buildRunnerPage, RUNNER_PAGE_FILENAME } from '@/scripts/runner/buildRunnerPage';
import { BRIDGE_SCRIPT } from '@/test/support/bridgeScript';

import { type BrowserSession, startChromiumSession } from './browserSession';
import { RunnerPage } from './runnerPage';
import { startWebKitSession } from './webKitSession';

export interface EngineOptions {
  engine: 'chromium' | 'webkitgtk';
}

interface PageOptions {
  /** Runs in the page before its own script. */
  initScript?: string;
  transformHtml?: (html: string) => string;
}

interface TestFixtures {
  /** Loads the page in a browser of the test's own, for a test that alters or exhausts it. */
  openRunnerPage: (options?: PageOptions) => Promise<RunnerPage>;
}

interface WorkerFixtures extends EngineOptions {
  pageDirectory: string;
  startSession: () => Promise<BrowserSession>;
  /** One page that consecutive tests share, as consecutive runs in the app do. */
  runnerPage: RunnerPage;
}

async function loadPage(
  session: BrowserSession,
  pageDirectory: string,
  { initScript = '', transformHtml = (html) => html }: PageOptions = {},
): Promise<RunnerPage> {
  const html = transformHtml(
    await readFile(path.join(pageDirectory, RUNNER_PAGE_FILENAME), 'utf8'),
  );
  const hostedPath = path.join(pageDirectory, 'hosted.html');
  // Like a WebView's own script, this one precedes the Content Security Policy.
  await writeFile(
    hostedPath,
    html.replace('<head>', `<head><script>${BRIDGE_SCRIPT}${initScript}</script>`),
  );
  await session.loadUrl(pathToFileURL(hostedPath).href);
  return new RunnerPage(session);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  engine: ['chromium', { scope: 'worker', option: true }],
  pageDirectory: [
    async ({ engine }, provide) => {
      const pageDirectory = await mkdtemp(path.join(tmpdir(), `runner-${engine}-`));
      await buildRunnerPage(pageDirectory);
      await provide(pageDirectory);
      await rm(pageDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  startSession: [
    ({ engine, launchOptions }, provide) =>
      provide(
        engine === 'chromium' ? () => startChromiumSession(launchOptions) : startWebKitSession,
      ),
    { scope: 'worker' },
  ],
  runnerPage: [
    async ({ startSession, pageDirectory }, provide) => {
      const session = await startSession();
      await provide(await loadPage(session, pageDirectory));
      await session.close();
    },
    { scope: 'worker' },
  ],
  openRunnerPage: async ({ startSession, pageDirectory }, provide) => {
    const session = await startSession();
    await provide((options) => loadPage(session, pageDirectory, options));
    await session.close();
  },
});
