import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderGradient } from './HeaderGradient';

interface ScreenProps {
  /** Adds the green gradient behind the header. */
  hasHeaderGradient?: boolean;
  children: ReactNode;
}

/** The root of every screen. Its scroll view or footer keeps clear of the bottom safe area. */
export function Screen({ hasHeaderGradient = false, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {hasHeaderGradient && <HeaderGradient />}
      <View
        className="flex-1"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {children}
      </View>
    </View>
  );
}
