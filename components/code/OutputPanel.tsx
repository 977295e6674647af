import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text, TextSpan } from '@/components/ui/Text';
import {
  groupOutputIntoBlocks,
  splitAtTruncation,
  splitErrorSummary,
} from '@/src/python/outputBlocks';
import type { OutputChunk, PythonError } from '@/src/python/types';

import { CodePanel } from './CodePanel';
import { CodeScrollView } from './CodeScrollView';
import { CodeText } from './CodeText';

/** Share of the window's height at which the output stops growing and scrolls. */
const MAX_HEIGHT_RATIO = 0.36;

interface OutputPanelProps {
  label?: string;
  chunks: OutputChunk[];
  /** The exception whose traceback ends `chunks`. Its message wraps, while other lines scroll. */
  error?: PythonError;
  isTruncated?: boolean;
  badge?: ReactNode;
  /** A note under the output. */
  children?: ReactNode;
}

function renderBlocks(chunks: OutputChunk[]): ReactNode[] {
  return groupOutputIntoBlocks(chunks).map((block, blockIndex) => (
    <CodeText key={blockIndex} selectable>
      {block.map(({ stream, text }, index) =>
        stream === 'stdout' ? (
          text
        ) : (
          <TextSpan key={index} color="danger">
            {text}
          </TextSpan>
        ),
      )}
    </CodeText>
  ));
}

/** Shows stdout and stderr in their order, and follows the end of the output as a terminal does. */
export function OutputPanel({
  label,
  chunks,
  error,
  isTruncated = false,
  badge,
  children,
}: OutputPanelProps): ReactNode {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const { headBlocks, tailBlocks, errorSummary, isTailTruncated } = useMemo(() => {
    const output = splitAtTruncation(chunks, isTruncated);
    const tail = splitErrorSummary(output.tailChunks, error);
    return {
      headBlocks: renderBlocks(output.headChunks),
      tailBlocks: renderBlocks(tail.chunks),
      errorSummary: tail.errorSummary,
      isTailTruncated: output.isTailTruncated,
    };
  }, [chunks, error, isTruncated]);

  return (
    <CodePanel className="pt-3.5">
      <View className="mb-2 min-h-6 flex-row flex-wrap items-center justify-between gap-2 px-3.5">
        <Text role="heading" variant="overline">
          {label ?? t('content.code.output')}
        </Text>
        {badge}
      </View>
      <View testID="program-output">
        {headBlocks.length + tailBlocks.length > 0 && (
          <ScrollView
            ref={scrollViewRef}
            nestedScrollEnabled
            persistentScrollbar
            alwaysBounceVertical={false}
            style={{ maxHeight: windowHeight * MAX_HEIGHT_RATIO }}
            onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
          >
            <CodeScrollView>
              <View className="items-start">
                {headBlocks}
                {headBlocks.length > 0 && (
                  <CodeText color="textMuted">{t('run.truncated')}</CodeText>
                )}
                {tailBlocks}
              </View>
            </CodeScrollView>
          </ScrollView>
        )}
        {errorSummary !== undefined && (
          <CodeText selectable color="danger" className="-mt-2 px-3.5 pb-3.5">
            {errorSummary}
          </CodeText>
        )}
        {isTailTruncated && (
          <CodeText color="textMuted" className="px-3.5 pb-3.5">
            {t('run.truncated')}
          </CodeText>
        )}
      </View>
      {children ? <View className="px-3.5 pb-3.5">{children}</View> : null}
    </CodePanel>
  );
}
