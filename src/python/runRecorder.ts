import type { DrawingCommand } from './drawing/types';
import { getRunError } from './errors';
import type { Checkpoint } from './recording';
import type { EncodedStep, TraceStep } from './trace/types';
import type { CaseResult, OutputChunk, RunRequest, RunResult, TrialCall } from './types';

/** Progress of a run. It is reported as the run goes, so it survives the end of the interpreter. */
export type RunEvent =
  | { type: 'output'; chunk: OutputChunk }
  | { type: 'truncated' }
  | { type: 'drawing'; commands: DrawingCommand[] }
  /** The program has begun to change its files. */
  | { type: 'fileWrite' }
  /** A case starts, or starts again without its trial calls. */
  | { type: 'caseStart' }
  /** `null` when the top level has left the call. */
  | { type: 'trialCall'; trialCall: TrialCall | null }
  | { type: 'listing'; code: string }
  | { type: 'caseResult'; caseResult: CaseResult }
  | { type: 'step'; step: EncodedStep }
  | { type: 'checkpoint'; checkpoint: Checkpoint };

export type RunOutcome = Pick<RunResult, 'status' | 'error' | 'wasMostlyAsleep' | 'fileChanges'>;

export const TRUNCATION_CHUNK: OutputChunk = { stream: 'stdout', text: '…', kind: 'truncation' };

/** Returns what `event` writes to the terminal. */
export function listEventChunks(event: RunEvent): OutputChunk[] {
  if (event.type === 'truncated') return [TRUNCATION_CHUNK];
  return event.type === 'output' ? [event.chunk] : [];
}

interface RunRecorder {
  recordEvent: (event: RunEvent) => void;
  createResult: (outcome: RunOutcome) => RunResult;
}

/** Collects the events of a run of `request` into its result. */
export function createRunRecorder(request: RunRequest): RunRecorder {
  const output = { stdout: '', stderr: '', isTruncated: false };
  const finishedCases: CaseResult[] = [];
  const steps: TraceStep[] = [];
  let outputLength = 0;
  let drawing: DrawingCommand[] | undefined;
  let hasWrittenFile = false;
  let unfinishedCall: TrialCall | undefined;
  let listing: string | undefined;

  function clearCaseProgress(): void {
    Object.assign(output, { stdout: '', stderr: '', isTruncated: false });
    drawing = undefined;
    unfinishedCall = undefined;
  }

  function decodeStep(step: EncodedStep): TraceStep {
    const objects: TraceStep['objects'] = {};
    for (const [id, object] of Object.entries(step.objects)) {
      const currentObject = object ?? steps.at(-1)?.objects[id];
      if (currentObject) objects[id] = currentObject;
    }
    return { ...step, objects, outputLength, drawingLength: drawing?.length };
  }

  function recordEvent(event: RunEvent): void {
    for (const { text } of listEventChunks(event)) outputLength += text.length;
    switch (event.type) {
      case 'output':
        output[event.chunk.stream] += event.chunk.text;
        break;
      case 'truncated':
        output.isTruncated = true;
        break;
      case 'drawing':
        drawing = (drawing ?? []).concat(event.commands);
        break;
      case 'fileWrite':
        hasWrittenFile = true;
        break;
      case 'caseResult':
        finishedCases.push({ ...event.caseResult, drawing });
        clearCaseProgress();
        break;
      case 'caseStart':
        clearCaseProgress();
        break;
      case 'trialCall':
        unfinishedCall = event.trialCall ?? undefined;
        break;
      case 'listing':
        listing = event.code;
        break;
      case 'step':
        steps.push(decodeStep(event.step));
        break;
      case 'checkpoint':
        break;
    }
  }

  /** An unfinished case fails. The one that was running also gets the cause. */
  function getCaseResult(caseIndex: number, outcome: RunOutcome): CaseResult {
    const error = getRunError(outcome);
    if (error && caseIndex === finishedCases.length) {
      const { stdout } = output;
      return { passed: false, actualOutput: stdout, programOutput: stdout, error, unfinishedCall };
    }
    return finishedCases[caseIndex] ?? { passed: false, actualOutput: '', programOutput: '' };
  }

  function createResult(outcome: RunOutcome): RunResult {
    const { status, error, wasMostlyAsleep } = outcome;
    const result: RunResult = { status, error, wasMostlyAsleep, drawing, ...output };
    if (outcome.fileChanges) result.fileChanges = outcome.fileChanges;
    else if (hasWrittenFile) result.fileChanges = { status: 'discarded' };
    if (request.cases) {
      result.caseResults = request.cases.map((_, caseIndex) => getCaseResult(caseIndex, outcome));
    }
    if (request.maxStepCount !== undefined) result.steps = steps;
    if (listing !== undefined) result.listing = listing;
    return result;
  }

  return { recordEvent, createResult };
}
