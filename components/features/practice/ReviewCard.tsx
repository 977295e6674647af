import type { ReactNode } from 'react';

import { HeroCard } from '@/components/ui/HeroCard';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useReviewQueue } from '@/src/queries/practice';

import { formatNextReview } from './formatNextReview';

const MINUTES_PER_ITEM = 0.6;

export function ReviewCard(): ReactNode {
  const navigation = useRootNavigation();
  const queue = useReviewQueue();
  const { dueCount } = queue;
  return dueCount > 0 ? (
    <HeroCard
      variant="review"
      overline={t('practice.review.dueOverline')}
      title={t('practice.dueCount', { count: dueCount })}
      detail={t('practice.review.duration', { count: Math.round(dueCount * MINUTES_PER_ITEM) })}
      actionLabel={t('practice.review.start')}
      onPress={() => navigation.navigate('PracticeRound', { type: 'review' })}
    />
  ) : (
    <HeroCard
      variant="review"
      overline={t('practice.review.idleOverline')}
      title={t('practice.review.nothingDue')}
      detail={formatNextReview(queue)}
      actionLabel={t('practice.review.mixedRound')}
      onPress={() => navigation.navigate('PracticeRound', { type: 'mixed' })}
    />
  );
}
