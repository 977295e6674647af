import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useContext, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';

import { SCREEN_GAP, SCREEN_GUTTER } from '@/src/theme/metrics';

import { COLUMN_STYLE } from './Column';
import { HEADER_FADE_HEIGHT, HeaderFade } from './HeaderGradient';
import { useBottomInset } from './useBottomInset';

function useIsInTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the contentContainerStyle of a screen's list, clear of the tab bar and the home bar. */
export function useScrollContentStyle(): ViewStyle {
  const bottomInset = useBottomInset();
  const isInTab = useIsInTab();
  return {
    ...COLUMN_STYLE,
    flexGrow: 1,
    gap: SCREEN_GAP,
    paddingTop: isInTab ? HEADER_FADE_HEIGHT : 4,
    paddingBottom: bottomInset + SCREEN_GUTTER,
  };
}

type ScrollViewRef = RefObject<ScrollView | null>;

/** A component, because `useScrollToTop` throws in the error screens, which have no navigator. */
function TabPressListener({ scrollViewRef }: { scrollViewRef: ScrollViewRef }): ReactNode {
  useScrollToTop(scrollViewRef);
  return null;
}

/** In a tab, it fades out under the header, and scrolls to the top when the active tab is pressed. */
export function ScreenScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: ScrollViewRef }): ReactNode {
  const contentStyle = useScrollContentStyle();
  const isInTab = useIsInTab();
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  return (
    <>
      {isInTab && props.scrollEnabled !== false && <HeaderFade />}
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
      {isInTab && <TabPressListener scrollViewRef={scrollViewRef} />}
    </>
  );
}
