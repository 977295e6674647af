import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet, SheetScrollView, type SheetHandle } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { countAnswered, QUESTION_COUNT, type AttemptProgress } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';

interface GridCellProps {
  questionNumber: number;
  isAnswered: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

function GridCell({ questionNumber, isAnswered, isCurrent, onPress }: GridCellProps): ReactNode {
  const color = isAnswered ? 'primary' : 'textMuted';
  return (
    <PressableScale
      role="radio"
      aria-label={t(isAnswered ? 'tests.grid.answered' : 'tests.grid.unanswered', {
        number: questionNumber,
      })}
      aria-checked={isCurrent}
      // Yoga can round five widths of exactly 20% to more than the row, which wraps the fifth.
      className="w-[19%] grow p-1"
      onPress={onPress}
    >
      <View
        className={mergeClasses(
          'min-h-14 items-center justify-center rounded-tile border-2 py-1',
          isAnswered ? 'border-primary-soft bg-primary-soft' : 'border-border bg-surface',
          isCurrent && 'border-primary-graphic',
        )}
      >
        <Text variant="label" font="bold" color={color} isScaleLimited>
          {questionNumber}
        </Text>
        {/* Not a check mark, which means a correct answer on other screens. */}
        <View
          className={mergeClasses(
            'my-0.5 h-2.5 w-2.5 rounded-full border',
            isAnswered ? 'border-primary bg-primary' : 'border-text-muted bg-surface',
          )}
        />
      </View>
    </PressableScale>
  );
}

interface QuestionGridSheetProps {
  attempt: AttemptProgress;
  onOpenQuestion: (questionIndex: number) => void;
  onDismiss: () => void;
}

export function QuestionGridSheet({
  attempt,
  onOpenQuestion,
  onDismiss,
}: QuestionGridSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const answeredCount = countAnswered(attempt);
  return (
    <Sheet ref={sheetRef} title={t('tests.grid.title')} onDismiss={onDismiss}>
      <SheetScrollView>
        <Text variant="caption">
          {t('tests.attempt.answeredCount', { answeredCount, total: QUESTION_COUNT })}
        </Text>
        <View
          role="radiogroup"
          aria-label={t('tests.grid.title')}
          className="-m-1 flex-row flex-wrap"
        >
          {attempt.answers.map((answer, index) => (
            <GridCell
              key={index}
              questionNumber={index + 1}
              isAnswered={answer !== null}
              isCurrent={index === attempt.currentIndex}
              onPress={() => {
                onOpenQuestion(index);
                sheetRef.current?.closeSheet();
              }}
            />
          ))}
        </View>
      </SheetScrollView>
    </Sheet>
  );
}
