import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/src/theme/mergeClasses';

import { Card } from './Card';

/** A card that pads each child as a row and draws a divider between rows. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="py-1">
      {Children.map(Children.toArray(children), (child, index) => (
        <View className={mergeClasses('border-border py-3', index > 0 && 'border-t')}>{child}</View>
      ))}
    </Card>
  );
}

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list, with its part of a `ListCard`'s border. */
export function ListCardSegment({ isFirst, isLast, children }: ListCardSegmentProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        'border-x border-border bg-surface px-[18px]',
        isFirst && 'rounded-t-card border-t pt-1',
        isLast && 'rounded-b-card border-b pb-1',
      )}
    >
      <View className={mergeClasses('border-border py-3', !isFirst && 'border-t')}>{children}</View>
    </View>
  );
}
