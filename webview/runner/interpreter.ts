import { loadPyodide, type PyodideConfig } from 'pyodide';

import type { RunOutcome } from '@/src/python/runRecorder';
import type { EncodedStep } from '@/src/python/trace/types';
import type { CaseResult, OutputChunk, RunRequest } from '@/src/python/types';

import { createCrashReport } from './crashReport';
import { limitWasmMemory } from './memoryLimit';
import { createLimitedWriter, parseLimitedJson } from './outputLimiter';
import type { RunMessage } from './workerProtocol';

const CRASH_DUMP_PATH = '/crash-dump.txt';

/** `harness/entry.py`. */
interface HarnessEntry {
  create_request_handler: (
    crashDumpPath: string,
    reportCaseResult: (caseResultJson: string) => void,
    reportStep: (stepJson: string) => void,
    printError: (text: string) => void,
  ) => (requestJson: string) => string;
}

export interface Interpreter {
  /** Blocks until the run ends. The last message that it posts is `finished`. */
  runRequest: (request: RunRequest) => void;
}

/**
 * Starts Pyodide and the harness, in a browser worker or a Node worker thread. `config` must locate
 * the library archive, which holds the harness.
 */
export async function startInterpreter(
  config: PyodideConfig,
  postMessage: (message: RunMessage) => void,
): Promise<Interpreter> {
  limitWasmMemory();
  const pyodide = await loadPyodide({ ...config, jsglobals: {} });
  // Every property of `pyodide` throws after a fatal error.
  const fileSystem = pyodide.FS;
  let writer = createLimitedWriter(postMessage);

  function createStreamHandler(stream: OutputChunk['stream']): {
    write: (bytes: Uint8Array) => number;
  } {
    return {
      write: (bytes) => {
        writer.writeOutput(stream, bytes);
        return bytes.length;
      },
    };
  }

  /**
   * WebKit terminates a worker only while it runs JavaScript. With an interrupt buffer, Python's
   * evaluation loop calls JavaScript regularly to read it.
   */
  function enableTermination(): void {
    pyodide.setInterruptBuffer(new Int32Array(1));
  }

  enableTermination();
  pyodide.setStdout(createStreamHandler('stdout'));
  pyodide.setStderr(createStreamHandler('stderr'));
  const harness = pyodide.pyimport('_snakelet.entry') as HarnessEntry;
  const handleRequest = harness.create_request_handler(
    CRASH_DUMP_PATH,
    (caseResultJson) => {
      postMessage({ type: 'caseResult', caseResult: parseLimitedJson<CaseResult>(caseResultJson) });
    },
    (stepJson) => postMessage({ type: 'step', step: JSON.parse(stepJson) as EncodedStep }),
    (text) => writer.writeFinalError(text),
  );

  function runRequest(request: RunRequest): void {
    writer = createLimitedWriter(postMessage);
    try {
      const outcome = parseLimitedJson<RunOutcome>(handleRequest(JSON.stringify(request)));
      postMessage({ type: 'finished', outcome, hasCrashed: false });
    } catch (cause) {
      const crashDump = new TextDecoder().decode(fileSystem.readFile(CRASH_DUMP_PATH));
      const { outcome, traceback } = createCrashReport(cause, crashDump);
      writer.writeFinalError(traceback);
      postMessage({ type: 'finished', outcome, hasCrashed: true });
    }
  }

  return { runRequest };
}
