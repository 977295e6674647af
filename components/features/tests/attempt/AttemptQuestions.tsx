import { useState, type ReactNode } from 'react';

import { OverflowScrollView } from '@/components/layout/OverflowScrollView';
import { QuestionCard } from '@/components/question/QuestionCard';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import type { Test } from '@/src/content/types';
import {
  getAttemptOptionOrder,
  getCurrentQuestionId,
  QUESTION_COUNT,
  type AttemptInProgress,
} from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import { useSaveAnswer, useSaveCurrentIndex, useSubmitAttempt } from '@/src/queries/testAttempts';
import { useCatalog } from '@/src/services/useCatalog';

import { AttemptFooter } from './AttemptFooter';
import { AttemptHeader } from './AttemptHeader';
import { LeaveGuard } from './LeaveGuard';
import { QuestionGridSheet } from './QuestionGridSheet';
import { ResultRedirect } from './ResultRedirect';

interface AttemptQuestionsProps {
  test: Test;
  attempt: AttemptInProgress;
}

export function AttemptQuestions({ test, attempt }: AttemptQuestionsProps): ReactNode {
  const { id: attemptId, currentIndex } = attempt;
  const question = useCatalog().getQuestion(getCurrentQuestionId(attempt));
  const [isGridVisible, setIsGridVisible] = useState(false);
  const { mutate: saveAnswer } = useSaveAnswer();
  const { mutate: saveCurrentIndex } = useSaveCurrentIndex();
  const { mutate: submitAttempt, isSuccess: isSubmitted } = useSubmitAttempt();

  const position = t('tests.attempt.position', { number: currentIndex + 1, total: QUESTION_COUNT });
  useAnnouncement(`${position}. ${stripInlineMarkdown(question.stem)}`);

  function openQuestion(questionIndex: number): void {
    saveCurrentIndex({ attemptId, questionIndex });
  }

  return (
    <>
      <AttemptHeader attempt={attempt} onOpenGrid={() => setIsGridVisible(true)} />
      <OverflowScrollView key={question.id}>
        <Text variant="overline" color="primary" className="-mb-1 mt-2">
          {t('tests.attempt.overline', {
            order: test.order,
            category: t(`tests.attempt.categories.${question.category}`),
          })}
        </Text>
        <QuestionCard
          question={question}
          optionOrder={getAttemptOptionOrder(attempt, question)}
          chosenIndex={attempt.answers[currentIndex] ?? null}
          isRevealed={false}
          onChoose={(chosenIndex) =>
            saveAnswer({ attemptId, questionIndex: currentIndex, chosenIndex })
          }
        />
      </OverflowScrollView>
      <AttemptFooter
        attempt={attempt}
        onOpenQuestion={openQuestion}
        onSubmit={() => submitAttempt(attemptId)}
      />
      {isGridVisible && (
        <QuestionGridSheet
          attempt={attempt}
          onOpenQuestion={openQuestion}
          onDismiss={() => setIsGridVisible(false)}
        />
      )}
      {isSubmitted ? <ResultRedirect attemptId={attemptId} /> : <LeaveGuard attempt={attempt} />}
    </>
  );
}
