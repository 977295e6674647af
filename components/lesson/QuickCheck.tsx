import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useScrollIntoView } from '@/components/layout/useScrollIntoView';
import { AnswerFeedback } from '@/components/question/AnswerFeedback';
import { QuestionCard } from '@/components/question/QuestionCard';
import { useItemAnswer } from '@/components/question/useItemAnswer';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';
import { t } from '@/src/i18n/i18n';
import { useCatalog } from '@/src/services/useCatalog';

export function QuickCheck({ questionId }: { questionId: string }): ReactNode {
  const question = useCatalog().getQuestion(questionId);
  const { latestAnswer, pendingResponse, isNewAnswer, submitAnswer, startRetry } = useItemAnswer(
    'check',
    question,
  );
  const feedbackRef = useScrollIntoView(isNewAnswer);
  const response = latestAnswer?.response ?? pendingResponse;
  const chosenIndex = typeof response === 'number' ? response : null;
  const isRevealed = typeof latestAnswer?.response === 'number';
  const isCorrect = chosenIndex === question.correctIndex;

  return (
    <View className="mb-2 gap-3">
      <SectionLabel label={t('learn.lesson.quickCheck')} />
      <QuestionCard
        question={question}
        chosenIndex={chosenIndex}
        isRevealed={isRevealed}
        isRevealedOnChoice
        onChoose={(index) => submitAnswer(index, index === question.correctIndex)}
      />
      {isRevealed && (
        <View ref={feedbackRef}>
          <AnswerFeedback
            isCorrect={isCorrect}
            explanation={question.explanation}
            isAnnounced={isNewAnswer}
            action={
              <TextButton
                label={t(isCorrect ? 'tasks.repeat' : 'common.tryAgain')}
                icon={RotateCcw}
                color={isCorrect ? 'primary' : 'danger'}
                onPress={startRetry}
              />
            }
          />
        </View>
      )}
    </View>
  );
}
