import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { CompileOptions } from './compileLibraryWorker';
import { startWorkerThread } from './startWorkerThread';
import { hashInputs } from '../assets/runStepIfStale';

const CACHE_DIRECTORY = path.join(__dirname, '../../node_modules/.cache/snakelet');
const HARNESS_DIRECTORY = path.join(__dirname, '../../webview/runner/harness');
const COMPILER_PATH = path.join(__dirname, 'compile_library.py');

let archiveBuild: Promise<string> | undefined;

async function compileArchiveIfMissing(): Promise<string> {
  const inputHash = hashInputs([HARNESS_DIRECTORY, __dirname]);
  const archivePath = path.join(CACHE_DIRECTORY, `python-library-${inputHash}.zip`);
  if (existsSync(archivePath)) return archivePath;

  const workerData: CompileOptions = {
    compilerPath: COMPILER_PATH,
    harnessDirectory: HARNESS_DIRECTORY,
  };
  const worker = startWorkerThread('compileLibraryWorker.ts', { workerData });
  const [archive] = (await once(worker, 'message')) as [Uint8Array];
  await worker.terminate();

  // The rename is atomic, so a concurrent build never reads a partial archive.
  const temporaryPath = `${archivePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, archive);
  await rename(temporaryPath, archivePath);
  return archivePath;
}

/**
 * Returns the path of the zip archive that holds the standard library and the harness as bytecode.
 * The archive is cached by the hash of its inputs, and the callers in a process share one build.
 */
export function buildLibraryArchive(): Promise<string> {
  archiveBuild ??= compileArchiveIfMissing();
  return archiveBuild;
}
