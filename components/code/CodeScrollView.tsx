import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface CodeScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** True for one of several parts of a program. Its bottom padding is then the line gap. */
  isStacked?: boolean;
}

/** Lets code and output scroll sideways, so that no line wraps. */
export function CodeScrollView({ isStacked = false, ...props }: CodeScrollViewProps): ReactNode {
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}
      contentContainerClassName={isStacked ? 'px-3.5 pb-0.5' : 'px-3.5 pb-3.5'}
      {...props}
    />
  );
}
