import { formatCodeSpan } from '@/src/content/formatCodeSpan';
import { t } from '@/src/i18n/i18n';
import { getLineEffects, listAssignments } from '@/src/python/trace/lineEffects';
import type { TraceStep } from '@/src/python/trace/types';

import { narrateLine } from './narrateLine';
import { describeAssignments, describeValue, type Narration } from './narration';

const EVENT_KINDS = {
  resume: 'enter',
  return: 'leave',
  yield: 'pause',
  await: 'pause',
  exit: 'leave',
  close: 'leave',
} as const;

interface StepContext {
  code: string;
  step: TraceStep;
  previousStep: TraceStep;
  /** The output between `previousStep` and `step`. */
  printedText: string;
}

/** Returns a title if no line has run between `previousStep` and the `line` step `step`. */
function findTransitionTitle({ code, step, previousStep }: StepContext): string | undefined {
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
function narrateEvent({ step, previousStep }: StepContext): Narration | undefined {
  const [frame] = step.frames;
  const { name, lineNumber } = frame;
  const value = step.result ? describeValue(step.result) : '';
  switch (step.event) {
    case 'call': {
      const detail = describeAssignments(listAssignments(step, previousStep, frame)).join(' ');
      return {
        kind: 'enter',
        title: t('trace.narration.call', { name }),
        detail: detail || t('trace.narration.noArguments'),
      };
    }
    case 'resume':
    case 'return':
    case 'yield':
    case 'await':
    case 'exit':
    case 'close':
      return {
        kind: EVENT_KINDS[step.event],
        title: t(`trace.narration.${step.event}`, { name, lineNumber }),
        detail: t(`trace.narration.${step.event}Detail`, { lineNumber, value }),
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
export function narrateStep(context: StepContext): Narration[] {
  const { step, previousStep, printedText } = context;
  const effects = getLineEffects(step, previousStep);
  const eventNarration = narrateEvent(context);
  if (eventNarration) {
    const lineNarration = narrateLine(effects, printedText, '');
    return lineNarration.kind === 'progress' ? [eventNarration] : [lineNarration, eventNarration];
  }
  if (step.event === 'end') {
    const detail = t('trace.narration.noNextLine');
    return previousStep.event === 'exit' ? [] : [narrateLine(effects, printedText, detail)];
  }
  const detail = t('trace.narration.nextLine', { lineNumber: step.frames[0].lineNumber });
  const title = findTransitionTitle(context);
  return [title ? { kind: 'progress', title, detail } : narrateLine(effects, printedText, detail)];
}
