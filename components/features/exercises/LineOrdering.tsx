import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodePanel } from '@/components/code/CodePanel';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { LessonExercise } from '@/src/content/exerciseTypes';
import { listRemainingLines, moveLine, removeLine, shuffleLines } from '@/src/domain/lineOrdering';

import { formatLineName, getIndentLevel, LineText } from './LineText';
import { OrderedLineRow } from './OrderedLineRow';

function LineChip({ line, onPress }: { line: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <PressableScale
      aria-label={t('exercises.lines.add', { name: formatLineName(t, line) })}
      className="max-w-full"
      onPress={onPress}
    >
      <View className="min-h-11 flex-row items-center gap-1 rounded-tile border border-b-[3px] border-border bg-surface px-3 py-1.5">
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
  orderedLines: string[];
  errorLineNumber: number | null;
  /** Called on every tap that changes the layout. */
  onInteract: () => void;
  onChange: (orderedLines: string[]) => void;
}

export function LineOrdering({
  exercise,
  orderedLines,
  errorLineNumber,
  onInteract,
  onChange,
}: LineOrderingProps): ReactNode {
  const { t } = useTranslation();
  const shuffledLines = useMemo(() => shuffleLines(exercise), [exercise]);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const remainingLines = listRemainingLines(shuffledLines, orderedLines);
  const distractorCount = exercise.distractorLines.length;

  function selectLine(index: number | undefined): void {
    onInteract();
    setSelectedIndex(index);
  }

  function changeLines(lines: string[], nextSelectedIndex?: number): void {
    selectLine(nextSelectedIndex);
    onChange(lines);
  }

  return (
    <>
      <CodePanel className="gap-1.5 p-2">
        {orderedLines.map((line, index) => (
          <OrderedLineRow
            key={index}
            line={line}
            index={index}
            lineCount={orderedLines.length}
            isSelected={index === selectedIndex}
            hasError={index + 1 === errorLineNumber}
            onToggle={() => selectLine(index === selectedIndex ? undefined : index)}
            onMove={(toIndex) => changeLines(moveLine(orderedLines, index, toIndex), toIndex)}
            onRemove={() => changeLines(removeLine(orderedLines, index))}
          />
        ))}
        {remainingLines.length > distractorCount && (
          <View className="min-h-11 items-center justify-center rounded-tile border-2 border-dashed border-border px-3">
            <Text variant="caption">
              {t(orderedLines.length === 0 ? 'exercises.lines.first' : 'exercises.lines.next')}
            </Text>
          </View>
        )}
      </CodePanel>
      <View className="flex-row flex-wrap gap-2">
        {remainingLines.map((line, index) => (
          <LineChip
            key={`${index}:${line}`}
            line={line}
            onPress={() => changeLines([...orderedLines, line])}
          />
        ))}
      </View>
      <Text variant="caption" className="px-1">
        {t('exercises.lines.help', { count: distractorCount })}
      </Text>
    </>
  );
}
