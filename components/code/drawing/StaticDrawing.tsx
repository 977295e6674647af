import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Picture } from '@/src/python/drawing/types';

import { DrawingSvg } from './DrawingSvg';

/** Fills its parent with `picture`, such as a thumbnail. It has no text alternative of its own. */
export const StaticDrawing = memo(function StaticDrawing({
  picture,
}: {
  picture: Picture;
}): ReactNode {
  return (
    <View aria-hidden className="flex-1" style={{ backgroundColor: picture.background }}>
      <DrawingSvg bounds={picture.bounds} elements={picture.elements} />
    </View>
  );
});
