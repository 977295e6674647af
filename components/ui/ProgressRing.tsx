import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import type { ColorToken } from '@/src/theme/colors';
import { useColors } from '@/src/theme/ThemeContext';

interface ProgressRingProps {
  /** In the range [0, 1]. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color?: ColorToken;
  /** Text at the centre that states the value. */
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color = 'primaryGraphic',
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
