import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { groupOutputIntoBlocks } from '@/src/python/outputBlocks';
import type { OutputChunk } from '@/src/python/types';

import { CodeScrollView } from './CodeScrollView';
import { OutputText } from './OutputText';

const CURSOR_CHUNK: OutputChunk = {
  stream: 'stdout',
  text: '\u00a0',
  style: { backgroundColor: 'green' },
};

interface TerminalViewProps {
  /** The result of `renderScreen`. */
  screen: OutputChunk[];
  /** Marks the end of the output, while the program waits for input. */
  hasCursor: boolean;
  /** Wraps long lines, which otherwise scroll sideways. */
  isWrapped?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Draws `screen`, and keeps its end in view. */
export function TerminalView({
  screen,
  hasCursor,
  isWrapped = false,
  style,
}: TerminalViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const blocks = useMemo(
    () =>
      groupOutputIntoBlocks(hasCursor ? [...screen, CURSOR_CHUNK] : screen).map((block, index) => (
        <OutputText key={index} chunks={block} />
      )),
    [screen, hasCursor],
  );
  const scrollToEnd = useCallback(
    () => scrollViewRef.current?.scrollToEnd({ animated: false }),
    [],
  );
  // A program that redraws its screen can prompt again with no change of the content size.
  useEffect(() => {
    if (hasCursor) scrollToEnd();
  }, [hasCursor, scrollToEnd]);

  if (blocks.length === 0) return null;
  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      persistentScrollbar
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      style={style}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
    >
      {isWrapped ? (
        <View className="px-3.5 pb-2.5">{blocks}</View>
      ) : (
        <CodeScrollView>
          <View className="items-start">{blocks}</View>
        </CodeScrollView>
      )}
    </ScrollView>
  );
}
