import { t } from '@/src/i18n/i18n';
import type { RunResult } from '@/src/python/types';

import { narrateStep } from './narrateStep';
import type { Narration } from './narration';

function narrateStart(lineNumber: number, { status, steps }: RunResult): Narration {
  const sentences: string[] = [t('trace.narration.firstLine', { lineNumber })];
  if (status === 'stopped')
    sentences.push(t('trace.narration.partialTrace', { stepCount: steps?.length ?? 0 }));
  return { kind: 'progress', title: t('trace.narration.start'), detail: sentences.join(' ') };
}

/** Describes why `result` has no further step. */
function narrateEnding({ status, error, steps = [] }: RunResult): Narration {
  switch (status) {
    case 'ok':
      return { kind: 'finish', title: t('trace.ending.ok'), detail: '' };
    case 'stopped':
      return {
        kind: 'limit',
        title: t('trace.ending.stepLimit', { stepCount: steps.length }),
        detail: t('trace.ending.stepLimitDetail'),
      };
    case 'timeout':
      return {
        kind: 'limit',
        title: t('run.status.timeout'),
        detail: t('trace.ending.timeoutDetail'),
      };
    case 'error': {
      if (!error) {
        return {
          kind: 'finish',
          title: t('trace.ending.exit'),
          detail: t('trace.ending.exitDetail'),
        };
      }
      const key = steps.length === 0 ? 'syntaxError' : 'error';
      return {
        kind: 'error',
        title: t(`trace.ending.${key}`),
        detail: t(`trace.ending.${key}Detail`),
      };
    }
  }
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
