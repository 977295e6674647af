import { TIME_LIMIT_MS } from '@/src/python/limits';
import { createPendingRun, type PendingRun } from '@/src/python/pendingRun';
import type { RunEvent, RunOutcome } from '@/src/python/runRecorder';
import type {
  PythonRunner,
  RunnerState,
  RunOptions,
  RunRequest,
  RunResult,
} from '@/src/python/types';

/** Omitted fields are those of a successful run that prints nothing. */
export interface CannedResult extends Partial<RunResult> {
  /** After its output, the run continues until it is stopped or TIME_LIMIT_MS passes. */
  neverReturns?: boolean;
}

interface FakePythonRunner extends PythonRunner {
  /** The argument of every call of `runCode`, oldest first. */
  requests: RunRequest[];
  /** Sets the result of `code`, which is matched without its surrounding white space. */
  setResult: (code: string, result: CannedResult) => void;
  /** Applies to the start in progress and to later ones. `hang` stays in the state `preparing`. */
  setStartBehavior: (behavior: StartBehavior) => void;
}

type StartBehavior = 'succeed' | 'fail' | 'hang';

const DEFAULT_RESULTS: [code: string, result: CannedResult][] = [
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
}: CannedResult): RunEvent[] {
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
  if (stderr) events.push({ type: 'output', chunk: { stream: 'stderr', text: stderr } });
  if (isTruncated) events.push({ type: 'truncated' });
  return events;
}

/** Returns canned results. Code without one succeeds, prints nothing and fails every case. */
export function createFakePythonRunner(): FakePythonRunner {
  const resultsByCode = new Map(DEFAULT_RESULTS);
  const requests: RunRequest[] = [];
  const listeners = new Set<() => void>();
  let state: RunnerState = 'idle';
  let startBehavior: StartBehavior = 'succeed';
  let activeRun: PendingRun | null = null;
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

  function startRun(run: PendingRun): void {
    const result = resultsByCode.get(run.request.code.trim()) ?? {};
    setState('running');
    runTimer = result.neverReturns
      ? setTimeout(() => finishRun({ status: 'timeout' }), TIME_LIMIT_MS)
      : setTimeout(() => finishRun({ status: result.status ?? 'ok', error: result.error }), 0);
    run.recordEvents(listEvents(result));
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
    stopRun();
    const run = createPendingRun(request, options, stopRun);
    activeRun = run;
    if (options.signal?.aborted) stopRun();
    else if (state === 'ready') startRun(run);
    else prepareInterpreter();
    return run.result;
  }

  return {
    requests,
    prepareInterpreter,
    runCode,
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
