import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { groupOutputIntoBlocks, splitErrorSummary } from '@/src/python/outputBlocks';
import { createScreenRenderer } from '@/src/python/terminal/renderScreen';
import type { OutputChunk, PythonError } from '@/src/python/types';

import { CodePanel } from './CodePanel';
import { CodeScrollView } from './CodeScrollView';
import { CodeText } from './CodeText';
import { OutputText } from './OutputText';

/** Share of the window's height at which the output stops growing and scrolls. */
const MAX_HEIGHT_RATIO = 0.36;

const CURSOR_CHUNK: OutputChunk = {
  stream: 'stdout',
  text: '\u00a0',
  style: { backgroundColor: 'green' },
};

interface OutputPanelProps {
  label?: string;
  chunks: OutputChunk[];
  /** The exception whose traceback ends `chunks`. Its message wraps, while other lines scroll. */
  error?: PythonError;
  /** Marks the end of the output, while the program waits for input. */
  hasCursor?: boolean;
  badge?: ReactNode;
  /** A note under the output. */
  children?: ReactNode;
}

/** Shows `chunks` as a terminal does, and follows their end. */
export function OutputPanel({
  label,
  chunks,
  error,
  hasCursor = false,
  badge,
  children,
}: OutputPanelProps): ReactNode {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [renderScreen] = useState(createScreenRenderer);
  const { blocks, errorSummary } = useMemo(() => {
    const output = splitErrorSummary(renderScreen(chunks), error);
    const screen = hasCursor ? [...output.chunks, CURSOR_CHUNK] : output.chunks;
    return {
      blocks: groupOutputIntoBlocks(screen).map((block, index) => (
        <OutputText key={index} chunks={block} />
      )),
      errorSummary: output.errorSummary,
    };
  }, [renderScreen, chunks, error, hasCursor]);

  return (
    <CodePanel className="pt-3.5">
      <View className="mb-2 min-h-6 flex-row flex-wrap items-center justify-between gap-2 px-3.5">
        <Text role="heading" variant="overline">
          {label ?? t('content.code.output')}
        </Text>
        {badge}
      </View>
      <View testID="program-output">
        {blocks.length > 0 && (
          <ScrollView
            ref={scrollViewRef}
            nestedScrollEnabled
            persistentScrollbar
            alwaysBounceVertical={false}
            style={{ maxHeight: windowHeight * MAX_HEIGHT_RATIO }}
            onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
          >
            <CodeScrollView>
              <View className="items-start">{blocks}</View>
            </CodeScrollView>
          </ScrollView>
        )}
        {errorSummary !== undefined && (
          <CodeText selectable color="danger" className="-mt-2 px-3.5 pb-3.5">
            {errorSummary}
          </CodeText>
        )}
      </View>
      {children ? <View className="px-3.5 pb-3.5">{children}</View> : null}
    </CodePanel>
  );
}
