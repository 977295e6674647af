import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { splitErrorSummary } from '@/src/python/outputBlocks';
import { createScreenRenderer } from '@/src/python/terminal/renderScreen';
import type { OutputChunk, PythonError } from '@/src/python/types';

import { CodePanel } from './CodePanel';
import { CodeText } from './CodeText';
import { TerminalView } from './TerminalView';

/** Share of the window's height at which the output stops growing and scrolls. */
const MAX_HEIGHT_RATIO = 0.36;

interface OutputPanelProps {
  label?: string;
  chunks: OutputChunk[];
  /** The exception whose traceback ends `chunks`. Its message wraps, while other lines scroll. */
  error?: PythonError;
  /** Marks the end of the output, while the program waits for input. */
  hasCursor?: boolean;
  /** Wraps long lines, which otherwise scroll sideways. */
  isWrapped?: boolean;
  badge?: ReactNode;
  /** A `CodeActionBar`. */
  actions?: ReactNode;
  /** A note under the output. */
  children?: ReactNode;
}

/** Shows `chunks` as a terminal does, and follows their end. */
export function OutputPanel({
  label,
  chunks,
  error,
  hasCursor = false,
  isWrapped,
  badge,
  actions,
  children,
}: OutputPanelProps): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const [renderScreen] = useState(createScreenRenderer);
  const { chunks: screen, errorSummary } = useMemo(
    () => splitErrorSummary(renderScreen(chunks), error),
    [renderScreen, chunks, error],
  );

  return (
    <CodePanel className="pt-3.5">
      <View className="mb-2 min-h-6 flex-row flex-wrap items-center justify-between gap-2 px-3.5">
        <Text role="heading" variant="overline">
          {label ?? t('content.code.output')}
        </Text>
        {badge}
      </View>
      <View testID="program-output">
        <TerminalView
          screen={screen}
          hasCursor={hasCursor}
          isWrapped={isWrapped}
          style={{ maxHeight: windowHeight * MAX_HEIGHT_RATIO }}
        />
        {errorSummary !== undefined && (
          <CodeText selectable color="danger" className="-mt-2 px-3.5 pb-3.5">
            {errorSummary}
          </CodeText>
        )}
      </View>
      {children ? <View className="px-3.5 pb-3.5">{children}</View> : null}
      {actions}
    </CodePanel>
  );
}
