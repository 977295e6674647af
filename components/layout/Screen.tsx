import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { addAlpha } from '@/src/theme/colors';
import { useColors } from '@/src/theme/ThemeContext';

const HEADER_GRADIENT_HEIGHT = 220;

interface ScreenProps {
  /** Adds the green gradient behind the header. */
  hasHeaderGradient?: boolean;
  children: ReactNode;
}

/** The root of every screen. Its scroll view or footer keeps clear of the bottom safe area. */
export function Screen({ hasHeaderGradient = false, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { primaryGraphic } = useColors();
  return (
    <View className="flex-1 bg-background">
      {hasHeaderGradient && (
        <LinearGradient
          colors={[addAlpha(primaryGraphic, 0.13), addAlpha(primaryGraphic, 0)]}
          style={{
            position: 'absolute',
            top: 0,
            left: 0,
            right: 0,
            height: HEADER_GRADIENT_HEIGHT,
          }}
        />
      )}
      <View
        className="flex-1"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {children}
      </View>
    </View>
  );
}
