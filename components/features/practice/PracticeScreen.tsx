import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { selectRoundQuestions } from '@/src/domain/practice';
import { usePracticeQueue } from '@/src/queries/practiceCards';

import { PracticeEmptyState } from './PracticeEmptyState';
import { PracticeRound } from './PracticeRound';

export function PracticeScreen(): ReactNode {
  const { t } = useTranslation();
  const queue = usePracticeQueue();
  // A round keeps its own list, because each answer removes a question from `queue`.
  const [round, setRound] = useState({ index: 0, questions: selectRoundQuestions(queue) });

  function startRound(): void {
    setRound({ index: round.index + 1, questions: selectRoundQuestions(queue) });
  }

  // Cards become due when the date changes while the empty state is showing.
  if (round.questions.length === 0 && queue.dueQuestions.length > 0) startRound();

  return (
    <Screen>
      {round.questions.length > 0 ? (
        <PracticeRound key={round.index} questions={round.questions} onStartRound={startRound} />
      ) : (
        <>
          <StackHeader title={t('practice.title')} />
          <PracticeEmptyState daysUntilNextDue={queue.daysUntilNextDue} />
        </>
      )}
    </Screen>
  );
}
