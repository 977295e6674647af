import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatisticTile } from '@/components/ui/StatisticTile';
import { t } from '@/src/i18n/i18n';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useTestStatuses } from '@/src/queries/testAttempts';
import { useCatalog } from '@/src/services/useCatalog';

export function ProgressTotals(): ReactNode {
  const { exercises } = useCatalog();
  const { completedLessonIds } = useCourseProgress();
  const solvedIds = useSolvedExerciseIds();
  const testStatuses = useTestStatuses();
  const totals = [
    { name: 'lessons', tone: 'primary', count: completedLessonIds.size },
    {
      name: 'programs',
      tone: 'info',
      count: exercises.filter(({ id }) => solvedIds.has(id)).length,
    },
    {
      name: 'tests',
      tone: 'warning',
      count: testStatuses.filter(({ isPassed }) => isPassed).length,
    },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {totals.map(({ name, tone, count }) => (
        <StatisticTile
          key={name}
          value={String(count)}
          label={t(`progress.totals.${name}`, { count })}
          tone={tone}
        />
      ))}
    </View>
  );
}
