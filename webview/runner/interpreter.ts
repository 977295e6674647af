import { loadPyodide, type PyodideConfig } from 'pyodide';

import type { DrawingCommand } from '@/src/python/drawing/types';
import type { ProgramFile } from '@/src/python/files';
import { getRecording, type ResumableRequest } from '@/src/python/recording';
import type { RunOutcome } from '@/src/python/runRecorder';
import type { EncodedStep } from '@/src/python/trace/types';
import type { CaseRun, TrialCall } from '@/src/python/types';

import { createCrashReport } from './crashReport';
import { createExecution, type Execution } from './execution/execution';
import { InputRequiredError } from './execution/inputReader';
import { gradeCases, gradeDrawing, type HarnessCaseResult } from './gradeCases';
import { loadHarness, parseLimitedJson } from './harnessHost';
import { collectFileChanges, loadFiles, watchFileWrites, WORKING_DIRECTORY } from './programFiles';
import { snapshotFileSystem } from './pyodide/fileSystemSnapshot';
import {
  createModuleFactory,
  disableProxyFinalizers,
  dumpPythonStack,
  getMemoryByteCount,
  snapshotMemory,
} from './pyodide/internals';
import { limitWasmMemory } from './pyodide/memoryLimit';
import { connectDevices, connectFileTimes, connectTicks } from './pyodide/systemCalls';
import type { ExecutionEnd, WorkerMessage } from './workerProtocol';

/** With a fixed hash seed, a set keeps its order when another interpreter replays the run. */
const ENVIRONMENT = { HOME: WORKING_DIRECTORY, PYTHONHASHSEED: '1' };

export interface Interpreter {
  /** Blocks until the program ends or needs an answer. The last message that it posts is `ended`. */
  runRequest: (request: ResumableRequest) => void;
}

/**
 * Starts Pyodide and the harness, in a browser worker or a Node worker thread. `config` must locate
 * the library archive, which holds the harness.
 */
export async function startInterpreter(
  config: PyodideConfig,
  postMessage: (message: WorkerMessage) => void,
): Promise<Interpreter> {
  let execution: Execution | undefined;
  let requestJson: string;
  let end: ExecutionEnd;
  let caseResult: HarnessCaseResult | undefined;
  /** What the case in progress has drawn. Absent unless it has an expectedDrawing. */
  let caseDrawing: DrawingCommand[] | undefined;
  let needsRestore = false;
  /** The initial files of an execution that reports its changes to them. */
  let trackedFiles: ProgramFile[] | undefined;
  let shouldReportFileWrite = false;
  const getExecution = (): Execution | undefined => execution;

  limitWasmMemory();
  disableProxyFinalizers();
  const pyodide = await loadPyodide({
    ...config,
    env: ENVIRONMENT,
    jsglobals: {},
    createPyodideModule: createModuleFactory(getExecution),
  });
  connectDevices(pyodide, getExecution);
  connectTicks(pyodide, getExecution);
  connectFileTimes(getExecution);
  watchFileWrites(pyodide, () => {
    if (shouldReportFileWrite) execution?.reporter.reportEvent({ type: 'fileWrite' });
    shouldReportFileWrite = false;
  });
  const runHarness = loadHarness(pyodide, {
    get_request: () => requestJson,
    report_outcome: (json) => {
      const fileChanges = trackedFiles && collectFileChanges(pyodide, trackedFiles);
      end = { outcome: { ...parseLimitedJson<RunOutcome>(json), fileChanges } };
    },
    report_case_result: (json) => {
      caseResult = parseLimitedJson<HarnessCaseResult>(json);
    },
    report_trial_call: (json) => {
      const trialCall = JSON.parse(json) as TrialCall | null;
      execution?.reporter.reportEvent({ type: 'trialCall', trialCall });
    },
    report_listing: (code) => execution?.reporter.reportEvent({ type: 'listing', code }),
    report_step: (json) =>
      execution?.reporter.reportEvent({ type: 'step', step: JSON.parse(json) as EncodedStep }),
    report_drawing: (json) => reportDrawing(JSON.parse(json) as DrawingCommand),
    report_flat_drawing: (...values) =>
      reportDrawing(values.map((value) => value ?? null) as DrawingCommand),
    report_failure: (exceptionName) => reportCrash(exceptionName, ''),
    print_error: (text) => execution?.reporter.writeFinalError(text),
    flush_output: () => execution?.reporter.flushEvents(),
    set_input_mode: (mode) => execution?.setInputMode(mode),
    sleep: (seconds) => execution?.sleep(seconds * 1000),
  });
  const restoreMemory = snapshotMemory(pyodide);
  const restoreFileSystem = snapshotFileSystem(pyodide);

  function restoreInterpreter(): void {
    if (!needsRestore) return;
    restoreFileSystem();
    restoreMemory();
    needsRestore = false;
  }

  function reportDrawing(command: DrawingCommand): void {
    caseDrawing?.push(command);
    execution?.reporter.writeDrawing(command);
  }

  function reportCrash(cause: unknown, crashDump: string): void {
    const { outcome, traceback } = createCrashReport(cause, crashDump);
    execution?.reporter.writeFinalError(traceback);
    end = { outcome };
  }

  /** Sets `end`, and leaves the interpreter to be restored. */
  function executeProgram(request: ResumableRequest, caseRun: Partial<CaseRun> = {}): void {
    const { code, maxStepCount, maxIterationCount, files } = request;
    const { exerciseCase, ...caseOptions } = caseRun;
    const limits = { maxStepCount, maxIterationCount };
    requestJson = JSON.stringify({ code, ...limits, case: exerciseCase, ...caseOptions });
    const stdin = exerciseCase ? (exerciseCase.stdin ?? '') : request.stdin;
    execution = createExecution({ ...request, stdin }, postMessage);
    caseResult = undefined;
    caseDrawing = exerciseCase?.expectedDrawing && [];
    needsRestore = true;
    loadFiles(pyodide, files ?? []);
    trackedFiles = maxStepCount === undefined ? files : undefined;
    shouldReportFileWrite = trackedFiles !== undefined;
    try {
      runHarness();
    } catch (cause) {
      if (cause instanceof InputRequiredError) {
        end = { inputRequest: cause.inputRequest };
      } else {
        // The dump needs a descriptor and a directory, which the program may have removed.
        restoreFileSystem();
        reportCrash(cause, dumpPythonStack(pyodide));
      }
    }
    execution.reporter.flushEvents();
    execution = undefined;
    shouldReportFileWrite = false;
  }

  function gradeRequest({ code, cases = [], maxIterationCount }: ResumableRequest): void {
    function runCase(caseRun: CaseRun): HarnessCaseResult | undefined {
      postMessage({ type: 'events', events: [{ type: 'caseStart' }] });
      restoreInterpreter();
      executeProgram({ code, stdin: '', maxIterationCount }, caseRun);
      return caseResult && gradeDrawing(caseRun.exerciseCase, caseResult, caseDrawing ?? []);
    }
    end = { outcome: { status: 'ok' } };
    gradeCases(cases, runCase, (result) =>
      postMessage({ type: 'events', events: [{ type: 'caseResult', caseResult: result }] }),
    );
  }

  function runRequest(request: ResumableRequest): void {
    if (getRecording(request).answers.length === 0) postMessage({ type: 'started' });
    if (request.cases) gradeRequest(request);
    else executeProgram(request, request.tracedCase);
    postMessage({ type: 'ended', end, memoryByteCount: getMemoryByteCount(pyodide) });
    restoreInterpreter();
  }

  return { runRequest };
}
