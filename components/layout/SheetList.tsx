import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { ListCardSegment } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { SCREEN_GUTTER } from '@/src/theme/metrics';

interface SheetListProps<Item> {
  items: Item[];
  /** Shown under the card. */
  note: string;
  renderRow: (item: Item) => ReactNode;
}

/** A virtualised `ListCard` that is the whole content of a sheet. */
export function SheetList<Item>({ items, note, renderRow }: SheetListProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      windowSize={5}
      alwaysBounceVertical={false}
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: SCREEN_GUTTER }}
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCardSegment>
      )}
      ListFooterComponent={
        <Text variant="caption" className="px-1 pt-3">
          {note}
        </Text>
      }
    />
  );
}
