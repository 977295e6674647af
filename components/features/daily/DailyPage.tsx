import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DifficultyBadge } from '@/components/course/DifficultyBadge';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { QuestionCard } from '@/components/question/QuestionCard';
import { useQuestionScroll } from '@/components/question/useQuestionScroll';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { getDailyQuestion, type DailyEntry } from '@/src/domain/daily';
import { t } from '@/src/i18n/i18n';
import { useRecordDailyAnswer } from '@/src/queries/daily';
import { runAfterWrite } from '@/src/queries/databaseMutation';
import { playResultHaptic } from '@/src/services/haptics';
import { useCatalog } from '@/src/services/useCatalog';

import { DailyResult } from './DailyResult';
import { DiscardedSelectionNotice } from './DiscardedSelectionNotice';
import { LessonRecap } from './LessonRecap';
import { RemovedQuestionPage } from './RemovedQuestionPage';
import { useChosenOptionScroll } from './useChosenOptionScroll';
import type { DailyPageController } from './useDailyPage';

interface DailyPageProps {
  page: DailyPageController;
  /** The stored answer for `page.date`. */
  entry: DailyEntry | undefined;
  isToday: boolean;
  currentStreak: number;
  onAnswered: (currentStreak: number) => void;
}

/** The question of one date. An answered date keeps its stored question. */
export function DailyPage({
  page,
  entry,
  isToday,
  currentStreak,
  onAnswered,
}: DailyPageProps): ReactNode {
  const { date, selectedIndex, isSelectionDiscarded, selectOption } = page;
  const { mutateAsync: recordAnswer, isPending } = useRecordDailyAnswer();
  const { scrollViewRef, requestFeedbackScroll, handleFeedbackLayout } = useQuestionScroll();
  const { containerRef, chosenOptionRef } = useChosenOptionScroll(scrollViewRef, selectedIndex);
  // The recap stays after the answer, because removing it would shift the options.
  const [wasUnanswered] = useState(entry === undefined);
  const catalog = useCatalog();
  const question = entry
    ? catalog.findQuestion(entry.questionId)
    : getDailyQuestion(catalog.dailyPool, date);

  function confirmAnswer(): void {
    if (!question || selectedIndex === null || isPending) return;
    requestFeedbackScroll();
    runAfterWrite(recordAnswer({ date, question, chosenIndex: selectedIndex }), (newStreak) => {
      playResultHaptic(selectedIndex === question.correctIndex);
      onAnswered(newStreak);
    });
  }

  if (!question) return <RemovedQuestionPage />;
  return (
    <ScreenScrollView ref={scrollViewRef}>
      <View ref={containerRef} className="gap-3">
        {isSelectionDiscarded && <DiscardedSelectionNotice />}
        <SectionLabel
          label={t(isToday ? 'daily.todaysQuestion' : 'daily.yesterdaysQuestion')}
          trailing={<DifficultyBadge difficulty={question.difficulty} />}
        />
        {(wasUnanswered || !entry) && <LessonRecap question={question} />}
        <QuestionCard
          question={question}
          chosenIndex={entry?.chosenIndex ?? selectedIndex}
          chosenOptionRef={chosenOptionRef}
          isRevealed={entry !== undefined}
          onChoose={selectOption}
        />
      </View>
      {!entry && (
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
      {entry && (
        <View className="gap-3" onLayout={handleFeedbackLayout}>
          <DailyResult
            question={question}
            isCorrect={entry.correct}
            isToday={isToday}
            currentStreak={currentStreak}
          />
        </View>
      )}
    </ScreenScrollView>
  );
}
