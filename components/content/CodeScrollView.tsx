import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Lets code and output scroll sideways, so that no line wraps. */
export function CodeScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      alwaysBounceHorizontal={false}
      contentContainerClassName="px-3.5 pb-3.5"
    >
      {children}
    </ScrollView>
  );
}
