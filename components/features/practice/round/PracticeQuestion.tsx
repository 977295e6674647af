import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DifficultyBadge } from '@/components/course/DifficultyBadge';
import { OverflowScrollView } from '@/components/layout/OverflowScrollView';
import { AnswerFeedback } from '@/components/question/AnswerFeedback';
import { QuestionCard } from '@/components/question/QuestionCard';
import { useQuestionScroll } from '@/components/question/useQuestionScroll';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import type { Question } from '@/src/content/types';
import { getOptionOrder } from '@/src/domain/shuffle';

import { TopicLabel } from './TopicLabel';
import { usePracticeAnswer, type PracticeItemProps } from './usePracticeAnswer';

export function PracticeQuestion({
  seed,
  ...props
}: PracticeItemProps<Question> & { seed: string }): ReactNode {
  const question = props.item;
  const { latestAnswer, pendingResponse, submitAnswer } = usePracticeAnswer(props);
  const { scrollViewRef, requestFeedbackScroll, handleFeedbackLayout } = useQuestionScroll();
  const response = latestAnswer?.response ?? pendingResponse;
  useAnnouncement(stripInlineMarkdown(question.stem));

  function chooseOption(index: number): void {
    requestFeedbackScroll();
    submitAnswer(index, index === question.correctIndex);
  }

  return (
    <OverflowScrollView ref={scrollViewRef}>
      <TopicLabel
        lessonId={question.lessonId}
        trailing={<DifficultyBadge difficulty={question.difficulty} />}
      />
      <View testID={question.id}>
        <QuestionCard
          question={question}
          optionOrder={getOptionOrder(question, seed)}
          chosenIndex={typeof response === 'number' ? response : null}
          isRevealed={latestAnswer !== undefined}
          isRevealedOnChoice
          onChoose={chooseOption}
        />
      </View>
      {latestAnswer && (
        <View onLayout={handleFeedbackLayout}>
          <AnswerFeedback
            isCorrect={latestAnswer.isCorrect}
            explanation={question.explanation}
            lessonId={question.lessonId}
            questionId={question.id}
          />
        </View>
      )}
    </OverflowScrollView>
  );
}
