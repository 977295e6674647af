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
