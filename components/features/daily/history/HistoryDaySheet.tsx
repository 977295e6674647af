import type { ReactNode } from 'react';

import { AnswerFeedback } from '@/components/question/AnswerFeedback';
import { QuestionCard } from '@/components/question/QuestionCard';
import { Sheet, SheetScrollView } from '@/components/ui/Sheet';
import type { HistoryDay } from '@/src/domain/dailyHistory';
import { formatLocalDate } from '@/src/time/formatLocalDate';

interface HistoryDaySheetProps {
  day: HistoryDay;
  onDismiss: () => void;
}

export function HistoryDaySheet({ day, onDismiss }: HistoryDaySheetProps): ReactNode {
  const { date, question, chosenIndex, result } = day;
  return (
    <Sheet title={formatLocalDate(date)} onDismiss={onDismiss}>
      <SheetScrollView>
        <QuestionCard question={question} chosenIndex={chosenIndex} isRevealed isCondensed />
        <AnswerFeedback
          isCorrect={result === 'correct'}
          isAnswered={result !== 'missed'}
          explanation={question.explanation}
          lessonId={question.lessonId}
        />
      </SheetScrollView>
    </Sheet>
  );
}
