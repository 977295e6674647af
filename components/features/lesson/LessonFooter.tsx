import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { Lesson } from '@/src/content/types';
import { isLastRemainingInModule } from '@/src/domain/progress';
import { useCourseProgress, useSetLessonCompletion } from '@/src/queries/lessonProgress';
import { playResultHaptic } from '@/src/services/haptics';
import { useCatalog } from '@/src/services/useCatalog';
import { dismissToast, showToast } from '@/src/stores/toastStore';
import type { ColorToken } from '@/src/theme/colors';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

import { MilestoneDialog } from './MilestoneDialog';

interface AdjacentLessonButtonProps {
  label: string;
  icon: LucideIcon;
  color?: ColorToken;
  /** `undefined` at either end of the course. */
  lesson: Lesson | undefined;
  onOpenLesson: (lessonId: string) => void;
}

function AdjacentLessonButton({
  label,
  icon,
  color,
  lesson,
  onOpenLesson,
}: AdjacentLessonButtonProps): ReactNode {
  return (
    <PressableScale
      aria-label={label}
      disabled={!lesson}
      onPress={() => lesson && onOpenLesson(lesson.id)}
    >
      <View
        className={mergeClasses(
          'min-h-[54px] min-w-14 items-center justify-center gap-0.5',
          !lesson && 'opacity-30',
        )}
      >
        <Icon icon={icon} color={color} size={22} />
        <Text variant="badge" font="semibold" color={color} maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

interface LessonFooterProps {
  lesson: Lesson;
  onOpenLesson: (lessonId: string) => void;
}

export function LessonFooter({ lesson, onOpenLesson }: LessonFooterProps): ReactNode {
  const { t } = useTranslation();
  const { lessons } = useCatalog();
  const progress = useCourseProgress();
  const isCompact = useIsCompactWidth();
  const { mutate: setLessonCompletion } = useSetLessonCompletion();
  const [isMilestoneVisible, setIsMilestoneVisible] = useState(false);
  const lessonIndex = lessons.indexOf(lesson);
  const isCompleted = progress.completedLessonIds.has(lesson.id);

  function showCompletion(): void {
    playResultHaptic(true);
    if (isLastRemainingInModule(lesson, progress)) {
      setIsMilestoneVisible(true);
    } else {
      const completedCount = progress.completedLessonIds.size + 1;
      showToast(
        t('learn.lesson.completedToast', { completedCount, total: lessons.length }),
        'success',
      );
    }
  }

  function toggleCompletion(): void {
    setLessonCompletion(
      { lessonId: lesson.id, completed: !isCompleted },
      { onSuccess: isCompleted ? dismissToast : showCompletion },
    );
  }

  const completionIcon = isCompleted ? CircleCheck : Check;
  return (
    <ScreenFooter>
      <AdjacentLessonButton
        label={t('learn.lesson.previous')}
        icon={ArrowLeft}
        lesson={lessons[lessonIndex - 1]}
        onOpenLesson={onOpenLesson}
      />
      <Button
        label={t(isCompleted ? 'learn.lesson.completed' : 'learn.lesson.markComplete')}
        accessibilityHint={isCompleted ? t('learn.lesson.undoHint') : undefined}
        variant={isCompleted ? 'soft' : 'filled'}
        size={isCompact ? 'small' : 'regular'}
        icon={isCompact ? undefined : completionIcon}
        className="flex-1"
        onPress={toggleCompletion}
      />
      <AdjacentLessonButton
        label={t('learn.lesson.next')}
        icon={ArrowRight}
        color={isCompleted ? 'primary' : 'text'}
        lesson={lessons[lessonIndex + 1]}
        onOpenLesson={onOpenLesson}
      />
      {isMilestoneVisible && (
        <MilestoneDialog
          moduleId={lesson.moduleId}
          onOpenLesson={onOpenLesson}
          onDismiss={() => setIsMilestoneVisible(false)}
        />
      )}
    </ScreenFooter>
  );
}
