import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { bundleScript } from '@/scripts/webview/bundleScript';
import { renderPage } from '@/scripts/webview/renderPage';

export const EDITOR_PAGE_FILENAME = 'code-editor.html';

const FONT_MODULE = '@expo-google-fonts/roboto-mono/400Regular/RobotoMono_400Regular.ttf';

/** Writes EDITOR_PAGE_FILENAME, which embeds CodeMirror and its font, to `outputDirectory`. */
export async function buildEditorPage(outputDirectory: string): Promise<void> {
  const [script, fontBase64] = await Promise.all([
    bundleScript(path.join(__dirname, '../../webview/editor/page.ts')),
    readFile(require.resolve(FONT_MODULE), 'base64'),
  ]);
  const html = renderPage({
    title: 'Code editor',
    script,
    // The body is fixed so that only CodeMirror scrolls, and never the page under it.
    bodyHtml: `<style>
@font-face { font-family: "Roboto Mono"; src: url(data:font/ttf;base64,${fontBase64}); }
html { -webkit-text-size-adjust: 100%; -webkit-tap-highlight-color: transparent; }
body { position: fixed; inset: 0; margin: 0; }
</style>`,
    extraDirectives: ["style-src 'unsafe-inline'", 'font-src data:'],
  });
  await writeFile(path.join(outputDirectory, EDITOR_PAGE_FILENAME), html);
}
