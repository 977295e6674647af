import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { Lesson } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useCatalog } from '@/src/services/useCatalog';
import type { ColorToken } from '@/src/theme/colors';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

import type { CompletionController } from './useLessonCompletion';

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
  completion: CompletionController;
  onOpenLesson: (lessonId: string) => void;
}

export function LessonFooter({ lesson, completion, onOpenLesson }: LessonFooterProps): ReactNode {
  const { lessons } = useCatalog();
  const isCompact = useIsCompactWidth();
  const lessonIndex = lessons.indexOf(lesson);
  const { isCompleted, areActivitiesDone, toggleCompletion, requestNextLesson } = completion;
  const incompleteVariant = areActivitiesDone ? 'filled' : 'outline';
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
        variant={isCompleted ? 'soft' : incompleteVariant}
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
        onOpenLesson={requestNextLesson}
      />
    </ScreenFooter>
  );
}
