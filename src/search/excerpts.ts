import { joinSpans } from '@/src/content/joinSpans';
import { sliceSpans } from '@/src/content/sliceSpans';

import type { TextSegment } from './passages';
import { listTokens } from './terms';

export interface ExcerptSpan extends TextSegment {
  isMatch: boolean;
}

/** Characters kept before the first match, so that it is on the first or second line of a result. */
const MAX_CONTEXT_LENGTH = 50;
const EXCERPT_LENGTH = 110;
const ELLIPSIS: ExcerptSpan = { text: '…', isCode: false, isMatch: false };

export function markMatches(segments: TextSegment[], terms: ReadonlySet<string>): ExcerptSpan[] {
  return segments.flatMap(({ text, isCode }) => {
    const matches = listTokens(text, isCode).filter((token) => terms.has(token.term));
    const boundaries = [0, ...matches.flatMap((token) => [token.startIndex, token.endIndex])];
    return boundaries
      .map((startIndex, index) => ({
        text: text.slice(startIndex, boundaries[index + 1]),
        isCode,
        isMatch: index % 2 === 1,
      }))
      .filter((span) => span.text !== '');
  });
}

/** Returns the index of a sentence or, failing that, a word shortly before `matchIndex`. */
function findExcerptStart(text: string, matchIndex: number): number {
  if (matchIndex <= MAX_CONTEXT_LENGTH) return 0;
  const minIndex = matchIndex - MAX_CONTEXT_LENGTH;
  const skippedText = /^.*?\. |^\S* /.exec(text.slice(minIndex, matchIndex))?.[0] ?? '';
  return minIndex + skippedText.length;
}

/** Returns about EXCERPT_LENGTH characters of `spans`, in whole words, around the first match. */
export function cropToFirstMatch(spans: ExcerptSpan[]): ExcerptSpan[] {
  const text = joinSpans(spans);
  if (text.length <= EXCERPT_LENGTH) return spans;
  const spanIndex = Math.max(
    spans.findIndex((span) => span.isMatch),
    0,
  );
  const startIndex = findExcerptStart(text, joinSpans(spans.slice(0, spanIndex)).length);
  const spaceIndex = text.indexOf(' ', startIndex + EXCERPT_LENGTH);
  const endIndex = spaceIndex === -1 ? text.length : spaceIndex;
  return [
    ...(startIndex === 0 || text.endsWith('. ', startIndex) ? [] : [ELLIPSIS]),
    ...sliceSpans(spans, startIndex, endIndex),
    ...(endIndex === text.length || text.endsWith('.', endIndex) ? [] : [ELLIPSIS]),
  ];
}
