import type { ComponentPropsWithRef, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/src/theme/mergeClasses';

/** The rounded panel that holds code or output. */
export function CodePanel({ className, ...props }: ComponentPropsWithRef<typeof View>): ReactNode {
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
