import { t } from '@/src/i18n/i18n';
import { isSamePoint } from '@/src/python/drawing/elements';
import { type Frame, listVisibleMarks } from '@/src/python/drawing/frame';
import type { Timeline } from '@/src/python/drawing/timeline';
import { truncateText } from '@/src/python/limits';

const MAX_QUOTED_LENGTH = 200;

/** Returns the text alternative of `frame`. */
export function describeDrawing(timeline: Timeline, frame: Frame): string {
  const marks = listVisibleMarks(timeline.marks, frame.commandCount);
  const lines = marks.filter((mark) => mark.kind === 'line');
  const dotCount = lines.filter(({ start, end }) => isSamePoint(start, end)).length;
  const counts = [
    ['line', lines.length - dotCount],
    ['dot', dotCount],
    ['shape', marks.filter(({ kind }) => kind === 'polygon').length],
    ['turtle', frame.turtles.filter(({ parts }) => parts.length > 0).length],
  ] as const;
  const contents = counts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`drawing.contents.${name}`, { count }))
    .join(', ');
  const summary = t('drawing.summary', { contents: contents || t('drawing.contents.none') });
  const text = marks.flatMap((mark) => (mark.kind === 'text' ? mark.label.text : [])).join(', ');
  return text
    ? `${summary} ${t('drawing.textPrefix')} ${truncateText(text, MAX_QUOTED_LENGTH)}`
    : summary;
}
