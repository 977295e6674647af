import { describeDrawingDifference } from '@/components/code/drawing/describeDrawingDifference';
import type { DrawingDifference, ExtraStroke } from '@/src/python/drawing/comparison/types';

function createStroke(kind: ExtraStroke['kind'], index: number): ExtraStroke {
  return { kind, index, points: [[0, 0]] };
}

it.each<[string, DrawingDifference]>([
  [
    '1 of the 5 lines matches the target. Your second line is the first to differ.',
    { kind: 'lines', matchedCount: 1, expectedCount: 5, extraStroke: createStroke('line', 1) },
  ],
  [
    '10 of the 36 lines match the target. Your first 10 lines are right, and the next one differs.',
    { kind: 'lines', matchedCount: 10, expectedCount: 36, extraStroke: createStroke('line', 10) },
  ],
  [
    'None of the 3 curves matches the target. Your first curve isn’t in the target.',
    { kind: 'curves', matchedCount: 0, expectedCount: 3, extraStroke: createStroke('curve', 0) },
  ],
  [
    '3 of the 4 lines and curves match the target. The rest is missing or unfinished.',
    { kind: 'strokes', matchedCount: 3, expectedCount: 4 },
  ],
  [
    'You’ve drawn all of the target, and something extra. Your tenth line is the first to differ.',
    { kind: 'extraStroke', extraStroke: createStroke('line', 9) },
  ],
  [
    'The shape is right, but only 2 of the 6 filled shapes have the right colour.',
    { kind: 'fillColors', matchedCount: 2, expectedCount: 6 },
  ],
  [
    'The shape is right, but its colour isn’t.',
    { kind: 'fillColors', matchedCount: 0, expectedCount: 1 },
  ],
])('returns %j', (expected, difference) => {
  expect(describeDrawingDifference(difference)).toBe(expected);
});
