import Check from 'lucide-react-native/icons/check';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { Lesson } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useInProgressExerciseIds, useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { scaleWithText } from '@/src/theme/scaleWithText';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

/** Returns the status text of a lesson's exercises, or `undefined` before any is started. */
function useExerciseMark(lessonId: string): string | undefined {
  const exercises = useCatalog().getLessonExercises(lessonId);
  const solvedIds = useSolvedExerciseIds();
  const inProgressIds = useInProgressExerciseIds();
  const solvedCount = exercises.filter(({ id }) => solvedIds.has(id)).length;
  if (solvedCount > 0) {
    return t('exercises.lessonProgress', { solvedCount, count: exercises.length });
  }
  const isInProgress = exercises.some(({ id }) => inProgressIds.includes(id));
  return isInProgress ? t('exercises.inProgressMark') : undefined;
}

interface LessonRowProps {
  lesson: Lesson;
  isCurrent: boolean;
  onPress: () => void;
}

export function LessonRow({ lesson, isCurrent, onPress }: LessonRowProps): ReactNode {
  const isCompleted = useCourseProgress().completedLessonIds.has(lesson.id);
  const isLargeText = useIsLargeText();
  const duration = t('learn.minutes', { count: lesson.estMinutes });
  const status = t(isCompleted ? 'learn.modules.completed' : 'learn.modules.notCompleted');
  const exerciseMark = useExerciseMark(lesson.id);
  const durationText = <Text variant="caption">{duration}</Text>;
  return (
    <PressableScale
      aria-label={[lesson.title, duration, status, exerciseMark].filter(Boolean).join(', ')}
      pressedScale={0.98}
      onPress={onPress}
    >
      <View
        className={mergeClasses(
          '-mx-1.5 min-h-12 flex-row items-center gap-3 rounded-tile px-3 py-1.5',
          isCurrent ? 'bg-primary-soft' : 'bg-surface',
        )}
      >
        <View
          className={mergeClasses(
            'h-7 w-7 items-center justify-center rounded-full border-2',
            isCompleted || isCurrent ? 'border-primary bg-primary' : 'border-text-muted/30',
          )}
        >
          {isCompleted && <Icon icon={Check} color="onPrimary" size={16} strokeWidth={2.6} />}
          {isCurrent && !isCompleted && <Icon icon={Play} color="onPrimary" size={11} isFilled />}
        </View>
        <View className="flex-1">
          <Text
            variant="label"
            font={isCurrent ? 'bold' : 'medium'}
            color={isCurrent ? 'primary' : 'text'}
          >
            {lesson.title}
          </Text>
          {exerciseMark !== undefined && (
            <View className="flex-row items-center gap-1">
              <Icon icon={CodeXml} color="accent" size={scaleWithText(13)} strokeWidth={2.4} />
              <Text variant="badge" font="medium" color="accent" className="shrink">
                {exerciseMark}
              </Text>
            </View>
          )}
          {isLargeText && durationText}
        </View>
        {!isLargeText && durationText}
      </View>
    </PressableScale>
  );
}
