import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { playTapHaptic } from '@/src/services/haptics';
import { SPRING_CONFIG } from '@/src/theme/metrics';

import { Pressable, type PressableProps } from './Pressable';

export interface PressableScaleProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  pressedScale?: number;
  playHaptic?: () => void;
}

/** A button that shrinks while pressed. `className` positions it; `children` draw it. */
export function PressableScale({
  children,
  onPress,
  pressedScale = 0.96,
  playHaptic = playTapHaptic,
  ...props
}: PressableScaleProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      onPress={() => {
        playHaptic();
        onPress();
      }}
      {...props}
    >
      {/* On a phone, an animated view drops `className` when it has an animated style. */}
      <Animated.View style={scaleStyle}>{children}</Animated.View>
    </Pressable>
  );
}
