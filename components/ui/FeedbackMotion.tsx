import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

/** Each motion is a spring from these offsets to the resting position and scale. */
const MOTIONS = {
  correct: { offsetX: 0, offsetY: 0, scaleOffset: -0.07, stiffness: 380, damping: 16 },
  incorrect: { offsetX: 10, offsetY: 0, scaleOffset: 0, stiffness: 1600, damping: 16 },
  insert: { offsetX: 0, offsetY: 14, scaleOffset: -0.4, stiffness: 520, damping: 26 },
};

/** Ends a spring at 3% of its amplitude. The default would run for another second. */
const ENERGY_THRESHOLD = 0.001;

export type MotionName = keyof typeof MOTIONS;

function SpringView({ name, children }: { name: MotionName; children: ReactNode }): ReactNode {
  const { offsetX, offsetY, scaleOffset, stiffness, damping } = MOTIONS[name];
  const displacement = useSharedValue(1);
  useEffect(() => {
    displacement.set(
      withSpring(0, { stiffness, damping, mass: 1, energyThreshold: ENERGY_THRESHOLD }),
    );
  }, [displacement, stiffness, damping]);
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX * displacement.get() },
      { translateY: offsetY * displacement.get() },
      { scale: 1 + scaleOffset * displacement.get() },
    ],
  }));
  return (
    <Animated.View testID={`motion-${name}`} style={style}>
      {children}
    </Animated.View>
  );
}

interface FeedbackMotionProps {
  name: MotionName | undefined;
  /** Remounted when `name` changes, so they must hold no state. */
  children: ReactNode;
}

/** Plays the motion `name` once. Without a name, or with Reduce Motion on, it adds no view. */
export function FeedbackMotion({ name, children }: FeedbackMotionProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  if (name === undefined || isMotionReduced) return children;
  return (
    <SpringView key={name} name={name}>
      {children}
    </SpringView>
  );
}
