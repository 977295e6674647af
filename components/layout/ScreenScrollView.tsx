import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GAP, SCREEN_GUTTER } from '@/src/theme/metrics';

import { COLUMN_STYLE } from './Column';

/** Returns the contentContainerStyle of a screen's list, clear of the tab bar and the home bar. */
export function useScrollContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return {
    ...COLUMN_STYLE,
    flexGrow: 1,
    gap: SCREEN_GAP,
    paddingTop: 4,
    paddingBottom: (tabBarHeight ?? insets.bottom) + SCREEN_GUTTER,
  };
}

export function ScreenScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
