import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/src/theme/mergeClasses';

import { WRAP_TOLERANCE } from './metrics';

interface WrappingRowProps {
  columnGap: number;
  className?: string;
  children: ReactNode;
}

/**
 * A row that wraps only when `children` do not fit. Yoga compares floats exactly, so a row that is
 * sized by its content can wrap on a rounding error. The empty last child absorbs that error.
 */
export function WrappingRow({ columnGap, className, children }: WrappingRowProps): ReactNode {
  return (
    <View
      className={mergeClasses('flex-row flex-wrap items-center', className)}
      style={{ columnGap }}
    >
      {children}
      <View style={{ width: WRAP_TOLERANCE, marginLeft: -columnGap }} />
    </View>
  );
}
