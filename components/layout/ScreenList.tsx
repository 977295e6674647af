import type { ReactNode, Ref } from 'react';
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
  ...props
}: ScreenListProps<Item>): ReactNode {
  const contentStyle = useScrollContentStyle();
  return (
    <FlatList
      contentContainerStyle={[contentStyle, { gap: 0 }, contentContainerStyle]}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponentStyle={{ paddingBottom: SCREEN_GAP }}
      ListFooterComponentStyle={{ paddingTop: SCREEN_GAP }}
      windowSize={3}
      {...props}
    />
  );
}
