import type { ContentBlock, Question } from '@/src/content/types';
import { listTerms } from '@/src/search/terms';

/** Returns the items of a lesson's recap list, as inline Markdown. */
export function listRecapPoints(blocks: ContentBlock[]): string[] {
  return blocks
    .flatMap((block) =>
      block.type === 'text' && block.calloutType === 'recap' ? block.text.split(/^- /m) : [],
    )
    .map((point) => point.trim())
    .filter((point) => point !== '');
}

/** Returns the first of `points` that shares the most search terms with `question`. */
export function findClosestPoint(
  points: string[],
  { stem, code = '', explanation }: Pick<Question, 'stem' | 'code' | 'explanation'>,
): string {
  const questionTerms = new Set([
    ...listTerms(code),
    ...listTerms(`${stem} ${explanation}`, false),
  ]);
  const sharedCounts = points.map(
    (point) => new Set(listTerms(point).filter((term) => questionTerms.has(term))).size,
  );
  return points[sharedCounts.indexOf(Math.max(...sharedCounts))] ?? '';
}
