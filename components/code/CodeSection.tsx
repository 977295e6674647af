import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/src/theme/mergeClasses';

export interface CodeSectionProps {
  label: string;
  /** False for the first section of a `CodePanel`. */
  hasDivider?: boolean;
  children: ReactNode;
}

/** A labelled section of a `CodePanel`. */
export function CodeSection({ label, hasDivider = true, children }: CodeSectionProps): ReactNode {
  return (
    <View className={mergeClasses('gap-1 border-border pt-3', hasDivider && 'border-t')}>
      <Text variant="overline" className="px-3.5">
        {label}
      </Text>
      {children}
    </View>
  );
}
