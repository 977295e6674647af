import type { TFunction } from 'i18next';

import { formatCodeSpan } from '@/src/content/formatCodeSpan';
import { getLineEffects, listAssignments } from '@/src/python/trace/lineEffects';
import type { TraceStep } from '@/src/python/trace/types';

import { narrateLine } from './narrateLine';
import { describeAssignments, describeValue, type Narration } from './narration';

interface StepContext {
  code: string;
  step: TraceStep;
  previousStep: TraceStep;
  /** The output between `previousStep` and `step`. */
  printedText: string;
}

/** Returns a title if no line has run between `previousStep` and the `line` step `step`. */
function findTransitionTitle(
  { code, step, previousStep }: StepContext,
  t: TFunction,
): string | undefined {
  const { kind, name, lineNumber } = step.frames[0];
  if (previousStep.exception) {
    // An exception also passes through `finally` and `with`.
    const isHandler = /^\s*except\b/.test(code.split('\n')[lineNumber - 1] ?? '');
    return t(`trace.narration.${isHandler ? 'handling' : 'cleanup'}`, previousStep.exception);
  }
  if (previousStep.event === 'call') return t('trace.narration.inside', { name });
  const isNewFrame = step.frames.length > previousStep.frames.length;
  return kind === 'class' && isNewFrame ? t('trace.narration.insideClass', { name }) : undefined;
}

/** Describes the event of `step`, if it interrupts a line. */
function narrateEvent({ step, previousStep }: StepContext, t: TFunction): Narration | undefined {
  const [frame] = step.frames;
  const { name, lineNumber } = frame;
  const value = step.result ? describeValue(step.result, t) : '';
  switch (step.event) {
    case 'call': {
      const detail = describeAssignments(listAssignments(step, previousStep, frame), t).join(' ');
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
        detail: t('trace.narration.returnValue', { value }),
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
    case 'exit':
    case 'close':
      return {
        kind: 'leave',
        title: t(`trace.narration.${step.event}`, { name, lineNumber }),
        detail: t(`trace.narration.${step.event}Detail`),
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
    case 'line':
    case 'end':
      return undefined;
  }
}

/** Describes what happened between `previousStep` and `step`, in order. */
export function narrateStep(context: StepContext, t: TFunction): Narration[] {
  const { step, previousStep, printedText } = context;
  const effects = getLineEffects(step, previousStep);
  const eventNarration = narrateEvent(context, t);
  if (eventNarration) {
    const lineNarration = narrateLine(effects, printedText, '', t);
    return lineNarration.kind === 'progress' ? [eventNarration] : [lineNarration, eventNarration];
  }
  if (step.event === 'end') {
    const detail = t('trace.narration.noNextLine');
    return previousStep.event === 'exit' ? [] : [narrateLine(effects, printedText, detail, t)];
  }
  const detail = t('trace.narration.nextLine', { lineNumber: step.frames[0].lineNumber });
  const title = findTransitionTitle(context, t);
  return [
    title ? { kind: 'progress', title, detail } : narrateLine(effects, printedText, detail, t),
  ];
}
