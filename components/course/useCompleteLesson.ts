import { useSetLessonCompletion } from '@/src/queries/lessonProgress';
import { playResultHaptic } from '@/src/services/haptics';

/** Returns a function that marks the lesson complete, and calls onStored once that is stored. */
export function useCompleteLesson(lessonId: string): (onStored: () => void) => void {
  const { mutate: setLessonCompletion } = useSetLessonCompletion();
  return (onStored) =>
    setLessonCompletion(
      { lessonId, completed: true },
      {
        onSuccess: () => {
          playResultHaptic(true);
          onStored();
        },
      },
    );
}
