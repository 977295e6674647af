import type { ReactNode } from 'react';
import { View } from 'react-native';

const SHAPE_CLASSES = {
  card: 'inset-0 rounded-card',
  panel: 'inset-0 rounded-panel',
  /** Content without padding of its own. */
  text: '-inset-x-2.5 -inset-y-1.5 rounded-xl',
};

export type OutlineShape = keyof typeof SHAPE_CLASSES;

/** Marks its parent as the target of a search result or a link. It must be the last child. */
export function TargetOutline({ shape }: { shape: OutlineShape }): ReactNode {
  return (
    <View
      testID="target-outline"
      className={`pointer-events-none absolute border-2 border-primary-graphic ${SHAPE_CLASSES[shape]}`}
    />
  );
}
