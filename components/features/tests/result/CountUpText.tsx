import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useCountUp } from '@/components/ui/countUp';
import { Text, type TextProps } from '@/components/ui/Text';

interface CountProps extends Omit<TextProps, 'children' | 'className'> {
  target: number;
  formatCount: (count: number) => string;
}

/** The UI thread cannot change a text, so it moves one with a line for each count behind a clip. */
function AnimatedCount({ target, formatCount, ...textProps }: CountProps): ReactNode {
  const lineCount = target + 1;
  const lines = Array.from({ length: lineCount }, (_, index) => formatCount(index));
  const count = useCountUp(target);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(-100 * Math.round(count.get())) / lineCount}%` as const }],
  }));
  return (
    <View aria-hidden className="self-stretch overflow-hidden">
      {/* Gives the clip the height of one line. */}
      <Text {...textProps} className="opacity-0">
        {formatCount(0)}
      </Text>
      <Animated.View style={[{ position: 'absolute', top: 0, width: '100%' }, offsetStyle]}>
        <Text {...textProps} className="text-center">
          {lines.join('\n')}
        </Text>
      </Animated.View>
    </View>
  );
}

/** Counts from 0 to `target` while `isCounting`, and otherwise shows `target`. */
export function CountUpText({
  isCounting,
  ...props
}: CountProps & { isCounting: boolean }): ReactNode {
  if (isCounting) return <AnimatedCount {...props} />;
  const { target, formatCount, ...textProps } = props;
  return <Text {...textProps}>{formatCount(target)}</Text>;
}
