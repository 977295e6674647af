import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { runAfterWrite } from '@/src/queries/databaseMutation';
import { useSetLessonCompletion } from '@/src/queries/lessonProgress';
import { playResultHaptic } from '@/src/services/haptics';

/**
 * Returns a function that marks the lesson complete. Once that is stored, it calls onStored if the
 * screen is still focused.
 */
export function useCompleteLesson(lessonId: string): (onStored: () => void) => void {
  const navigation = useRootNavigation();
  const { mutateAsync: setLessonCompletion } = useSetLessonCompletion();
  return (onStored) =>
    runAfterWrite(setLessonCompletion({ lessonId, completed: true }), () => {
      playResultHaptic(true);
      if (navigation.isFocused()) onStored();
    });
}
