import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { t } from '@/src/i18n/i18n';
import { getFrameAfter } from '@/src/python/drawing/frame';
import type { Timeline } from '@/src/python/drawing/timeline';
import { SCREEN_GUTTER } from '@/src/theme/metrics';

import { CodeActionBar } from '../CodeActionBar';
import { CodePanel } from '../CodePanel';
import { describeDrawing } from './describeDrawing';
import { DrawingSheet } from './DrawingSheet';
import { LayeredDrawing } from './LayeredDrawing';

/** Shares of the window's height. */
const MAX_HEIGHT_RATIOS = { regular: 0.4, compact: 0.22 };

interface DrawingPanelProps {
  timeline: Timeline;
  /** Shows the drawing after this many commands, instead of all. */
  commandCount?: number;
  size?: keyof typeof MAX_HEIGHT_RATIOS;
  /** Shows only the picture, which fills its parent. */
  isEmbedded?: boolean;
  /** `TextButton`s before Enlarge. */
  actions?: ReactNode;
  /** Replaces the still drawing in the panel, but not in the sheet or the text alternative. */
  children?: ReactNode;
}

export function DrawingPanel({
  timeline,
  commandCount,
  size = 'regular',
  isEmbedded = false,
  actions,
  children,
}: DrawingPanelProps): ReactNode {
  const window = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const frame = useMemo(() => getFrameAfter(timeline, commandCount), [timeline, commandCount]);
  const description = useMemo(() => describeDrawing(timeline, frame), [timeline, frame]);
  const height = Math.min(
    window.width - 2 * SCREEN_GUTTER,
    window.height * MAX_HEIGHT_RATIOS[size],
  );
  const truncation = frame.commandCount === timeline.commands.length && timeline.truncation;
  const picture = (
    <View
      accessible
      role="img"
      aria-label={description}
      style={isEmbedded ? { flex: 1 } : { height: Math.round(height) }}
    >
      {children ?? <LayeredDrawing timeline={timeline} frame={frame} />}
    </View>
  );

  if (isEmbedded) return picture;
  return (
    <CodePanel>
      {picture}
      {truncation && (
        <View className="border-t border-border bg-warning-soft px-3.5 py-2.5">
          <Text variant="caption" color="warning">
            {t(`drawing.truncated.${truncation.limitName}`, { limit: truncation.limit })}
          </Text>
        </View>
      )}
      <CodeActionBar>
        {actions}
        <TextButton
          icon={Maximize2}
          color="textMuted"
          label={t('drawing.enlarge')}
          className="ml-auto"
          onPress={() => setIsEnlarged(true)}
        />
      </CodeActionBar>
      {isEnlarged && (
        <DrawingSheet
          timeline={timeline}
          frame={frame}
          description={description}
          onDismiss={() => setIsEnlarged(false)}
        />
      )}
    </CodePanel>
  );
}
