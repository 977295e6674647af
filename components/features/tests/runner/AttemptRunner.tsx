import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionCard } from '@/components/content/QuestionCard';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import type { Test } from '@/src/content/types';
import { useCatalog } from '@/src/content/useCatalog';
import {
  getCurrentQuestionId,
  QUESTION_COUNT,
  type AttemptInProgress,
} from '@/src/domain/testAttempts';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useSaveAnswer, useSaveCurrentIndex, useSubmitAttempt } from '@/src/queries/testAttempts';

import { LeaveGuard } from './LeaveGuard';
import { QuestionGridSheet } from './QuestionGridSheet';
import { RunnerFooter } from './RunnerFooter';
import { RunnerHeader } from './RunnerHeader';

interface AttemptRunnerProps {
  test: Test;
  attempt: AttemptInProgress;
}

export function AttemptRunner({ test, attempt }: AttemptRunnerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id: attemptId, currentIndex } = attempt;
  const question = useCatalog().getQuestion(getCurrentQuestionId(attempt));
  const [isGridVisible, setIsGridVisible] = useState(false);
  const { mutate: saveAnswer } = useSaveAnswer();
  const { mutate: saveCurrentIndex } = useSaveCurrentIndex();
  const { mutate: submitAttempt, isSuccess: isSubmitted } = useSubmitAttempt();

  const position = t('tests.runner.position', { number: currentIndex + 1, total: QUESTION_COUNT });
  useAnnouncement(`${position}. ${stripInlineMarkdown(question.stem)}`);

  // An effect, so that LeaveGuard has unmounted before the route is replaced.
  useEffect(() => {
    if (isSubmitted) navigation.replace('TestResult', { attemptId, isNewResult: true });
  }, [isSubmitted, navigation, attemptId]);

  function openQuestion(questionIndex: number): void {
    saveCurrentIndex({ attemptId, questionIndex });
  }

  return (
    <>
      <RunnerHeader attempt={attempt} onOpenGrid={() => setIsGridVisible(true)} />
      <ScreenScrollView key={question.id}>
        <Text variant="overline" color="primary" className="-mb-1 mt-2">
          {t('tests.runner.overline', {
            order: test.order,
            category: t(`tests.runner.categories.${question.category}`),
          })}
        </Text>
        <QuestionCard
          question={question}
          chosenIndex={attempt.answers[currentIndex] ?? null}
          isRevealed={false}
          onChoose={(chosenIndex) =>
            saveAnswer({ attemptId, questionIndex: currentIndex, chosenIndex })
          }
        />
      </ScreenScrollView>
      <RunnerFooter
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
      {!isSubmitted && <LeaveGuard attempt={attempt} isSheetOpen={isGridVisible} />}
    </>
  );
}
