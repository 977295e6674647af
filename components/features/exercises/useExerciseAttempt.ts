import { useDocument, type OpenDocument } from '@/components/editor/useDocument';
import { usePythonRun, type PythonRunController } from '@/components/python/usePythonRun';
import type { Exercise } from '@/src/content/exerciseTypes';
import {
  getSubmittedCode,
  restoreWork,
  type ExerciseMode,
  type ExerciseWork,
  type SavedExerciseState,
} from '@/src/domain/exercises';
import { getExerciseKey } from '@/src/editor/versions';
import { hasPassedAllCases } from '@/src/python/grading';
import { useSaveExerciseWork } from '@/src/queries/exerciseProgress';
import { useRecordExerciseAnswer } from '@/src/queries/lessonAnswers';
import { playResultHaptic } from '@/src/services/haptics';

export interface ExerciseAttempt
  extends OpenDocument<ExerciseWork>, Pick<PythonRunController, 'run' | 'isRunning' | 'stopRun'> {
  /** These two describe the current answer, and reset when it is edited. */
  isPassed: boolean;
  errorLineNumber: number | null;
  selectMode: (mode: ExerciseMode) => void;
  gradeWork: (submittedWork: ExerciseWork) => Promise<void>;
}

export function useExerciseAttempt(
  exercise: Exercise,
  savedState: SavedExerciseState,
): ExerciseAttempt {
  const workDocument = useDocument({
    getInitialValue: () => restoreWork(exercise, savedState),
    getKey: ({ exerciseId }) => getExerciseKey(exerciseId),
    saveValue: useSaveExerciseWork(),
  });
  const { value: work, editValue, replaceCode, keepVersion, flushSave } = workDocument;
  const { run, isRunning, startRun, stopRun, clearRun } = usePythonRun();
  const { mutate: recordAnswer } = useRecordExerciseAnswer();

  const currentResult = run?.request.code === getSubmittedCode(work) ? run.result : undefined;
  const failedCase = currentResult?.caseResults?.find(({ passed, error }) => !passed && error);
  const isPassed = hasPassedAllCases(currentResult);

  async function gradeWork(submittedWork: ExerciseWork): Promise<void> {
    const code = getSubmittedCode(submittedWork);
    if (submittedWork.mode === 'editor') keepVersion({ kind: 'run', code });
    void flushSave();
    const result = await startRun({ code, stdin: '', cases: exercise.cases });
    if (!result) return;
    if (result.status === 'stopped') return clearRun();
    playResultHaptic(hasPassedAllCases(result));
    recordAnswer({ exercise, work: submittedWork, isCorrect: hasPassedAllCases(result) });
  }

  return {
    ...workDocument,
    // After an edit, a failed run stays visible, and a passed run is hidden as stale.
    run: hasPassedAllCases(run?.result) && !isPassed ? undefined : run,
    isRunning,
    isPassed,
    errorLineNumber: failedCase?.error?.lineNumber ?? null,
    stopRun,
    gradeWork,
    replaceCode: (code) => {
      clearRun();
      replaceCode(code);
    },
    selectMode: (mode) => {
      clearRun();
      editValue({ mode });
    },
  };
}
