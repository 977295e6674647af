import type { ExerciseCase } from '@/src/content/exerciseTypes';

import type { DrawingDifference } from './drawing/comparison/types';
import type { DrawingCommand } from './drawing/types';
import type { FileChanges, ProgramFile } from './files';
import type { TextStyle } from './terminal/textStyle';
import type { TraceStep } from './trace/types';

export type RunStatus = 'ok' | 'error' | 'timeout' | 'stopped';

/** Everything besides `stdin` that an interactive run read from outside. It is plain JSON. */
export interface RunRecording {
  /** Determines every random byte. */
  seed?: string;
  /** Segments in the encoding of `webview/runner/execution/clock.ts`. */
  clockReadings: number[][];
  /** The arguments of `sendInput`. */
  answers: (string | null)[];
}

export interface CaseRun {
  exerciseCase: ExerciseCase;
  /** Comments out the top-level statements that the case's testCode does not need. */
  shouldSkipTrialCalls?: boolean;
  /** For a construct case: the testCode of each case that runs the program, or '' if it has none. */
  testCodes?: string[];
}

export interface RunRequest {
  code: string;
  stdin: string;
  /** The working directory at the start. Unless the run is traced, the result has `fileChanges`. */
  files?: ProgramFile[];
  /** When present, the run grades `code` against each case and the result has `caseResults`. */
  cases?: ExerciseCase[];
  /** A case with more jumps and calls fails as at the time limit, but the status stays `ok`. */
  maxIterationCount?: number;
  /** With maxStepCount, traces this case. `checkComment` precedes its testCode in `listing`. */
  tracedCase?: CaseRun & { checkComment: string };
  /** When present, the result has `steps`. A program with more steps ends with status `stopped`. */
  maxStepCount?: number;
  /** When `stdin` is used up, the run requests input instead of raising EOFError. */
  isInteractive?: boolean;
  /** Replaces TIME_LIMIT_MS. */
  timeLimitMs?: number;
  /** Repeats the random numbers, clock and answers of an earlier run of this `code` and `stdin`. */
  recording?: RunRecording;
}

export interface OutputChunk {
  stream: 'stdout' | 'stderr';
  /** Can hold control characters and escape sequences, which a Terminal interprets. */
  text: string;
  /** `answer` is the echo of a line of input, and `truncation` stands for dropped output. */
  kind?: 'answer' | 'truncation';
  /** Present in the chunks of a rendered screen. */
  style?: TextStyle;
}

export interface InputRequest {
  /** True for `getpass`: the answer must not be shown as it is typed. */
  isMasked?: boolean;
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

/** A top-level call with which the learner tries out a function or class. */
export interface TrialCall {
  lineNumber: number;
  /** The first line of the call, or of a statement that only supports one. */
  code: string;
}

export interface MissingName {
  name: string;
  /** The program's global names. */
  definedNames: string[];
}

export interface CaseResult {
  passed: boolean;
  /** What was printed while testCode ran or, without testCode, programOutput. */
  actualOutput: string;
  /** What the top level printed. After a timeout or crash, both have all of the case's output. */
  programOutput: string;
  /** `repr` of the last expression of the case's testCode. */
  actualValue?: string;
  error?: PythonError;
  traceback?: string;
  /** A name that testCode reads and the program does not define. */
  missingName?: MissingName;
  /** A key of startingValues that neither the top level nor `main` assigns. Nothing ran. */
  missingVariable?: string;
  /** A key of startingValues that the program assigns again before it reads it. */
  overwrittenVariable?: { name: string; lineNumber: number };
  /** True if the case failed without an error, and left a line of its stdin. */
  hasUnreadInput?: boolean;
  /** Class names. Present if no value of actualType can equal expectedValue. */
  typeMismatch?: { actualType: string; expectedType: string };
  /** The case failed with these calls. All but programOutput is from a second run without them. */
  skippedCalls?: TrialCall[];
  /** The call that was running at a timeout or crash. */
  unfinishedCall?: TrialCall;
  /** Present if the request has maxIterationCount. */
  iterationCount?: number;
  /** Present if the case used a turtle. */
  drawing?: DrawingCommand[];
  /** Present if the case ended without an error, and did not draw its expectedDrawing. */
  drawingDifference?: DrawingDifference;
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
  /** The source that the steps of a tracedCase refer to: the program as it ran, then testCode. */
  listing?: string;
  /** What turtles drew, up to the end, timeout or crash. Absent if the program used none. */
  drawing?: DrawingCommand[];
  /** Absent when the run was interrupted before it wrote to any file. */
  fileChanges?: FileChanges;
  /** True after a timeout that spent over half of the time limit in `sleep`. */
  wasMostlyAsleep?: boolean;
  /** The lines that `sendInput` gave an interactive run, masked ones included. */
  answers?: string[];
  /** Present after an interactive run. Pass it in a request to repeat that run. */
  recording?: RunRecording;
}

export type RunnerState = 'idle' | 'preparing' | 'ready' | 'running' | 'failed';

export interface RunOptions {
  /** Receives output in the order in which it was printed. A graded run has it in `caseResults`. */
  onOutput?: (chunks: OutputChunk[]) => void;
  /** Receives each drawing command once, in order. */
  onDrawing?: (commands: DrawingCommand[]) => void;
  /** The run waits for `sendInput`, with no time limit. All earlier output has been passed on. */
  onInputRequest?: (inputRequest: InputRequest) => void;
  /** Aborting ends the run with status `stopped`. */
  signal?: AbortSignal;
}

export type RunCode = (request: RunRequest, options?: RunOptions) => Promise<RunResult>;

export interface PythonRunner {
  getState: () => RunnerState;
  /** Calls `listener` after each state change, and returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  /** Starts the interpreter when the state is `idle` or `failed`. */
  prepareInterpreter: () => void;
  /** Stops any run in progress, then runs `request`. Rejects when the interpreter cannot start. */
  runCode: RunCode;
  /**
   * For short runs, which end sooner than the restart that stopping them would cause. Until `task`
   * settles, every other run waits. `task` must use the `runCode` that it receives.
   */
  runExclusively: <Result>(task: (runCode: RunCode) => Promise<Result>) => Promise<Result>;
  /** Answers the pending input request, if any, with one line. `null` ends the run's input. */
  sendInput: (text: string | null) => void;
}
