import type { ReviewQueue } from '@/src/domain/reviewQueue';
import { t } from '@/src/i18n/i18n';

export function formatNextReview({ daysUntilNextReview }: ReviewQueue): string {
  return daysUntilNextReview === undefined
    ? t('practice.noReviews')
    : t('practice.nextReview', { count: daysUntilNextReview });
}
