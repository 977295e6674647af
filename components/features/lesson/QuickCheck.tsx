import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerFeedback } from '@/components/question/AnswerFeedback';
import { QuestionCard } from '@/components/question/QuestionCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useRecordMistakes } from '@/src/queries/practiceCards';
import { playResultHaptic } from '@/src/services/haptics';
import { useCatalog } from '@/src/services/useCatalog';

export function QuickCheck({ questionId }: { questionId: string }): ReactNode {
  const { t } = useTranslation();
  const question = useCatalog().getQuestion(questionId);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const { mutate: recordMistakes } = useRecordMistakes();

  function chooseOption(index: number): void {
    const isCorrect = index === question.correctIndex;
    setChosenIndex(index);
    playResultHaptic(isCorrect);
    if (!isCorrect) recordMistakes([questionId]);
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
