import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClasses } from '@/src/theme/mergeClasses';
import { SCREEN_GAP } from '@/src/theme/metrics';

import { Column } from './Column';

/** A fixed bar under a screen's scroll view. Its children form a row by default. */
export function ScreenFooter({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, SCREEN_GAP) }}
    >
      <Column className={mergeClasses('flex-row items-center gap-3 pt-3', className)}>
        {children}
      </Column>
    </View>
  );
}
