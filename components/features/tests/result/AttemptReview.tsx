import Info from 'lucide-react-native/icons/info';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Callout } from '@/components/ui/Callout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { gradeAnswers, isPassingScore, QUESTION_COUNT } from '@/src/domain/testAttempts';
import { useCatalog } from '@/src/services/useCatalog';

import { BackToCourseCard } from './BackToCourseCard';
import { LessonsToReread } from './LessonsToReread';
import { ReviewCard } from './ReviewCard';
import { ScoreCard, type ScoreCardProps } from './ScoreCard';

/** The cards in the first frame. The others follow in a background render. */
const INITIAL_CARD_COUNT = 2;

export function AttemptReview(props: ScoreCardProps): ReactNode {
  const { attempt } = props;
  const { t } = useTranslation();
  const [filter, setFilter] = useState<'all' | 'incorrect'>('all');
  const cardLimit = useDeferredValue(QUESTION_COUNT, INITIAL_CARD_COUNT);
  const gradedAnswers = gradeAnswers(attempt, useCatalog().findQuestion);
  const mistakes = gradedAnswers.filter(({ isCorrect }) => !isCorrect);
  const removedCount = QUESTION_COUNT - gradedAnswers.length;
  const hasMistakes = mistakes.length > 0;
  return (
    <ScreenScrollView>
      <ScoreCard {...props} />
      <BackToCourseCard />
      {hasMistakes && !isPassingScore(attempt.score) && <LessonsToReread mistakes={mistakes} />}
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
      {(filter === 'all' ? gradedAnswers : mistakes).slice(0, cardLimit).map((answer) => (
        <ReviewCard key={answer.index} {...answer} />
      ))}
    </ScreenScrollView>
  );
}
