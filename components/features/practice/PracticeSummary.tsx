import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LessonLink } from '@/components/course/LessonLink';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { PracticeAnswer } from '@/src/domain/practice';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { usePracticeQueue } from '@/src/queries/practiceCards';
import { useCatalog } from '@/src/services/useCatalog';

interface ResultSectionProps {
  answers: PracticeAnswer[];
  /** Selects the entries of `answers` to list. */
  isCorrect: boolean;
}

function ResultSection({ answers, isCorrect }: ResultSectionProps): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const questions = answers
    .filter((answer) => answer.isCorrect === isCorrect)
    .map((answer) => catalog.getQuestion(answer.questionId));
  if (questions.length === 0) return null;
  return (
    <>
      <SectionLabel
        label={t(
          isCorrect ? 'practice.summary.correctSection' : 'practice.summary.incorrectSection',
        )}
      />
      <ListCard>
        {questions.map((question) => (
          <View key={question.id} className="flex-row gap-3">
            <IconTile icon={isCorrect ? Check : X} tone={isCorrect ? 'primary' : 'danger'} />
            <View className="-mb-2 flex-1">
              <InlineMarkdown source={question.stem} variant="label" numberOfLines={3} />
              <LessonLink lessonId={question.lessonId} questionId={question.id} />
            </View>
          </View>
        ))}
      </ListCard>
    </>
  );
}

interface PracticeSummaryProps {
  answers: PracticeAnswer[];
  onStartRound: () => void;
}

export function PracticeSummary({ answers, onStartRound }: PracticeSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { dueQuestions, daysUntilNextDue } = usePracticeQueue();
  const hasDueQuestions = dueQuestions.length > 0;
  const correctCount = answers.filter((answer) => answer.isCorrect).length;
  const scoreText = t('practice.summary.score', { correctCount, total: answers.length });
  const scheduleText = hasDueQuestions
    ? t('practice.summary.stillDue', { count: dueQuestions.length })
    : t('practice.nextDue', { count: daysUntilNextDue });
  useAnnouncement(scoreText);
  return (
    <ScreenScrollView>
      <EmptyState
        pose={correctCount > 0 ? 'success' : 'default'}
        title={t(
          correctCount === answers.length
            ? 'practice.summary.perfectTitle'
            : 'practice.summary.title',
        )}
        message={`${scoreText}\n${scheduleText}`}
      >
        {hasDueQuestions && (
          <Button label={t('practice.summary.nextRound')} onPress={onStartRound} />
        )}
        <Button
          variant={hasDueQuestions ? 'outline' : 'filled'}
          label={t('practice.summary.done')}
          onPress={() => navigation.popTo('Tabs')}
        />
      </EmptyState>
      <ResultSection answers={answers} isCorrect={false} />
      <ResultSection answers={answers} isCorrect />
    </ScreenScrollView>
  );
}
