import X from 'lucide-react-native/icons/x';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '@/src/theme/metrics';

import { Confetti } from './Confetti';
import { IconButton } from './IconButton';
import { Overlay, OverlaySurface } from './Overlay';
import { OverlayGate } from './OverlayGate';
import { PassThroughView } from './PassThroughView';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

const FRAME_STYLE: ViewStyle = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexShrink: 1 };

interface SheetHeaderProps {
  title: string | undefined;
  dragGesture: PanGesture;
  onClose: () => void;
}

function SheetHeader({ title, dragGesture, onClose }: SheetHeaderProps): ReactNode {
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        collapsable={false}
        className={mergeClasses(
          'flex-row items-center justify-end gap-3 px-5 pb-2 pt-4',
          title === undefined && 'absolute inset-x-0 top-0 z-10',
        )}
      >
        <View className="absolute inset-x-0 top-2 items-center">
          <View className="h-1 w-10 rounded-full bg-text-muted/40" />
        </View>
        {title !== undefined && (
          <Text role="heading" variant="title" className="flex-1">
            {title}
          </Text>
        )}
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
    </GestureDetector>
  );
}

/** Keeps the content above the home indicator or the keyboard. */
function BottomSpacer(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // `height` is a translation, so it is negative while the keyboard is open.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(bottom, -height.get()) }));
  return <Animated.View testID="sheet-bottom-spacer" style={style} />;
}

export interface SheetHandle {
  /** Slides the sheet out, and then calls its `onDismiss`. */
  closeSheet: () => void;
}

interface SheetProps {
  ref?: Ref<SheetHandle>;
  /** Without a title, `children` provide the heading and the header floats over them. */
  title?: string;
  hasConfetti?: boolean;
  /** Unmounts the sheet. An action that navigates or opens another modal calls it directly. */
  onDismiss: () => void;
  /** A `SheetScrollView` or a list. */
  children: ReactNode;
}

function SheetOverlay({
  ref,
  title,
  hasConfetti = false,
  onDismiss,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isClosing, sheetStyle, scrimStyle, dragGesture, handleLayout, closeSheet } =
    useSheetMotion(onDismiss);
  useImperativeHandle(ref, () => ({ closeSheet }));
  return (
    <Overlay scrimStyle={scrimStyle} onRequestClose={closeSheet}>
      <PassThroughView
        className="flex-1 items-center justify-end"
        style={{ paddingTop: insets.top + SCREEN_GUTTER }}
      >
        <Animated.View style={[FRAME_STYLE, sheetStyle]} onLayout={handleLayout}>
          <OverlaySurface
            aria-hidden={isClosing}
            className="rounded-t-hero border-b-0"
            style={{ pointerEvents: isClosing ? 'none' : 'auto' }}
            onAccessibilityEscape={closeSheet}
          >
            <SheetHeader title={title} dragGesture={dragGesture} onClose={closeSheet} />
            {children}
            <BottomSpacer />
          </OverlaySurface>
        </Animated.View>
      </PassThroughView>
      {hasConfetti && <Confetti />}
    </Overlay>
  );
}

/** A bottom sheet that is as tall as its content, up to the top safe area. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <OverlayGate onDismiss={props.onDismiss}>
      <SheetOverlay {...props} />
    </OverlayGate>
  );
}

interface SheetScrollViewProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function SheetScrollView({ ref, children }: SheetScrollViewProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-5 pb-5"
    >
      {children}
    </ScrollView>
  );
}
