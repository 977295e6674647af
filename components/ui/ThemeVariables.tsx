import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, getRgbChannels, type Colors } from '@/src/theme/colors';
import { useThemeScheme } from '@/src/theme/ThemeContext';

function createVariables(colors: Colors): Record<string, string> {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([token, color]) => [
        `--${token}`,
        getRgbChannels(color).join(' '),
      ]),
    ),
  );
}

const VARIABLES = { light: createVariables(COLORS.light), dark: createVariables(COLORS.dark) };

/** Fills its parent and defines the variables that colour classes read. */
export function ThemeVariables({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1" style={VARIABLES[useThemeScheme()]}>
      {children}
    </View>
  );
}
