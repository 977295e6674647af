import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { buildLibraryArchive } from '@/scripts/python/libraryArchive';
import { bundleScript } from '@/scripts/webview/bundleScript';
import { renderPage } from '@/scripts/webview/renderPage';
import type { PayloadName } from '@/webview/runner/payloads';

const RUNNER_PAGE_FILENAME = 'python-runner.html';

const SOURCE_DIRECTORY = path.join(__dirname, '../../webview/runner');

/** Pyodide imports these only under Node. */
const NODE_ONLY_MODULES = ['node:*', 'ws'];

/** 32 KiB of base64. */
const CHUNK_BYTE_COUNT = 24 * 1024;

/** Embeds `bytes` in many small elements, because WebKit takes seconds to parse one large one. */
function renderChunkedPayload(name: PayloadName, bytes: Buffer): string {
  let html = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const base64 = bytes.toString('base64', offset, offset + CHUNK_BYTE_COUNT);
    html += `<script type="text/plain" data-payload="${name}">${base64}</script>`;
  }
  return html;
}

/** Writes RUNNER_PAGE_FILENAME, which embeds the whole interpreter, to `outputDirectory`. */
export async function buildRunnerPage(outputDirectory: string): Promise<void> {
  const [pageScript, workerScript, wasm, libraryArchivePath] = await Promise.all([
    bundleScript(path.join(SOURCE_DIRECTORY, 'page.ts')),
    bundleScript(path.join(SOURCE_DIRECTORY, 'worker.ts'), NODE_ONLY_MODULES),
    readFile(require.resolve('pyodide/pyodide.asm.wasm')),
    buildLibraryArchive(),
  ]);
  const html = renderPage({
    title: 'Python runner',
    script: pageScript,
    bodyHtml: renderChunkedPayload('workerScript', Buffer.from(workerScript)),
    trailingHtml: [
      renderChunkedPayload('gzippedWasm', gzipSync(wasm)),
      renderChunkedPayload('libraryArchive', await readFile(libraryArchivePath)),
    ].join(''),
    extraScriptSources: ["'wasm-unsafe-eval'"],
    extraDirectives: ['worker-src blob:'],
  });
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, RUNNER_PAGE_FILENAME), html);
}
