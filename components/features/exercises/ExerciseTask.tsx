import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MarkdownText } from '@/components/markdown/MarkdownText';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { Exercise } from '@/src/content/exerciseTypes';

interface ExerciseTaskProps {
  exercise: Exercise;
  isSolved: boolean;
  /** Shows only a few scrolling lines, to leave room for the editor and the keyboard. */
  isCompact: boolean;
}

export function ExerciseTask({ exercise, isSolved, isCompact }: ExerciseTaskProps): ReactNode {
  const { t } = useTranslation();
  const task = <MarkdownText variant="bodySmall" source={exercise.task} />;
  if (isCompact) {
    return (
      <ScrollView nestedScrollEnabled persistentScrollbar className="max-h-[100px] grow-0">
        {task}
      </ScrollView>
    );
  }
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading" className="shrink">
          {exercise.title}
        </Text>
        {isSolved && <Badge label={t('exercises.solved')} tone="primary" icon={Check} />}
      </View>
      {task}
    </View>
  );
}
