import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useScrollIntoView } from '@/components/layout/useScrollIntoView';

/** A view that scrolls into view when it mounts with isActive, and when isActive becomes true. */
export function ScrollTarget({
  isActive = true,
  ...props
}: ViewProps & { isActive?: boolean }): ReactNode {
  const viewRef = useScrollIntoView(isActive);
  return <View ref={viewRef} {...props} />;
}
