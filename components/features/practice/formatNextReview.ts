import type { TFunction } from 'i18next';

import type { ReviewQueue } from '@/src/domain/reviewQueue';

export function formatNextReview({ daysUntilNextReview }: ReviewQueue, t: TFunction): string {
  return daysUntilNextReview === undefined
    ? t('practice.noReviews')
    : t('practice.nextReview', { count: daysUntilNextReview });
}
