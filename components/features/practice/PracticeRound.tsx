import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Question } from '@/src/content/types';
import type { PracticeAnswer } from '@/src/domain/practice';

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
  const isLastQuestion = questionIndex === questions.length - 1;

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
        <Text variant="labelSmall" isScaleLimited>
          {t('practice.round.position', { position: questionIndex + 1, total: questions.length })}
        </Text>
      </StackHeader>
      <PracticeQuestion
        key={question.id}
        question={question}
        answer={answers[questionIndex]}

        onAnswered={(answer) => setAnswers([...answers, answer])}
      />
      <ScreenFooter>
        <Button
          className="flex-1"
          label={t(isLastQuestion ? 'practice.round.finish' : 'practice.round.next')}
          trailingIcon={ArrowRight}
          disabled={!answers[questionIndex]}
          onPress={() => setQuestionIndex(questionIndex + 1)}
        />
      </ScreenFooter>
    </>
  );
}
