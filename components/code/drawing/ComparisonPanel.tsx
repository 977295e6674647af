import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { getFrameAfter } from '@/src/python/drawing/frame';
import {
  createPolylineElement,
  createSquarePicture,
  restylePicture,
} from '@/src/python/drawing/panelPictures';
import type { Timeline } from '@/src/python/drawing/timeline';
import type { Point } from '@/src/python/drawing/types';
import { addAlpha, type ColorToken } from '@/src/theme/colors';
import { useColors } from '@/src/theme/ThemeContext';

import { DrawingSheet } from './DrawingSheet';
import { DrawingSvg } from './DrawingSvg';
import { StaticDrawing } from './StaticDrawing';

/** Fractions of the panel's side. */
const MIN_LINE_WIDTH_RATIO = 1 / 100;
const HIGHLIGHT_WIDTH_RATIO = 1 / 16;

const HIGHLIGHT_ALPHA = 0.25;
const CARD_CLASSES = 'rounded-panel border border-border bg-surface p-1.5';

function PanelHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center justify-between px-2 py-1">
      <Text variant="overline" isScaleLimited>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function EmptyComparisonPanel({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  return (
    <View className="flex-1">
      <View className={`grow ${CARD_CLASSES}`}>
        <PanelHeader title={title} />
        <View className="grow justify-center px-3 pb-4">
          <Text variant="caption" isScaleLimited className="text-center">
            {message}
          </Text>
        </View>
      </View>
    </View>
  );
}

interface ComparisonPanelProps {
  title: string;
  description: string;
  timeline: Timeline;
  /** The side, in canvas pixels, of the square that the panel shows. */
  size: number;
  /** Draws every line in this colour on the theme's surface, in place of the program's colours. */
  strokeColor?: ColorToken;
  highlightedPoints?: Point[];
}

/** One half of a `DrawingComparison`. A tap enlarges it. */
export function ComparisonPanel({
  title,
  description,
  timeline,
  size,
  strokeColor,
  highlightedPoints,
}: ComparisonPanelProps): ReactNode {
  const colors = useColors();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const picture = restylePicture(createSquarePicture(timeline, size), {
    minLineWidth: size * MIN_LINE_WIDTH_RATIO,
    palette: strokeColor && { stroke: colors[strokeColor], background: colors.surface },
  });
  const highlightColor = addAlpha(colors.danger, HIGHLIGHT_ALPHA);
  const highlight =
    highlightedPoints &&
    createPolylineElement(highlightedPoints, highlightColor, size * HIGHLIGHT_WIDTH_RATIO);

  return (
    <View className="flex-1">
      <PressableScale
        aria-label={t('drawing.comparison.panelLabel', { title, description })}
        accessibilityHint={t('drawing.comparison.enlargeHint')}
        pressedScale={0.98}
        onPress={() => setIsEnlarged(true)}
      >
        <View className={CARD_CLASSES}>
          <PanelHeader title={title}>
            <Icon icon={Maximize2} color="textMuted" size={14} />
          </PanelHeader>
          <View aria-hidden className="aspect-square overflow-hidden rounded-[14px]">
            <StaticDrawing picture={picture} />
            {highlight && <DrawingSvg bounds={picture.bounds} elements={[highlight]} />}
          </View>
        </View>
      </PressableScale>
      {isEnlarged && (
        <DrawingSheet
          timeline={{ ...timeline, title }}
          frame={getFrameAfter(timeline)}
          description={description}
          onDismiss={() => setIsEnlarged(false)}
        />
      )}
    </View>
  );
}
