import type { TFunction } from 'i18next';

import { formatCodeSpan } from '@/src/content/formatCodeSpan';
import { getLineEffects, listAssignments } from '@/src/python/trace/lineEffects';
import type { TraceStep } from '@/src/python/trace/types';

import { describeOutput, narrateLine } from './narrateLine';
import { describeAssignments, describeValue, type Narration } from './narration';

/** Returns a title if no line has run between `previousStep` and the `line` step `step`. */
function findTransitionTitle(
  step: TraceStep,
  previousStep: TraceStep,
  t: TFunction,
): string | undefined {
  const { kind, name } = step.frames[0];
  if (previousStep.exception) return t('trace.narration.handling', previousStep.exception);
  if (previousStep.event === 'call') return t('trace.narration.inside', { name });
  const isNewFrame = step.frames.length > previousStep.frames.length;
  return kind === 'class' && isNewFrame ? t('trace.narration.insideClass', { name }) : undefined;
}

/** Describes what happened between `previousStep` and `step`. */
export function narrateStep(
  step: TraceStep,
  previousStep: TraceStep,
  printedText: string,
  t: TFunction,
): Narration {
  const { id, name, lineNumber } = step.frames[0];
  const effects = getLineEffects(step, previousStep);
  const value = step.result ? describeValue(step.result, t) : '';
  switch (step.event) {
    case 'call': {
      const detail = describeAssignments(listAssignments(step, previousStep, id), t).join(' ');
      return {
        kind: 'enter',
        title: t('trace.narration.call', { name }),
        detail: detail || t('trace.narration.noArguments'),
      };
    }
    case 'resume':
      return {
        kind: 'enter',
        title: t('trace.narration.resume', { name }),
        detail: t('trace.narration.resumeDetail', { lineNumber }),
      };
    case 'return':
      return {
        kind: 'leave',
        title: t('trace.narration.return', { name }),
        detail: [
          ...describeOutput(printedText, t),
          t('trace.narration.returnValue', { value }),
        ].join(' '),
      };
    case 'yield':
      return {
        kind: 'pause',
        title: t('trace.narration.yield', { name }),
        detail: t('trace.narration.yieldValue', { value }),
      };
    case 'await':
      return {
        kind: 'pause',
        title: t('trace.narration.await', { name }),
        detail: t('trace.narration.awaitDetail'),
      };
    case 'exception': {
      const { type = '', message = '' } = step.exception ?? {};
      const key = previousStep.exception?.type === type ? 'propagation' : 'exception';
      return {
        kind: 'error',
        title: t(`trace.narration.${key}`, { lineNumber, type }),
        detail: formatCodeSpan(message) || t('trace.narration.noMessage'),
      };
    }
    case 'end':
      return narrateLine(effects, printedText, t('trace.narration.noNextLine'), t);
    case 'line': {
      const detail = t('trace.narration.nextLine', { lineNumber });
      const title = findTransitionTitle(step, previousStep, t);
      return title
        ? { kind: 'progress', title, detail }
        : narrateLine(effects, printedText, detail, t);
    }
  }
}
