import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SCREEN_GUTTER } from '@/src/theme/metrics';

import { ScreenList, type ScreenListProps } from './ScreenList';

/** A list under a search field. Its end can be scrolled clear of the keyboard. */
export function SearchList<Item>(props: ScreenListProps<Item>): ReactNode {
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <ScreenList
      contentContainerStyle={
        keyboardHeight > 0 && { paddingBottom: keyboardHeight + SCREEN_GUTTER }
      }
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
