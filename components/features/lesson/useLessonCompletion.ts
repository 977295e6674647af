import { useCompleteLesson } from '@/components/course/useCompleteLesson';
import type { Lesson } from '@/src/content/types';
import type { LessonActivity } from '@/src/domain/lessonActivities';
import { isLastRemainingInModule } from '@/src/domain/progress';
import { t } from '@/src/i18n/i18n';
import type { SummaryMode } from '@/src/navigation/routes';
import { useCourseProgress, useSetLessonCompletion } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';
import { dismissToast, showToast } from '@/src/stores/toastStore';

interface CompletionOptions {
  lesson: Lesson;
  activities: LessonActivity[];
  onOpenSummary: (mode: SummaryMode) => void;
  onOpenLesson: (lessonId: string) => void;
}

export interface CompletionController {
  isCompleted: boolean;
  areActivitiesDone: boolean;
  toggleCompletion: () => void;
  /** Like openNextLesson, but first offers to complete a lesson whose activities are done. */
  requestNextLesson: () => void;
  openNextLesson: () => void;
  acceptOffer: () => void;
}

export function useLessonCompletion({
  lesson,
  activities,
  onOpenSummary,
  onOpenLesson,
}: CompletionOptions): CompletionController {
  const { lessons } = useCatalog();
  const progress = useCourseProgress();
  const completeLesson = useCompleteLesson(lesson.id);
  const { mutate: setLessonCompletion } = useSetLessonCompletion();
  const isCompleted = progress.completedLessonIds.has(lesson.id);
  const areActivitiesDone = activities.every(({ isDone }) => isDone);
  const completesModule = isLastRemainingInModule(lesson, progress);

  function showCompletionToast(): void {
    const completedCount = progress.completedLessonIds.size + 1;
    showToast(
      t('learn.lesson.completedToast', { completedCount, total: lessons.length }),
      'success',
    );
  }

  function toggleCompletion(): void {
    if (isCompleted) {
      setLessonCompletion({ lessonId: lesson.id, completed: false }, { onSuccess: dismissToast });
    } else if (areActivitiesDone || completesModule) {
      completeLesson(() => onOpenSummary('completion'));
    } else {
      completeLesson(showCompletionToast);
    }
  }

  function openNextLesson(): void {
    const nextLesson = lessons[lessons.indexOf(lesson) + 1];
    if (nextLesson) onOpenLesson(nextLesson.id);
  }

  function requestNextLesson(): void {
    if (areActivitiesDone && !isCompleted) onOpenSummary('offer');
    else openNextLesson();
  }

  function acceptOffer(): void {
    completeLesson(() => {
      if (completesModule) return onOpenSummary('completion');
      showCompletionToast();
      openNextLesson();
    });
  }

  return {
    isCompleted,
    areActivitiesDone,
    toggleCompletion,
    requestNextLesson,
    openNextLesson,
    acceptOffer,
  };
}
