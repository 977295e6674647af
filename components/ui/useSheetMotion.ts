import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** An overshoot would leave a gap under the sheet. */
const OPEN_CONFIG = { damping: 28, stiffness: 280, mass: 1, overshootClamping: true };
const CLOSE_CONFIG = { duration: 200, easing: Easing.out(Easing.quad) };

/** A shorter movement stays a tap on the header's button. */
const DRAG_ACTIVATION_DISTANCE = 8;
/** A drag closes the sheet if it would pass this distance DRAG_PROJECTION_SECONDS after its end. */
const DRAG_CLOSE_DISTANCE = 110;
const DRAG_PROJECTION_SECONDS = 0.12;

interface SheetMotion {
  isClosing: boolean;
  sheetStyle: AnimatedStyle<ViewStyle>;
  scrimStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  handleLayout: (event: LayoutChangeEvent) => void;
  closeSheet: () => void;
}

/** Slides a sheet in on mount. After closeSheet or a drag, slides it out and calls `onClosed`. */
export function useSheetMotion(onClosed: () => void): SheetMotion {
  const [isClosing, setIsClosing] = useState(false);
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const hiddenFraction = useSharedValue(useReducedMotion() ? 0 : 1);

  const finishClosing = useEffectEvent(() => {
    onClosed();
    // A sheet that stays mounted reopens, because an invisible modal would block the screen.
    setIsClosing(false);
  });

  useEffect(() => {
    if (!isClosing) {
      hiddenFraction.set(withSpring(0, OPEN_CONFIG));
      return undefined;
    }
    let isMounted = true;
    function handleAnimationEnd(): void {
      if (isMounted) finishClosing();
    }
    hiddenFraction.set(withTiming(1, CLOSE_CONFIG, () => scheduleOnRN(handleAnimationEnd)));
    return () => {
      isMounted = false;
    };
  }, [isClosing, hiddenFraction]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      hiddenFraction.set(Math.max(0, translationY) / sheetHeight.get());
    })
    .onEnd(({ translationY, velocityY }, isReleased) => {
      if (isReleased && translationY + velocityY * DRAG_PROJECTION_SECONDS > DRAG_CLOSE_DISTANCE) {
        // The animation starts on the UI thread, and the effect's withTiming continues it.
        hiddenFraction.set(withTiming(1, CLOSE_CONFIG));
        scheduleOnRN(setIsClosing, true);
      } else {
        hiddenFraction.set(withSpring(0, OPEN_CONFIG));
      }
    });

  const sheetStyle = useAnimatedStyle(() => ({
    // The easing is negative in a frame whose timestamp precedes the start of the animation.
    transform: [{ translateY: Math.max(0, hiddenFraction.get()) * sheetHeight.get() }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() }));

  return {
    isClosing,
    sheetStyle,
    scrimStyle,
    dragGesture,
    handleLayout: ({ nativeEvent }) => sheetHeight.set(nativeEvent.layout.height),
    closeSheet: () => setIsClosing(true),
  };
}
