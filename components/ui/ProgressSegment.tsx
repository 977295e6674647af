import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { playSnapHaptic } from '@/src/services/haptics';
import { TIMING_CONFIG } from '@/src/theme/metrics';

function Fill(): ReactNode {
  return <View className="flex-1 rounded-full bg-primary-graphic" />;
}

function AnimatedFill(): ReactNode {
  const percentage = useSharedValue(0);
  useEffect(() => {
    percentage.set(withTiming(100, TIMING_CONFIG));
    // A timer separates this haptic from the answer's, also when Reduce Motion skips the fill.
    const timeoutId = setTimeout(playSnapHaptic, TIMING_CONFIG.duration);
    return () => clearTimeout(timeoutId);
  }, [percentage]);
  const style = useAnimatedStyle(() => ({ width: `${percentage.get()}%` as const }));
  return (
    <Animated.View style={[{ height: '100%' }, style]}>
      <Fill />
    </Animated.View>
  );
}

/** One step in a row of steps. It animates only when it is filled after its mount. */
export function ProgressSegment({ isFilled }: { isFilled: boolean }): ReactNode {
  const [wasFilledOnMount] = useState(isFilled);
  return (
    <View className="h-2 flex-1 overflow-hidden rounded-full bg-border">
      {isFilled && (wasFilledOnMount ? <Fill /> : <AnimatedFill />)}
    </View>
  );
}
