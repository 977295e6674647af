import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerFeedback } from '@/components/content/AnswerFeedback';
import { QuestionCard } from '@/components/content/QuestionCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCatalog } from '@/src/content/useCatalog';
import { playResultHaptic } from '@/src/services/haptics';

export function QuickCheck({ questionId }: { questionId: string }): ReactNode {
  const { t } = useTranslation();
  const question = useCatalog().getQuestion(questionId);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);

  function chooseOption(index: number): void {
    setChosenIndex(index);
    playResultHaptic(index === question.correctIndex);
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
