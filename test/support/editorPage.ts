import type { Page } from '@playwright/test';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { EDITOR_PAGE_FILENAME } from '@/scripts/editor/buildEditorPage';
import type { EditorPageApi } from '@/src/editor/pageProtocol';
import { COLORS } from '@/src/theme/colors';
import { createCallScript } from '@/src/webview/bridge';
import { BRIDGE_SCRIPT } from '@/test/support/bridgeScript';

export const OPTIONS = {
  colors: COLORS.light,
  fontSize: 14,
  lineHeight: 22,
  label: 'Code',
  placeholder: '',
};

export function callPage<Name extends keyof EditorPageApi>(
  page: Page,
  name: Name,
  ...args: Parameters<EditorPageApi[Name]>
) {
  return page.evaluate(createCallScript(name, ...args));
}

export function getReportedCode(page: Page) {
  return page.evaluate('messages.findLast(({ type }) => type === "change")?.code');
}

export async function openEditorPage(page: Page, userAgent: string | undefined) {
  // CodeMirror detects iOS by the vendor as well as the user agent.
  if (userAgent?.includes('iPhone')) {
    await page.addInitScript(() =>
      Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' }),
    );
  }
  await page.addInitScript(BRIDGE_SCRIPT);
  await page.goto(pathToFileURL(path.resolve('assets/generated', EDITOR_PAGE_FILENAME)).href);
  await callPage(page, 'setOptions', OPTIONS);
  await callPage(page, 'loadDocument', '', 0);
  await page.getByRole('textbox').tap();
}
