import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ExpectedDrawing } from '@/src/content/drawingTypes';
import { getLongestSide } from '@/src/python/drawing/bounds';
import { decodeDrawing } from '@/src/python/drawing/encoding';
import { hasDefaultColors, restylePicture } from '@/src/python/drawing/panelPictures';
import { createThumbnail } from '@/src/python/drawing/thumbnail';
import { createTimeline } from '@/src/python/drawing/timeline';
import { COLORS } from '@/src/theme/colors';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

import { StaticDrawing } from './StaticDrawing';

/** A fraction of the tile's side. */
const MIN_LINE_WIDTH_RATIO = 1 / 50;

/** Replaces the default pen colour. The default background is white in both themes. */
const LINE_COLOR = COLORS.light.streakGraphic;

/** Replaces the `IconTile` of a list row, and likewise renders nothing with large system text. */
export function TargetThumbnail({
  expectedDrawing,
}: {
  expectedDrawing: ExpectedDrawing;
}): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;

  const commands = decodeDrawing(expectedDrawing.encodedDrawing);
  const thumbnail = createThumbnail(commands);
  const picture = restylePicture(thumbnail, {
    minLineWidth: getLongestSide(thumbnail.bounds) * MIN_LINE_WIDTH_RATIO,
    palette: hasDefaultColors(createTimeline(commands))
      ? { stroke: LINE_COLOR, background: thumbnail.background }
      : undefined,
  });
  return (
    <View className="h-11 w-11 overflow-hidden rounded-tile border border-border">
      <View className="flex-1 p-0.5" style={{ backgroundColor: picture.background }}>
        <StaticDrawing picture={picture} />
      </View>
    </View>
  );
}
