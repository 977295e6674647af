import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { OutlinedLinkRow } from '@/components/ui/ListRow';
import type { LessonActivity } from '@/src/domain/lessonActivities';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

interface SkippedActivitiesRowProps {
  activities: LessonActivity[];
  /** Called before the activity opens. */
  onOpen: () => void;
  onSelectBlock: (blockIndex: number) => void;
}

/** Counts the activities that are not done, and opens the first of them. */
export function SkippedActivitiesRow({
  activities,
  onOpen,
  onSelectBlock,
}: SkippedActivitiesRowProps): ReactNode {
  const navigation = useRootNavigation();
  const skippedActivities = activities.filter(({ isDone }) => !isDone);
  const [firstActivity] = skippedActivities;
  if (!firstActivity) return null;

  return (
    <OutlinedLinkRow
      leading={<IconTile icon={ListTodo} tone="accent" />}
      title={t('learn.summary.skipped', { count: skippedActivities.length })}
      detail={t('learn.summary.skippedDetail', { count: skippedActivities.length })}
      onPress={() => {
        onOpen();
        if (firstActivity.type === 'item') onSelectBlock(firstActivity.blockIndex);
        else navigation.navigate('Exercise', { exerciseId: firstActivity.id });
      }}
    />
  );
}
