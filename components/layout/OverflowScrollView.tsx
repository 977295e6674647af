import { LinearGradient } from 'expo-linear-gradient';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { PassThroughView } from '@/components/ui/PassThroughView';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { addAlpha } from '@/src/theme/colors';
import { SCREEN_GUTTER } from '@/src/theme/metrics';
import { useShadow } from '@/src/theme/shadows';
import { useColors } from '@/src/theme/ThemeContext';

import { COLUMN_STYLE } from './Column';
import { ScreenScrollView, useScrollContentStyle } from './ScreenScrollView';

/** Overflow up to this height is the content's bottom padding and that of its last child. */
const MAX_BLANK_OVERFLOW = SCREEN_GUTTER + 12;

/** A page is this share of the viewport, so that what the button covered stays in view. */
const PAGE_RATIO = 0.85;

function MoreBelowButton({ onPress }: { onPress: () => void }): ReactNode {
  const { background } = useColors();
  const shadow = useShadow('floating');
  return (
    <PassThroughView className="absolute inset-x-0 bottom-0">
      <LinearGradient
        colors={[addAlpha(background, 0), addAlpha(background, 0.85)]}
        style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
      />
      <PassThroughView className="items-end" style={COLUMN_STYLE}>
        <PressableScale className="p-2" onPress={onPress}>
          <View
            className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-text pl-3.5 pr-3"
            style={shadow}
          >
            <Text variant="labelSmall" color="background" isScaleLimited>
              {t('common.moreBelow')}
            </Text>
            <Icon icon={ArrowDown} color="background" size={16} />
          </View>
        </PressableScale>
      </PassThroughView>
    </PassThroughView>
  );
}

interface OverflowScrollViewProps {
  ref?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The scroll view above a `ScreenFooter`. While content is below it, a button scrolls there. */
export function OverflowScrollView({ ref, children }: OverflowScrollViewProps): ReactNode {
  const contentStyle = useScrollContentStyle();
  const animated = !useReducedMotion();
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  const metricsRef = useRef({ contentHeight: 0, viewportHeight: Infinity, scrollOffset: 0 });
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { contentHeight, viewportHeight, scrollOffset } = metricsRef.current;
    setHasContentBelow(contentHeight - viewportHeight - scrollOffset > MAX_BLANK_OVERFLOW);
  }

  function scrollOnePage(): void {
    const { viewportHeight, scrollOffset } = metricsRef.current;
    scrollViewRef.current?.scrollTo({ y: scrollOffset + viewportHeight * PAGE_RATIO, animated });
  }

  return (
    <View className="flex-1">
      <ScreenScrollView
        ref={scrollViewRef}
        contentContainerStyle={{ ...contentStyle, paddingBottom: SCREEN_GUTTER }}
        scrollEventThrottle={16}
        onContentSizeChange={(_, contentHeight) => updateMetrics({ contentHeight })}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onScroll={({ nativeEvent }) => updateMetrics({ scrollOffset: nativeEvent.contentOffset.y })}
      >
        {children}
      </ScreenScrollView>
      {hasContentBelow && <MoreBelowButton onPress={scrollOnePage} />}
    </View>
  );
}
