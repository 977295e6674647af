import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_IMAGES } from '@/assets/generated/contentImages';
import { BundledImage } from '@/components/ui/BundledImage';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ZOOM_CONTROLS_HEIGHT, ZoomView } from '@/components/ui/zoom/ZoomView';
import type { ImageBlock } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { HEADER_HEIGHTS, MAX_CONTENT_WIDTH } from '@/src/theme/metrics';
import { scaleWithText } from '@/src/theme/scaleWithText';
import { useThemeScheme } from '@/src/theme/ThemeContext';

import { InlineMarkdown } from './InlineMarkdown';

/** Two and a half lines, which show that the description scrolls. With less, it is omitted. */
const MIN_DESCRIPTION_HEIGHT = 55;

/** Returns the height that a full-height sheet has left under a diagram of its full width. */
function useRemainingHeight({ aspectRatio }: ImageBlock): number {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentHeight = height - insets.top - HEADER_HEIGHTS.sheet - insets.bottom;
  return contentHeight - Math.min(width, MAX_CONTENT_WIDTH) / aspectRatio - ZOOM_CONTROLS_HEIGHT;
}

function useImageSource({ imageAsset }: ImageBlock): number | undefined {
  const scheme = useThemeScheme();
  return CONTENT_IMAGES[`${imageAsset}-${scheme}`];
}

function DiagramSheet({
  block,
  onDismiss,
}: {
  block: ImageBlock;
  onDismiss: () => void;
}): ReactNode {
  const { height } = useWindowDimensions();
  const remainingHeight = useRemainingHeight(block);
  const source = useImageSource(block);
  return (
    <Sheet title={t('content.diagram.title')} onDismiss={onDismiss}>
      <View className="shrink" style={{ height }}>
        <ZoomView>
          <View aria-hidden className="flex-1 bg-surface p-1">
            {/* A bitmap that is downscaled to the view would blur when zoomed. */}
            <BundledImage
              source={source}
              allowDownscaling={false}
              contentFit="contain"
              style={{ flex: 1 }}
            />
          </View>
        </ZoomView>
        {remainingHeight >= MIN_DESCRIPTION_HEIGHT && (
          <ScrollView
            persistentScrollbar
            alwaysBounceVertical={false}
            contentContainerClassName="px-5 pb-3"
            style={{ flexGrow: 0, maxHeight: remainingHeight }}
          >
            <Text variant="bodySmall">{block.altText}</Text>
          </ScrollView>
        )}
      </View>
    </Sheet>
  );
}

export function Diagram({ block }: { block: ImageBlock }): ReactNode {
  const source = useImageSource(block);
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <PressableScale
        aria-label={t('content.diagram.enlarge', { description: block.altText })}
        pressedScale={0.98}
        onPress={() => setIsEnlarged(true)}
      >
        <Card className="items-center gap-3 px-3.5">
          <View aria-hidden className="w-full max-w-[400px]">
            <BundledImage
              source={source}
              contentFit="contain"
              style={{ width: '100%', aspectRatio: block.aspectRatio }}
            />
          </View>
          <View className="w-full flex-row items-center gap-2 pl-6 pr-1">
            <InlineMarkdown
              source={block.caption}
              variant="caption"
              className="flex-1 text-center"
            />
            <Icon icon={Maximize2} color="textMuted" size={scaleWithText(14)} />
          </View>
        </Card>
      </PressableScale>
      {isEnlarged && <DiagramSheet block={block} onDismiss={() => setIsEnlarged(false)} />}
    </>
  );
}
