import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClasses } from '@/src/theme/mergeClasses';
import { SCREEN_GUTTER } from '@/src/theme/metrics';

import { Confetti } from './Confetti';
import { Mascot } from './Mascot';
import { Overlay, OverlaySurface } from './Overlay';
import { OverlayGate } from './OverlayGate';
import { PassThroughView } from './PassThroughView';
import { Text } from './Text';

const MAX_MASCOT_SIZE = 140;
/** Share of the window's height, so that the buttons fit on a short phone. */
const MASCOT_HEIGHT_RATIO = 0.17;

const FRAME_STYLE: ViewStyle = { width: '100%', maxWidth: 400, flexShrink: 1 };
const OPEN_DURATION_MS = 160;
/** The panel opens this much larger, as a system alert does. */
const INITIAL_EXTRA_SCALE = 0.06;

interface DialogProps {
  title: string;
  message: string;
  /** Adds the mascot and confetti. */
  isCelebration?: boolean;
  onDismiss: () => void;
  /** The buttons, most important first. One of them must dismiss the dialog. */
  children: ReactNode;
}

function DialogOverlay({
  title,
  message,
  isCelebration = false,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textClassName = mergeClasses(isCelebration && 'text-center');
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const isScrollable = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  const hiddenFraction = useSharedValue(useReducedMotion() ? 0 : 1);
  useEffect(
    () => hiddenFraction.set(withTiming(0, { duration: OPEN_DURATION_MS })),
    [hiddenFraction],
  );
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() }));
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + INITIAL_EXTRA_SCALE * hiddenFraction.get() }],
  }));
  return (
    <Overlay scrimStyle={scrimStyle} onRequestClose={onDismiss}>
      <PassThroughView
        className="flex-1 items-center justify-center px-6"
        style={{
          paddingTop: insets.top + SCREEN_GUTTER,
          paddingBottom: insets.bottom + SCREEN_GUTTER,
        }}
      >
        <Animated.View style={[FRAME_STYLE, scaleStyle]}>
          <OverlaySurface className="rounded-hero" onAccessibilityEscape={onDismiss}>
            <ScrollView
              persistentScrollbar
              alwaysBounceVertical={false}
              contentContainerClassName="gap-2.5 px-6 pb-1.5 pt-6"
              onContentSizeChange={(_, nextHeight) => setContentHeight(nextHeight)}
              onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            >
              {isCelebration && (
                <View className="items-center">
                  <Mascot
                    pose="success"
                    size={Math.min(MAX_MASCOT_SIZE, height * MASCOT_HEIGHT_RATIO)}
                  />
                </View>
              )}
              <Text role="heading" variant="title" className={textClassName}>
                {title}
              </Text>
              <Text className={textClassName}>{message}</Text>
            </ScrollView>
            <View
              className={mergeClasses(
                'gap-2.5 border-t px-6 pb-6 pt-3',
                isScrollable ? 'border-text-muted/30' : 'border-text-muted/0',
              )}
            >
              {children}
            </View>
          </OverlaySurface>
        </Animated.View>
      </PassThroughView>
      {isCelebration && <Confetti />}
    </Overlay>
  );
}

export function Dialog(props: DialogProps): ReactNode {
  return (
    <OverlayGate onDismiss={props.onDismiss}>
      <DialogOverlay {...props} />
    </OverlayGate>
  );
}
