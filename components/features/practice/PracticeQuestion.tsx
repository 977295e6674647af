import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DifficultyBadge } from '@/components/course/DifficultyBadge';
import { OverflowScrollView } from '@/components/layout/OverflowScrollView';
import { AnswerFeedback } from '@/components/question/AnswerFeedback';
import { QuestionCard } from '@/components/question/QuestionCard';
import { useQuestionScroll } from '@/components/question/useQuestionScroll';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import type { Question } from '@/src/content/types';
import type { PracticeAnswer } from '@/src/domain/practice';
import { useRecordPracticeAnswer } from '@/src/queries/practiceCards';
import { playResultHaptic } from '@/src/services/haptics';

interface PracticeQuestionProps {
  question: Question;
  /** Undefined until the answer has been stored. */
  answer: PracticeAnswer | undefined;
  onAnswered: (answer: PracticeAnswer) => void;
}

export function PracticeQuestion({
  question,
  answer,
  onAnswered,
}: PracticeQuestionProps): ReactNode {
  const { t } = useTranslation();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const { mutate: recordAnswer } = useRecordPracticeAnswer();
  const { scrollViewRef, requestFeedbackScroll, handleFeedbackLayout } = useQuestionScroll();
  useAnnouncement(stripInlineMarkdown(question.stem));

  function chooseOption(index: number): void {
    if (chosenIndex !== null) return;
    const isCorrect = index === question.correctIndex;
    setChosenIndex(index);
    const questionAnswer = { question, chosenIndex: index };
    recordAnswer(questionAnswer, {
      onSuccess: () => {
        requestFeedbackScroll();
        playResultHaptic(isCorrect);
        onAnswered({ questionId: question.id, isCorrect });
      },
      onError: () => setChosenIndex(null),
    });
  }

  return (
    <OverflowScrollView ref={scrollViewRef}>
      <SectionLabel
        label={t(`practice.round.pools.${question.pool}`)}
        trailing={<DifficultyBadge difficulty={question.difficulty} />}
      />
      <QuestionCard
        question={question}
        chosenIndex={chosenIndex}
        isRevealed={answer !== undefined}
        isRevealedOnChoice
        onChoose={chooseOption}
      />
      {answer && (
        <View onLayout={handleFeedbackLayout}>
          <AnswerFeedback
            isCorrect={answer.isCorrect}
            explanation={question.explanation}
            lessonId={question.lessonId}
            questionId={question.id}
          />
        </View>
      )}
    </OverflowScrollView>
  );
}
