import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { mergeClasses } from '@/src/theme/mergeClasses';
import { TIMING_CONFIG } from '@/src/theme/metrics';

interface ProgressBarProps {
  value: number;
  maxValue: number;
  /** The accessible name. */
  label: string;
  /** Draws the bar in white. */
  isOnGradient?: boolean;
  className?: string;
}

export function ProgressBar({
  value,
  maxValue,
  label,
  isOnGradient = false,
  className,
}: ProgressBarProps): ReactNode {
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${(100 * value) / maxValue}%` as const, TIMING_CONFIG),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      className={mergeClasses(
        'h-2 overflow-hidden rounded-full',
        isOnGradient ? 'bg-on-hero/25' : 'bg-border',
        className,
      )}
    >
      <Animated.View style={[{ height: '100%' }, fillStyle]}>
        <View
          className={mergeClasses(
            'flex-1 rounded-full',
            isOnGradient ? 'bg-on-hero' : 'bg-primary-graphic',
          )}
        />
      </Animated.View>
    </View>
  );
}
