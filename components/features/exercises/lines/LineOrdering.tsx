import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';

import { CodePanel } from '@/components/code/CodePanel';
import type { ResultScroll } from '@/components/editor/useResultScroll';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { LessonExercise } from '@/src/content/exerciseTypes';
import { listSolutionLines, listUnusedLines } from '@/src/domain/lineOrdering';
import { t } from '@/src/i18n/i18n';

import { DraggableList } from './DraggableList';
import { getIndentLevel } from './indentLevels';
import { formatLineName, LineText } from './LineText';
import { OrderedLineRow } from './OrderedLineRow';
import type { LineOrderingState } from './useLineOrdering';

/** From the last line to the end of the second row of unused lines. */
const NEXT_LINES_HEIGHT = 220;

function LineChip({ line, onPress }: { line: string; onPress: () => void }): ReactNode {
  return (
    <PressableScale
      aria-label={t('exercises.lines.add', { name: formatLineName(line) })}
      className="max-w-full"
      onPress={onPress}
    >
      <View className="min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-tile border border-b-[3px] border-border bg-surface px-3 py-1.5">
        {Array.from({ length: getIndentLevel(line) }, (_, level) => (
          <Icon key={level} icon={ArrowRightToLine} color="primaryGraphic" size={14} />
        ))}
        <LineText line={line} />
      </View>
    </PressableScale>
  );
}

interface LineOrderingProps {
  exercise: LessonExercise;
  ordering: LineOrderingState;
  resultScroll: ResultScroll;
  errorLineNumber: number | null;
  /** A `CodeActionBar`. */
  children: ReactNode;
}

export function LineOrdering({
  exercise,
  ordering,
  resultScroll,
  errorLineNumber,
  children,
}: LineOrderingProps): ReactNode {
  const { lines, selectedIndex, isIndentationEditable } = ordering;
  const { codeRef, revealCode } = resultScroll;
  const unusedLines = listUnusedLines(exercise, lines, isIndentationEditable);
  const solutionLineCount = listSolutionLines(exercise).length;
  const distractorCount = lines.length + unusedLines.length - solutionLineCount;
  const needsMoreLines = lines.length < solutionLineCount;

  const revealSelectedLine = useEffectEvent(() => {
    const isLastLine = selectedIndex === lines.length - 1;
    revealCode(isLastLine && needsMoreLines ? NEXT_LINES_HEIGHT : undefined);
  });
  useEffect(() => {
    if (selectedIndex !== undefined) revealSelectedLine();
  }, [selectedIndex]);

  return (
    <>
      <CodePanel>
        <View className="px-2 py-1.5">
          <DraggableList
            lines={lines}
            resultScroll={resultScroll}
            renderRow={(line, index, handle) => (
              <OrderedLineRow
                ref={index === selectedIndex ? codeRef : undefined}
                line={line}
                index={index}
                ordering={ordering}
                hasError={index + 1 === errorLineNumber}
                handle={handle}
              />
            )}
            onDrop={ordering.dropLine}
          />
          {needsMoreLines && (
            <View className="my-0.5 min-h-[46px] items-center justify-center rounded-xl border-2 border-dashed border-border px-3">
              <Text variant="caption">
                {t(lines.length === 0 ? 'exercises.lines.first' : 'exercises.lines.next')}
              </Text>
            </View>
          )}
        </View>
        {children}
      </CodePanel>
      <View className="flex-row flex-wrap gap-2">
        {unusedLines.map((line, index) => (
          <LineChip key={`${index}:${line}`} line={line} onPress={() => ordering.addLine(line)} />
        ))}
      </View>
      <Text variant="caption" className="px-1">
        {t('exercises.lines.distractors', { count: distractorCount })}{' '}
        {t(isIndentationEditable ? 'exercises.lines.indentHelp' : 'exercises.lines.help')}
      </Text>
    </>
  );
}
