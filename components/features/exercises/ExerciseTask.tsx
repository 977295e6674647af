import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { MarkdownText } from '@/components/markdown/MarkdownText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { getTaskSummary } from '@/src/content/exercises';
import type { Exercise } from '@/src/content/exerciseTypes';
import { t } from '@/src/i18n/i18n';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

interface ExerciseTaskProps {
  exercise: Exercise;
  /** Shows only the task's summary. */
  isCollapsed: boolean;
  onToggle: () => void;
}

export function ExerciseTask({ exercise, isCollapsed, onToggle }: ExerciseTaskProps): ReactNode {
  const isSolved = useSolvedExerciseIds().has(exercise.id);
  const isLargeText = useIsLargeText();
  const summary = getTaskSummary(exercise);
  return (
    <Card className="rounded-panel px-0 py-0">
      <PressableScale aria-expanded={!isCollapsed} pressedScale={0.98} onPress={onToggle}>
        <View className="min-h-[52px] flex-row items-center gap-2.5 px-4 py-2">
          <View
            className={mergeClasses(
              'flex-1',
              isLargeText ? 'items-start gap-1.5 pb-1' : 'flex-row items-center gap-2.5',
            )}
          >
            <InlineMarkdown
              variant="bodySmall"
              font="semibold"
              color="text"
              className={isLargeText ? 'self-stretch' : 'flex-1'}
              source={summary}
            />
            {isSolved && <Badge label={t('exercises.solved')} tone="primary" icon={Check} />}
          </View>
          <Icon icon={isCollapsed ? ChevronDown : ChevronUp} color="textMuted" />
        </View>
      </PressableScale>
      {!isCollapsed && (
        <View className="px-4 pb-3.5">
          <MarkdownText variant="bodySmall" source={exercise.task.slice(summary.length)} />
        </View>
      )}
    </Card>
  );
}
