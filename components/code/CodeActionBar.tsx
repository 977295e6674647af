import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/src/theme/mergeClasses';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

/** The row of text buttons at the bottom of a `CodePanel`. */
export function CodeActionBar({ children }: { children: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactWidth();
  return (
    <View
      className={mergeClasses(
        'flex-row border-t border-border bg-surface',
        isLargeText && 'flex-wrap',
        isCompact ? 'gap-x-2 px-3' : 'gap-x-3 px-3.5',
      )}
    >
      {children}
    </View>
  );
}
