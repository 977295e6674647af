import type { ExerciseCase } from '@/src/content/types';

import type { TraceStep } from './trace/types';

export type RunStatus = 'ok' | 'error' | 'timeout' | 'stopped';

export interface RunRequest {
  code: string;
  stdin: string;
  /** When present, the run grades `code` against each case and the result has `caseResults`. */
  cases?: ExerciseCase[];
  /** When present, the result has `steps`. A program with more steps ends with status `stopped`. */
  maxStepCount?: number;
}

export interface OutputChunk {
  stream: 'stdout' | 'stderr';
  text: string;
}

/** The uncaught exception that ended a program. */
export interface PythonError {
  /** Name of the exception's class. */
  type: string;
  /** Names of its base classes, in method resolution order. Absent after a crash or timeout. */
  baseTypes?: string[];
  /** The traceback's text after `type: `, including a "Did you mean" suggestion. */
  message: string;
  /** 1-based line of the innermost frame in `main.py`. */
  lineNumber: number | null;
}

export interface CaseResult {
  passed: boolean;
  /** The output that is compared with the case's expectedOutput. */
  actualOutput: string;
  /** `repr` of the last expression of the case's testCode. */
  actualValue?: string;
  error?: PythonError;
  traceback?: string;
}

export interface RunResult {
  status: RunStatus;
  stdout: string;
  stderr: string;
  /** True when output past the limit was dropped. */
  isTruncated: boolean;
  error?: PythonError;
  /** One entry for each case of the request, including those that a timeout or crash cut short. */
  caseResults?: CaseResult[];
  /** The steps of a traced run, up to its end, timeout or crash. Empty after a syntax error. */
  steps?: TraceStep[];
}

export type RunnerState = 'idle' | 'preparing' | 'ready' | 'running' | 'failed';

export interface RunOptions {
  /** Receives output in the order in which it was printed. */
  onOutput?: (chunks: OutputChunk[]) => void;
  /** Aborting ends the run with status `stopped`. */
  signal?: AbortSignal;
}

export interface PythonRunner {
  getState: () => RunnerState;
  /** Calls `listener` after each state change, and returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  /** Starts the interpreter when the state is `idle` or `failed`. */
  prepareInterpreter: () => void;
  /** Stops any run in progress, then runs `request`. Rejects when the interpreter cannot start. */
  runCode: (request: RunRequest, options?: RunOptions) => Promise<RunResult>;
}
