import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useScrollContentStyle } from '@/components/layout/ScreenScrollView';
import { Callout } from '@/components/ui/Callout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { gradeAnswers, isPassingScore, QUESTION_COUNT } from '@/src/domain/testAttempts';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';

import { BackToCourseCard } from './BackToCourseCard';
import { LessonsToRead } from './LessonsToRead';
import { ReviewCard } from './ReviewCard';
import { ScoreCard, type ScoreCardProps } from './ScoreCard';

export function AttemptReview(props: Omit<ScoreCardProps, 'readingVerb'>): ReactNode {
  const { attempt } = props;
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const { openedLessonIds } = useCourseProgress();
  const [filter, setFilter] = useState<'all' | 'incorrect'>('all');
  const gradedAnswers = gradeAnswers(attempt, useCatalog().findQuestion);
  const mistakes = gradedAnswers.filter(({ isCorrect }) => !isCorrect);
  const removedCount = QUESTION_COUNT - gradedAnswers.length;
  const hasMistakes = mistakes.length > 0;
  const areLessonsOpened = mistakes.every(({ question }) => openedLessonIds.has(question.lessonId));
  const readingVerb = areLessonsOpened ? 'reread' : 'read';

  const header = (
    <View className="gap-3">
      <ScoreCard {...props} readingVerb={readingVerb} />
      <BackToCourseCard />
      {hasMistakes && !isPassingScore(attempt.score) && (
        <LessonsToRead mistakes={mistakes} readingVerb={readingVerb} />
      )}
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

  return (
    <FlatList
      data={filter === 'all' ? gradedAnswers : mistakes}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item }) => <ReviewCard attempt={attempt} {...item} />}
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
      // A card is over half as tall as a phone's screen.
      initialNumToRender={1}
      maxToRenderPerBatch={2}
      windowSize={3}
    />
  );
}
