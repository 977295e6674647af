import { chromium, type LaunchOptions } from '@playwright/test';

/** The operations that the runner's tests need from either engine. */
export interface BrowserSession {
  loadUrl: (url: string) => Promise<void>;
  /** Evaluates `expression` in the page and returns its JSON value. */
  evaluate: <Value>(expression: string) => Promise<Value>;
  close: () => Promise<void>;
}

export async function startChromiumSession(launchOptions: LaunchOptions): Promise<BrowserSession> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  return {
    loadUrl: async (url) => {
      await page.goto(url);
    },
    evaluate: (expression) => page.evaluate(expression),
    close: () => browser.close(),
  };
}
