import { differenceInHours } from 'date-fns/differenceInHours';
import { endOfDay } from 'date-fns/endOfDay';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerFeedback } from '@/components/content/AnswerFeedback';
import { LessonLink } from '@/components/content/LessonLink';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import type { Question } from '@/src/content/types';
import { useClockValue } from '@/src/hooks/useClockValue';

interface DailyResultProps {
  question: Question;
  isCorrect: boolean;
  currentStreak: number;
}

export function DailyResult({ question, isCorrect, currentStreak }: DailyResultProps): ReactNode {
  const { t } = useTranslation();
  const hoursUntilMidnight = useClockValue((now) => differenceInHours(endOfDay(now), now));
  return (
    <>
      <AnswerFeedback isCorrect={isCorrect} explanation={question.explanation}>
        <LessonLink lessonId={question.lessonId} color={isCorrect ? 'primary' : 'danger'} />
      </AnswerFeedback>
      <Callout
        icon={Flame}
        tone="streak"
        title={t('daily.streak.extended', { count: currentStreak })}
      >
        <Text variant="bodySmall">{t('daily.nextQuestion', { count: hoursUntilMidnight })}</Text>
      </Callout>
    </>
  );
}
