import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg, type CircleProps } from 'react-native-svg';

import type { ColorToken } from '@/src/theme/colors';
import { useColors } from '@/src/theme/ThemeContext';

import { useCountUp } from './countUp';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ArcProps extends CircleProps {
  arcLength: number;
  circumference: number;
}

function StaticArc({ arcLength, circumference, ...props }: ArcProps): ReactNode {
  return <Circle {...props} strokeDasharray={[arcLength, circumference]} />;
}

function AnimatedArc({ arcLength, circumference, ...props }: ArcProps): ReactNode {
  const visibleLength = useCountUp(arcLength);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength - visibleLength.get(),
  }));
  return (
    <AnimatedCircle
      {...props}
      strokeDasharray={[arcLength, circumference]}
      animatedProps={animatedProps}
    />
  );
}

interface ProgressRingProps {
  /** In the range [0, 1]. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color?: ColorToken;
  /** Fills the ring from 0, synchronised with `useCountUp`. */
  isCounting?: boolean;
  /** Text at the centre that states the value. */
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color = 'primaryGraphic',
  isCounting = false,
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const Arc = isCounting ? AnimatedArc : StaticArc;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          {fraction > 0 && (
            <Arc
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              arcLength={circumference * fraction}
              circumference={circumference}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
