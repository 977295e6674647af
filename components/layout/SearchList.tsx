import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SCREEN_GUTTER } from '@/src/theme/metrics';

import { useScrollContentStyle } from './ScreenScrollView';

/** A list under a search field. Its end can be scrolled clear of the keyboard. */
export function SearchList<Item>(
  props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> },
): ReactNode {
  const contentStyle = useScrollContentStyle();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <FlatList
      contentContainerStyle={[
        contentStyle,
        keyboardHeight > 0 && { paddingBottom: keyboardHeight + SCREEN_GUTTER },
      ]}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
