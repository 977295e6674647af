import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DifficultyBadge } from '@/components/course/DifficultyBadge';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { QuestionCard } from '@/components/question/QuestionCard';
import { useQuestionScroll } from '@/components/question/useQuestionScroll';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { Question } from '@/src/content/types';
import { getDailyQuestion } from '@/src/domain/daily';
import { useRecordDailyAnswer, type DailyStatus } from '@/src/queries/daily';
import { playResultHaptic } from '@/src/services/haptics';
import { useCatalog } from '@/src/services/useCatalog';

import { DailyResult } from './DailyResult';
import { getStreakState, StreakCard } from './StreakCard';

interface DailyPageProps {
  status: DailyStatus;
  onAnswered: (currentStreak: number) => void;
}

function StreakSummary({ status }: { status: DailyStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <StreakCard
      status={status}
      detail={t(`daily.streak.states.${getStreakState(status)}`)}
      trailing={
        <Badge
          icon={Trophy}
          tone={status.bestStreak > 0 ? 'warning' : 'neutral'}
          label={t('daily.streak.best', { count: status.bestStreak })}
        />
      }
    />
  );
}

function QuestionPage({
  status,
  question,
  onAnswered,
}: DailyPageProps & { question: Question }): ReactNode {
  const { t } = useTranslation();
  const { today, todayEntry, currentStreak } = status;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { mutate: recordAnswer, isPending } = useRecordDailyAnswer();
  const { scrollViewRef, scheduleScrollToEnd, requestFeedbackScroll, handleFeedbackLayout } =
    useQuestionScroll();

  function selectOption(index: number): void {
    setSelectedIndex(index);
    // The confirmation button is below the viewport for most questions that have code.
    scheduleScrollToEnd();
  }

  function confirmAnswer(): void {
    if (selectedIndex === null || isPending) return;
    requestFeedbackScroll();
    recordAnswer(
      { date: today, question, chosenIndex: selectedIndex },
      {
        onSuccess: (newStreak) => {
          playResultHaptic(selectedIndex === question.correctIndex);
          onAnswered(newStreak);
        },
      },
    );
  }

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <StreakSummary status={status} />
      <SectionLabel
        label={t('daily.todaysQuestion')}
        trailing={<DifficultyBadge difficulty={question.difficulty} />}
      />
      <QuestionCard
        question={question}
        chosenIndex={todayEntry?.chosenIndex ?? selectedIndex}
        isRevealed={todayEntry !== undefined}
        onChoose={selectOption}
      />
      {!todayEntry && (
        <View className="gap-2.5">
          <Button
            label={t('daily.checkAnswer')}
            disabled={selectedIndex === null}
            onPress={confirmAnswer}
          />
          <Text variant="caption" className="text-center">
            {t('daily.finalAnswerNote')}
          </Text>
        </View>
      )}
      {todayEntry && (
        <View className="gap-3" onLayout={handleFeedbackLayout}>
          <DailyResult
            question={question}
            isCorrect={todayEntry.correct}
            currentStreak={currentStreak}
          />
        </View>
      )}
    </ScreenScrollView>
  );
}

/** The streak and the question of one date. An answered date keeps its stored question. */
export function DailyPage({ status, onAnswered }: DailyPageProps): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const question = status.todayEntry
    ? catalog.findQuestion(status.todayEntry.questionId)
    : getDailyQuestion(catalog.dailyPool, status.today);

  if (question) return <QuestionPage status={status} question={question} onAnswered={onAnswered} />;
  return (
    <ScreenScrollView>
      <StreakSummary status={status} />
      <EmptyState
        pose="success"
        title={t('daily.removedQuestion.title')}
        message={t('daily.removedQuestion.message')}
      />
    </ScreenScrollView>
  );
}
