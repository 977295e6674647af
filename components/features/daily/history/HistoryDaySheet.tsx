import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LessonLink } from '@/components/course/LessonLink';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { AnswerFeedback } from '@/components/question/AnswerFeedback';
import { QuestionCard } from '@/components/question/QuestionCard';
import { Callout } from '@/components/ui/Callout';
import { Sheet, SheetScrollView } from '@/components/ui/Sheet';
import type { HistoryDay } from '@/src/domain/dailyHistory';
import { formatLocalDate } from '@/src/time/formatLocalDate';

import { RESULT_APPEARANCES } from './resultAppearances';

interface HistoryDaySheetProps {
  day: HistoryDay;
  onDismiss: () => void;
}

export function HistoryDaySheet({ day, onDismiss }: HistoryDaySheetProps): ReactNode {
  const { t } = useTranslation();
  const { date, question, chosenIndex, result } = day;
  return (
    <Sheet title={formatLocalDate(date)} onDismiss={onDismiss}>
      <SheetScrollView>
        <QuestionCard question={question} chosenIndex={chosenIndex} isRevealed isCondensed />
        {result === 'missed' ? (
          <Callout
            title={t('daily.history.results.missed')}
            action={<LessonLink lessonId={question.lessonId} />}
            {...RESULT_APPEARANCES.missed}
          >
            <InlineMarkdown source={question.explanation} variant="bodySmall" />
          </Callout>
        ) : (
          <AnswerFeedback
            isCorrect={result === 'correct'}
            explanation={question.explanation}
            lessonId={question.lessonId}
          />
        )}
      </SheetScrollView>
    </Sheet>
  );
}
