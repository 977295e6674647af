import type { ExpectedDrawing } from '@/src/content/drawingTypes';

import { decodeDrawing } from '../encoding';
import type { DrawingCommand } from '../types';
import { type Alignment, listTransforms, listTranslations } from './alignments';
import { createFillComparer } from './fillComparer';
import { type IndexedFigure, type IndexedShape, indexFigure } from './indexedFigure';
import { countMatches, isExactMatch, type ShapeComparer } from './shapeComparer';
import { createStrokeComparer } from './strokeComparer';
import type { DrawingDifference, ExtraStroke, MatchCount } from './types';

interface Comparison {
  actual: IndexedFigure;
  expected: IndexedFigure;
  strokes: ShapeComparer;
  fills: ShapeComparer;
  fillOptions: { comparesColors: boolean };
}

function isIncomplete({ matchedCount, expectedCount }: MatchCount): boolean {
  return matchedCount < expectedCount;
}

function classifyStrokes({ strokes }: IndexedFigure): 'lines' | 'curves' | 'strokes' {
  if (strokes.every(({ kind }) => kind === 'line')) return 'lines';
  return strokes.every(({ kind }) => kind === 'curve') ? 'curves' : 'strokes';
}

function describeExtraStroke(stroke: IndexedShape, { strokes }: IndexedFigure): ExtraStroke {
  return {
    kind: stroke.kind === 'curve' ? 'curve' : 'line',
    index: strokes.filter(({ kind }) => kind === stroke.kind).indexOf(stroke),
    points: stroke.points,
  };
}

/** Returns the first of `alignments` that matches the most shapes. */
function findBestAlignment(alignments: Alignment[], { strokes, fills }: Comparison): Alignment {
  return alignments
    .map((alignment) => ({
      alignment,
      score:
        countMatches(strokes, alignment).matchedCount + countMatches(fills, alignment).matchedCount,
    }))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).alignment;
}

/** Reports missing parts before extra ones, and those before colours. `alignment` is no match. */
function describeMismatch(alignment: Alignment, comparison: Comparison): DrawingDifference {
  const { actual, expected, strokes, fills, fillOptions } = comparison;
  const extraShape = strokes.findExtraShape(alignment);
  const extraStroke = extraShape && describeExtraStroke(extraShape, actual);

  const strokeCount = countMatches(strokes, alignment);
  if (isIncomplete(strokeCount)) {
    return { kind: classifyStrokes(expected), ...strokeCount, extraStroke };
  }
  const fillCount = countMatches(fills, alignment);
  if (isIncomplete(fillCount)) return { kind: 'fills', ...fillCount };
  if (fills.findExtraShape(alignment)) return { kind: 'extraFill' };
  if (extraStroke) return { kind: 'extraStroke', extraStroke };

  const fillColorCount = countMatches(fills, alignment, fillOptions);
  if (isIncomplete(fillColorCount)) return { kind: 'fillColors', ...fillColorCount };
  return { kind: 'lineColors' };
}

/** Returns how the picture of `commands` differs from the target, or undefined if it does not. */
export function compareDrawing(
  commands: DrawingCommand[],
  { encodedDrawing, aspects = [] }: Omit<ExpectedDrawing, 'altText'>,
): DrawingDifference | undefined {
  const actual = indexFigure(commands, aspects.includes('fills'));
  if (actual.vertices.length === 0) return { kind: 'empty' };
  const expected = indexFigure(decodeDrawing(encodedDrawing), aspects.includes('fills'));
  const strokes = createStrokeComparer(actual, expected);
  const fills = createFillComparer(actual, expected);
  const strokeOptions = { comparesColors: aspects.includes('lineColors') };
  const fillOptions = { comparesColors: aspects.includes('fillColors') };
  const isMatch = (alignment: Alignment): boolean =>
    isExactMatch(fills, alignment, fillOptions) && isExactMatch(strokes, alignment, strokeOptions);

  const translations = listTranslations(actual, expected);
  if (translations.some(isMatch)) return undefined;
  for (const [kind, alignments] of listTransforms(actual, expected)) {
    if (alignments.some(isMatch)) return { kind };
  }
  const comparison = { actual, expected, strokes, fills, fillOptions };
  return describeMismatch(findBestAlignment(translations, comparison), comparison);
}
