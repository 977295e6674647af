import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** Lets code and output scroll sideways, so that no line wraps. */
export function CodeScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}
      contentContainerClassName="px-3.5 pb-3.5"
      {...props}
    />
  );
}
