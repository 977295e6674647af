import { useRef, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
} from 'react-native';

import { createTapFilter, type Tap } from './doubleTap';

/**
 * All controls share one filter, because the second tap hits whichever control replaced the first.
 * A modal reports coordinates from its own origin, so it must fill the window, as `Overlay` does.
 */
const acceptTap = createTapFilter();

export interface PressableProps extends Omit<NativePressableProps, 'onPress'> {
  /** For keys and steppers: consecutive taps on repeatable controls all count. */
  isRepeatable?: boolean;
  onPress: () => void;
}

/** The base of every control. It does not call `onPress` for the second tap of a double tap. */
export function Pressable({
  isRepeatable = false,
  onPressIn,
  onPress,
  ...props
}: PressableProps): ReactNode {
  const tapRef = useRef<Tap>(null);

  function handlePressIn(event: GestureResponderEvent): void {
    const { timestamp, pageX, pageY } = event.nativeEvent;
    tapRef.current = { timestamp, pageX, pageY, isRepeatable };
    onPressIn?.(event);
  }

  function handlePress(event: GestureResponderEvent): void {
    const tap = tapRef.current;
    tapRef.current = null;
    // An activation by a screen reader or a keyboard has no coordinates, and always counts.
    const isTouch = tap !== null && 'pageX' in event.nativeEvent;
    if (!isTouch || acceptTap(tap)) onPress();
  }

  return <NativePressable onPressIn={handlePressIn} onPress={handlePress} {...props} />;
}
