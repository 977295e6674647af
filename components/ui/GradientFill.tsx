import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/src/theme/ThemeContext';

/** Fills its parent, which needs `overflow-hidden` to round it. */
export function GradientFill({
  name = 'primary',
}: {
  name?: 'primary' | 'hero' | 'review';
}): ReactNode {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors[`${name}GradientStart`], colors[`${name}GradientEnd`]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
