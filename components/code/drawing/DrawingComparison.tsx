import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ExpectedDrawing } from '@/src/content/drawingTypes';
import { t } from '@/src/i18n/i18n';
import { getLongestSide } from '@/src/python/drawing/bounds';
import type { DrawingDifference } from '@/src/python/drawing/comparison/types';
import { decodeDrawing } from '@/src/python/drawing/encoding';
import { getFrameAfter } from '@/src/python/drawing/frame';
import { createFinalTimeline, hasDefaultColors } from '@/src/python/drawing/panelPictures';
import type { DrawingCommand } from '@/src/python/drawing/types';

import { ComparisonPanel, EmptyComparisonPanel } from './ComparisonPanel';
import { describeDrawing } from './describeDrawing';

interface DrawingComparisonProps {
  expectedDrawing: ExpectedDrawing;
  /** What the learner's program drew. Absent before the first run, and empty if it drew nothing. */
  drawing?: DrawingCommand[];
  /** The result of checking `drawing`. The first stroke that differs is highlighted. */
  difference?: DrawingDifference;
}

/** Shows the target beside the learner's picture, each centred, at one scale. */
export function DrawingComparison({
  expectedDrawing,
  drawing,
  difference,
}: DrawingComparisonProps): ReactNode {
  const expected = createFinalTimeline(decodeDrawing(expectedDrawing.encodedDrawing));
  const actual = createFinalTimeline(drawing ?? []);
  const size = Math.max(getLongestSide(expected.bounds), getLongestSide(actual.bounds));
  // Beside a coloured target, a theme colour would look like the program's own choice.
  const isThemed = hasDefaultColors(expected);
  const extraStroke =
    difference && 'extraStroke' in difference ? difference.extraStroke : undefined;

  return (
    <View className="w-full max-w-[480px] flex-row gap-2 self-center">
      <ComparisonPanel
        title={t('drawing.comparison.target')}
        description={expectedDrawing.altText}
        timeline={expected}
        size={size}
        strokeColor={isThemed ? 'textMuted' : undefined}
      />
      {drawing ? (
        <ComparisonPanel
          title={t('drawing.comparison.yours')}
          description={describeDrawing(actual, getFrameAfter(actual))}
          timeline={actual}
          size={size}
          strokeColor={isThemed && hasDefaultColors(actual) ? 'streakGraphic' : undefined}
          highlightedPoints={extraStroke?.points}
        />
      ) : (
        <EmptyComparisonPanel
          title={t('drawing.comparison.yours')}
          message={t('drawing.comparison.placeholder')}
        />
      )}
    </View>
  );
}
