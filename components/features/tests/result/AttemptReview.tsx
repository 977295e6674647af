import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { useScrollContentStyle } from '@/components/layout/ScreenScrollView';
import { Callout } from '@/components/ui/Callout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { gradeAnswers, isPassingScore, QUESTION_COUNT } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';

import { BackToCourseCard } from './BackToCourseCard';
import { LessonsToRead } from './LessonsToRead';
import { ReviewCard } from './ReviewCard';
import { ScoreCard, type ScoreCardProps } from './ScoreCard';

export function AttemptReview(props: Omit<ScoreCardProps, 'readingVerb'>): ReactNode {
  const { attempt } = props;
  const contentStyle = useScrollContentStyle();
  const { openedLessonIds } = useCourseProgress();
  const [filter, setFilter] = useState<'all' | 'incorrect'>('all');
  const [hasScrolled, setHasScrolled] = useState(false);
  const { findQuestion } = useCatalog();
  const gradedAnswers = gradeAnswers(attempt, findQuestion);
  const mistakes = gradedAnswers.filter(({ isCorrect }) => !isCorrect);
  const removedCount = QUESTION_COUNT - gradedAnswers.length;
  const hasMistakes = mistakes.length > 0;
  const hasLessonList = hasMistakes && !isPassingScore(attempt.score);
  const areLessonsOpened = mistakes.every(({ question }) => openedLessonIds.has(question.lessonId));
  const readingVerb = areLessonsOpened ? 'reread' : 'read';

  const summary = (
    <View className="gap-3">
      <ScoreCard {...props} readingVerb={readingVerb} />
      <BackToCourseCard />
      {hasLessonList && <LessonsToRead mistakes={mistakes} readingVerb={readingVerb} />}
      {removedCount > 0 && (
        <Callout icon={Info} tone="info" title={t('tests.result.removedTitle')}>
          <Text variant="bodySmall">{t('tests.result.removed', { count: removedCount })}</Text>
        </Callout>
      )}
      {hasMistakes && (
        <SegmentedControl
          label={t('tests.result.filter')}
          segments={[
            { value: 'all', label: t('tests.result.all', { count: gradedAnswers.length }) },
            {
              value: 'incorrect',
              label: t('tests.result.incorrectOnly', { count: mistakes.length }),
            },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
    </View>
  );

  // FlatList mounts every row when its window ends outside a row, so it has no header and no gap.
  return (
    <FlatList
      data={['summary' as const, ...(filter === 'all' ? gradedAnswers : mistakes)]}
      keyExtractor={(item) => (item === 'summary' ? item : String(item.index))}
      renderItem={({ item }) =>
        item === 'summary' ? (
          summary
        ) : (
          <View className="pt-3">
            <ReviewCard attempt={attempt} {...item} />
          </View>
        )
      }
      contentContainerStyle={{ ...contentStyle, gap: 0 }}
      initialNumToRender={hasLessonList ? 1 : 2}
      maxToRenderPerBatch={2}
      // Cards below the viewport wait for the first scroll, which keeps Submit fast.
      windowSize={hasScrolled ? 5 : 1}
      onScroll={() => setHasScrolled(true)}
    />
  );
}
