import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerFeedback } from '@/components/question/AnswerFeedback';
import { QuestionCard } from '@/components/question/QuestionCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useRecordCheckAnswer } from '@/src/queries/lessonAnswers';
import { playResultHaptic } from '@/src/services/haptics';
import { useCatalog } from '@/src/services/useCatalog';

export function QuickCheck({ questionId }: { questionId: string }): ReactNode {
  const { t } = useTranslation();
  const question = useCatalog().getQuestion(questionId);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const { mutate: recordAnswer } = useRecordCheckAnswer();

  function chooseOption(index: number): void {
    setChosenIndex(index);
    playResultHaptic(index === question.correctIndex);
    recordAnswer({ question, chosenIndex: index });
  }

  return (
    <View className="mb-2 gap-3">
      <SectionLabel label={t('learn.lesson.quickCheck')} />
      <QuestionCard
        question={question}
        chosenIndex={chosenIndex}
        isRevealed={chosenIndex !== null}
        onChoose={chooseOption}
      />
      {chosenIndex !== null && (
        <AnswerFeedback
          isCorrect={chosenIndex === question.correctIndex}
          explanation={question.explanation}
        />
      )}
    </View>
  );
}
