import { createPendingRun, type PendingRun } from '@/src/python/pendingRun';
import { getTimeLimitMs } from '@/src/python/recording';
import { createRunLock } from '@/src/python/runLock';
import type { RunEvent, RunOutcome } from '@/src/python/runRecorder';
import type {
  InputRequest,
  OutputChunk,
  PythonRunner,
  RunnerState,
  RunOptions,
  RunRequest,
  RunResult,
} from '@/src/python/types';

interface StubPrompt extends InputRequest {
  text: string;
}

/** Omitted fields are those of a successful run that prints nothing. */
export interface StubRunResult extends Partial<RunResult> {
  /** An interactive run first prints each of these and waits for its answer, whatever its stdin. */
  prompts?: StubPrompt[];
  /** After its output, the run continues until it is stopped or its time limit passes. */
  neverReturns?: boolean;
}

interface FakePythonRunner extends PythonRunner {
  /** The argument of every call of `runCode`, oldest first. */
  requests: RunRequest[];
  /** Sets the result of `code`, which is matched without its surrounding white space. */
  setResult: (code: string, result: StubRunResult) => void;
  /** Applies to the start in progress and to later ones. `hang` stays in the state `preparing`. */
  setStartBehavior: (behavior: StartBehavior) => void;
}

type StartBehavior = 'succeed' | 'fail' | 'hang';

const DEFAULT_RESULTS: [code: string, result: StubRunResult][] = [
  ['print(sum(range(5)))', { stdout: '10\n' }],
  ['while True: pass', { neverReturns: true }],
  [
    'print(1 / 0)',
    {
      status: 'error',
      stderr: [
        'Traceback (most recent call last):',
        '  File "main.py", line 1, in <module>',
        '    print(1 / 0)',
        '          ~~^~~',
        'ZeroDivisionError: division by zero\n',
      ].join('\n'),
      error: { type: 'ZeroDivisionError', message: 'division by zero', lineNumber: 1 },
    },
  ],
];

function listEvents({
  stdout = '',
  stderr,
  isTruncated,
  caseResults = [],
  steps = [],
  drawing,
  listing,
}: StubRunResult): RunEvent[] {
  const events: RunEvent[] = caseResults.map((caseResult) => ({ type: 'caseResult', caseResult }));
  let printedLength = 0;
  function printUpTo(outputLength: number): void {
    const text = stdout.slice(printedLength, outputLength);
    printedLength = outputLength;
    if (text) events.push({ type: 'output', chunk: { stream: 'stdout', text } });
  }
  for (const step of steps) {
    printUpTo(step.outputLength);
    events.push({ type: 'step', step });
  }
  printUpTo(stdout.length);
  if (drawing) events.push({ type: 'drawing', commands: drawing });
  if (listing) events.push({ type: 'listing', code: listing });
  if (isTruncated) events.push({ type: 'truncated' });
  if (stderr) events.push({ type: 'output', chunk: { stream: 'stderr', text: stderr } });
  return events;
}

/** Returns stub results. Code without one succeeds, prints nothing and fails every case. */
export function createFakePythonRunner(): FakePythonRunner {
  const resultsByCode = new Map(DEFAULT_RESULTS);
  const requests: RunRequest[] = [];
  const listeners = new Set<() => void>();
  let state: RunnerState = 'idle';
  let startBehavior: StartBehavior = 'succeed';
  let activeRun: PendingRun | null = null;
  let unansweredPrompts: StubPrompt[] = [];
  let runTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: RunnerState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function finishRun(outcome: RunOutcome): void {
    clearTimeout(runTimer);
    activeRun?.resolve(outcome);
    activeRun = null;
    if (state === 'running') setState('ready');
  }

  function getStubResult(run: PendingRun): StubRunResult {
    return resultsByCode.get(run.getRequest().code.trim()) ?? {};
  }

  function printText(text: string, kind?: OutputChunk['kind']): void {
    activeRun?.recordEvents([{ type: 'output', chunk: { stream: 'stdout', text, kind } }]);
  }

  function continueRun(run: PendingRun): void {
    const [prompt] = unansweredPrompts;
    if (prompt) {
      printText(prompt.text);
      runTimer = setTimeout(() => run.requestInput(prompt), 0);
      return;
    }
    const result = getStubResult(run);
    const timeLimitMs = getTimeLimitMs(run.getRequest());
    runTimer = result.neverReturns
      ? setTimeout(() => finishRun({ ...result, status: 'timeout' }), timeLimitMs)
      : setTimeout(() => finishRun({ status: 'ok', ...result }), 0);
    run.recordEvents(listEvents(result));
  }

  function startRun(run: PendingRun): void {
    const { prompts = [], fileChanges } = getStubResult(run);
    if (fileChanges) run.recordEvents([{ type: 'fileWrite' }]);
    unansweredPrompts = run.getRequest().isInteractive ? [...prompts] : [];
    setState('running');
    continueRun(run);
  }

  function sendInput(text: string | null): void {
    if (!activeRun?.isAwaitingInput()) return;
    activeRun.recordAnswer(text);
    if (text === null) unansweredPrompts = [];
    else printText(unansweredPrompts.shift()?.isMasked ? '\n' : `${text}\n`, 'answer');
    continueRun(activeRun);
  }

  function startInterpreter(): void {
    setState('preparing');
    if (startBehavior === 'fail') {
      activeRun?.reject(new Error('Cannot start Python: startBehavior is "fail"'));
      activeRun = null;
      setState('failed');
    } else if (startBehavior === 'succeed') {
      setState('ready');
      if (activeRun) startRun(activeRun);
    }
  }

  function prepareInterpreter(): void {
    if (state === 'idle' || state === 'failed') startInterpreter();
  }

  function stopRun(): void {
    finishRun({ status: 'stopped' });
  }

  function runCode(request: RunRequest, options: RunOptions = {}): Promise<RunResult> {
    requests.push(request);
    const run = createPendingRun(request, options, stopRun);
    if (options.signal?.aborted) {
      run.resolve({ status: 'stopped' });
      return run.result;
    }
    stopRun();
    activeRun = run;
    if (state === 'ready') startRun(run);
    else prepareInterpreter();
    return run.result;
  }

  return {
    requests,
    prepareInterpreter,
    ...createRunLock(runCode),
    sendInput,
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setResult: (code, result) => {
      resultsByCode.set(code.trim(), result);
    },
    setStartBehavior: (behavior) => {
      startBehavior = behavior;
      if (state === 'preparing') startInterpreter();
    },
  };
}
