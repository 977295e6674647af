import { t } from '@/src/i18n/i18n';
import type { TraceStep } from '@/src/python/trace/types';
import type { PythonError } from '@/src/python/types';

import type { MarkedLine } from './TraceCode';

const MARKS = {
  next: { tone: 'primary', symbol: '›' },
  enter: { tone: 'accent', symbol: '»' },
  leave: { tone: 'accent', symbol: '«' },
  error: { tone: 'danger', symbol: '!' },
} as const;

const MARK_NAMES: Record<TraceStep['event'], keyof typeof MARKS> = {
  line: 'next',
  call: 'enter',
  resume: 'enter',
  return: 'leave',
  yield: 'leave',
  await: 'leave',
  exit: 'leave',
  close: 'leave',
  exception: 'error',
  end: 'error',
};

/** Marks the line of `step` or, when the program is not running, that of its uncaught `error`. */
export function getMarkedLine(
  step: TraceStep | undefined,
  error: PythonError | undefined,
): MarkedLine | undefined {
  const event = step?.event ?? 'end';
  const lineNumber = event === 'end' ? error?.lineNumber : step?.frames[0].lineNumber;
  if (!lineNumber) return undefined;
  const name = MARK_NAMES[event];
  return { lineNumber, mark: { ...MARKS[name], label: t(`trace.lineMark.${name}`) } };
}
