import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatisticTile } from '@/components/ui/StatisticTile';
import { getLessonScore, type LessonActivity } from '@/src/domain/lessonActivities';
import { t } from '@/src/i18n/i18n';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';

interface SummaryStatisticsProps {
  activities: LessonActivity[];
  hasLessonCount: boolean;
}

/** Omits the tile of correctItemCount or solvedExerciseCount when that count is 0. */
export function SummaryStatistics({
  activities,
  hasLessonCount,
}: SummaryStatisticsProps): ReactNode {
  const { lessons } = useCatalog();
  const { completedLessonIds } = useCourseProgress();
  const { answeredItemCount, correctItemCount, solvedExerciseCount } = getLessonScore(activities);
  return (
    <View className="flex-row flex-wrap gap-2">
      {correctItemCount > 0 && (
        <StatisticTile
          tone="primary"
          value={`${correctItemCount}/${answeredItemCount}`}
          label={t('learn.summary.correctItems')}
        />
      )}
      {solvedExerciseCount > 0 && (
        <StatisticTile
          tone="accent"
          value={`${solvedExerciseCount}`}
          label={t('learn.summary.solvedExercises', { count: solvedExerciseCount })}
        />
      )}
      {hasLessonCount && (
        <StatisticTile
          tone="info"
          value={`${completedLessonIds.size}/${lessons.length}`}
          label={t('learn.summary.completedLessons')}
        />
      )}
    </View>
  );
}
