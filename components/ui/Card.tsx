import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/src/theme/mergeClasses';
import { useShadow } from '@/src/theme/shadows';

export function Card({ className, style, ...props }: ViewProps): ReactNode {
  const shadow = useShadow('card');
  return (
    <View
      className={mergeClasses(
        'rounded-card border border-border bg-surface px-[18px] py-4',
        className,
      )}
      style={[shadow, style]}
      {...props}
    />
  );
}
