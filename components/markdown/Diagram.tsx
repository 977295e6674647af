import { Image } from 'expo-image';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type DimensionValue } from 'react-native';

import { CONTENT_IMAGES } from '@/assets/generated/contentImages';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet, SheetScrollView } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ImageBlock } from '@/src/content/types';
import { useThemeScheme } from '@/src/theme/ThemeContext';

import { InlineMarkdown } from './InlineMarkdown';

/** 1.75 times the 320 units in which diagrams are drawn. */
const ENLARGED_WIDTH = 560;

function DiagramImage({ block, width }: { block: ImageBlock; width: DimensionValue }): ReactNode {
  const scheme = useThemeScheme();
  return (
    <View aria-hidden style={{ width, aspectRatio: block.aspectRatio }}>
      <Image
        source={CONTENT_IMAGES[`${block.imageAsset}-${scheme}`]}
        contentFit="contain"
        style={{ flex: 1 }}
      />
    </View>
  );
}

export function Diagram({ block }: { block: ImageBlock }): ReactNode {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <PressableScale
        aria-label={t('content.diagram.enlarge', { description: block.altText })}
        pressedScale={0.98}
        onPress={() => setIsEnlarged(true)}
      >
        <Card className="items-center gap-3 px-3.5">
          <View className="w-full max-w-[400px]">
            <DiagramImage block={block} width="100%" />
          </View>
          <View className="w-full flex-row items-center gap-2 pl-6 pr-1">
            <InlineMarkdown
              source={block.caption}
              variant="caption"
              className="flex-1 text-center"
            />
            <Icon icon={Maximize2} color="textMuted" size={14} />
          </View>
        </Card>
      </PressableScale>
      {isEnlarged && (
        <Sheet title={t('content.diagram.title')} onDismiss={() => setIsEnlarged(false)}>
          <SheetScrollView>
            <Card className="overflow-hidden px-0 py-0">
              <ScrollView horizontal persistentScrollbar contentContainerClassName="p-4">
                <DiagramImage block={block} width={ENLARGED_WIDTH} />
              </ScrollView>
            </Card>
            <Text variant="bodySmall">{block.altText}</Text>
          </SheetScrollView>
        </Sheet>
      )}
    </>
  );
}
