import { t } from '@/src/i18n/i18n';
import { MAX_STEP_COUNT } from '@/src/python/limits';
import type { RunResult } from '@/src/python/types';

import { narrateStep } from './narrateStep';
import type { Narration } from './narration';

const ENDING_KINDS = {
  ok: 'finish',
  exit: 'finish',
  aborted: 'limit',
  stopped: 'limit',
  timeout: 'limit',
  sleepTimeout: 'limit',
  error: 'error',
  syntaxError: 'error',
} as const;

function narrateStart(lineNumber: number, { status, steps }: RunResult): Narration {
  const sentences: string[] = [t('trace.narration.firstLine', { lineNumber })];
  if (status === 'stopped')
    sentences.push(t('trace.narration.partialTrace', { stepCount: steps?.length ?? 0 }));
  return { kind: 'progress', title: t('trace.narration.start'), detail: sentences.join(' ') };
}

function getEnding({
  status,
  error,
  wasMostlyAsleep,
  steps = [],
}: RunResult): keyof typeof ENDING_KINDS {
  if (status === 'stopped' && steps.length < MAX_STEP_COUNT) return 'aborted';
  if (wasMostlyAsleep) return 'sleepTimeout';
  if (status !== 'error') return status;
  if (!error) return 'exit';
  return steps.length === 0 ? 'syntaxError' : 'error';
}

/** Describes why `result` has no further step. */
function narrateEnding(result: RunResult): Narration {
  const ending = getEnding(result);
  return {
    kind: ENDING_KINDS[ending],
    title: t(`trace.ending.${ending}`, { stepCount: result.steps?.length ?? 0 }),
    detail: ending === 'ok' ? '' : t(`trace.ending.${ending}Detail`),
  };
}

interface TracePosition {
  code: string;
  result: RunResult;
  stepIndex: number;
  printedText: string;
}

/** Describes the step of `result` at `stepIndex`, which printed `printedText`. */
export function listNarrations({
  code,
  result,
  stepIndex,
  printedText,
}: TracePosition): Narration[] {
  const { steps = [] } = result;
  const step = steps[stepIndex];
  const previousStep = steps[stepIndex - 1];
  const endings = stepIndex >= steps.length - 1 ? [narrateEnding(result)] : [];
  if (!step || (endings.length > 0 && (result.status !== 'ok' || !previousStep))) return endings;
  if (!previousStep) return [narrateStart(step.frames[0].lineNumber, result)];
  return [...narrateStep({ code, step, previousStep, printedText }), ...endings];
}
