import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/src/theme/mergeClasses';

/** The rounded panel that holds code or output. */
export function CodePanel({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        'overflow-hidden rounded-panel border border-border bg-code-background',
        className,
      )}
      {...props}
    />
  );
}
