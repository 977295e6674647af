import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/layout/StackHeader';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Question } from '@/src/content/types';
import type { PracticeAnswer } from '@/src/domain/practice';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';

import { PracticeQuestion } from './PracticeQuestion';
import { PracticeSummary } from './PracticeSummary';

interface PracticeRoundProps {
  questions: Question[];
  onStartRound: () => void;
}

export function PracticeRound({ questions, onStartRound }: PracticeRoundProps): ReactNode {
  const { t } = useTranslation();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<PracticeAnswer[]>([]);
  const question = questions[questionIndex];

  if (!question) {
    return (
      <>
        <StackHeader title={t('practice.title')} />
        <PracticeSummary answers={answers} onStartRound={onStartRound} />
      </>
    );
  }

  return (
    <>
      <StackHeader>
        <ProgressBar
          className="flex-1"
          label={t('practice.round.progress')}
          value={answers.length}
          maxValue={questions.length}
        />
        <Text variant="labelSmall" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('practice.round.position', { position: questionIndex + 1, total: questions.length })}
        </Text>
      </StackHeader>
      <PracticeQuestion
        key={question.id}
        question={question}
        answer={answers[questionIndex]}
        isLast={questionIndex === questions.length - 1}
        onAnswered={(answer) => setAnswers([...answers, answer])}
        onNext={() => setQuestionIndex(questionIndex + 1)}
      />
    </>
  );
}
