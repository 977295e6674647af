/** Worker thread that runs `compile_library.py` and posts the bytes of the archive. */
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { loadPyodide } from 'pyodide';

export interface CompileOptions {
  compilerPath: string;
  harnessDirectory: string;
}

async function compileLibrary({ compilerPath, harnessDirectory }: CompileOptions): Promise<void> {
  const pyodide = await loadPyodide();
  pyodide.mountNodeFS('/harness', harnessDirectory);
  pyodide.runPython(await readFile(compilerPath, 'utf8'));
  pyodide.runPython('compile_library("/harness", "/library.zip")');
  parentPort?.postMessage(pyodide.FS.readFile('/library.zip'));
}

void compileLibrary(workerData as CompileOptions);
