import { useState, type ReactNode, type Ref } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';

import { SCREEN_GAP } from '@/src/theme/metrics';

import { useScrollContentStyle } from './ScreenScrollView';

export type ScreenListProps<Item> = FlatListProps<Item> & { ref?: Ref<FlatList<Item>> };

function RowSeparator(): ReactNode {
  return <View style={{ height: SCREEN_GAP }} />;
}

/** Spaces rows with separators, because FlatList mounts every row when its window ends in a `gap`. */
export function ScreenList<Item>({
  contentContainerStyle,
  onScroll,
  ...props
}: ScreenListProps<Item>): ReactNode {
  const contentStyle = useScrollContentStyle();
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlatList
      contentContainerStyle={[contentStyle, { gap: 0 }, contentContainerStyle]}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponentStyle={{ paddingBottom: SCREEN_GAP }}
      ListFooterComponentStyle={{ paddingTop: SCREEN_GAP }}
      // A list that is never scrolled, such as a keystroke's results, mounts only its visible rows.
      windowSize={hasScrolled ? 3 : 1}
      onScroll={(event) => {
        setHasScrolled(true);
        onScroll?.(event);
      }}
      {...props}
    />
  );
}
