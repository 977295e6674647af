import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useSetLessonCompletion } from '@/src/queries/lessonProgress';
import { playResultHaptic } from '@/src/services/haptics';

/**
 * Returns a function that marks the lesson complete. Once that is stored, it calls onStored if the
 * screen is still focused.
 */
export function useCompleteLesson(lessonId: string): (onStored: () => void) => void {
  const navigation = useRootNavigation();
  // The completion can unmount the caller, and the callbacks of `mutate` would then not run.
  const { mutateAsync: setLessonCompletion } = useSetLessonCompletion();
  return (onStored) => {
    setLessonCompletion({ lessonId, completed: true }).then(
      () => {
        playResultHaptic(true);
        if (navigation.isFocused()) onStored();
      },
      // The mutation has already logged the error and shown a toast.
      () => undefined,
    );
  };
}
