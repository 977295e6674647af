import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/src/theme/colors';
import { useColors } from '@/src/theme/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactNode {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph
        color={colorValue}
        fill={isFilled ? colorValue : 'none'}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
