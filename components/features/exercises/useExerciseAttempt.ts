import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAutosave, type AutosaveStatus } from '@/components/editor/useAutosave';
import { usePythonRun, type PythonRunController } from '@/components/python/usePythonRun';
import type { Exercise } from '@/src/content/types';
import {
  getSubmittedCode,
  restoreWork,
  type ExerciseMode,
  type ExerciseWork,
  type SavedExerciseState,
} from '@/src/domain/exercises';
import { hasPassedAllCases } from '@/src/python/grading';
import { useSaveExerciseWork } from '@/src/queries/exerciseProgress';
import { useRecordExerciseAnswer } from '@/src/queries/lessonAnswers';
import { playResultHaptic } from '@/src/services/haptics';

export interface ExerciseAttempt extends Pick<
  PythonRunController,
  'run' | 'isRunning' | 'stopRun'
> {
  work: ExerciseWork;
  /** Changes whenever the typed code is replaced from outside the editor. */
  revision: number;
  /** These two describe the current answer, and reset when it is edited. */
  isPassed: boolean;
  errorLineNumber: number | null;
  saveStatus: AutosaveStatus;
  flushSave: () => Promise<boolean>;
  updateWork: (changes: Partial<ExerciseWork>) => void;
  replaceCode: (code: string) => void;
  selectMode: (mode: ExerciseMode) => void;
  gradeWork: (submittedWork: ExerciseWork) => Promise<void>;
}

export function useExerciseAttempt(
  exercise: Exercise,
  savedState: SavedExerciseState,
): ExerciseAttempt {
  const [work, setWork] = useState(() => restoreWork(exercise, savedState));
  const [revision, setRevision] = useState(0);
  const { run, isRunning, startRun, stopRun, clearRun } = usePythonRun();
  const {
    status: saveStatus,
    scheduleSave,
    flushSave,
  } = useAutosave(useSaveExerciseWork().mutateAsync);
  const { mutate: recordAnswer } = useRecordExerciseAnswer();

  // A screen further up the stack can edit the same exercise. A stale `work` would overwrite that.
  const isFocused = useIsFocused();
  const [lastSavedWork, setLastSavedWork] = useState(savedState.work);
  if (savedState.work !== lastSavedWork) {
    setLastSavedWork(savedState.work);
    if (!isFocused) {
      const restoredWork = restoreWork(exercise, savedState);
      setWork(restoredWork);
      if (restoredWork.code !== work.code) setRevision(revision + 1);
    }
  }

  const currentResult = run?.request.code === getSubmittedCode(work) ? run.result : undefined;
  const failedCase = currentResult?.caseResults?.find(({ passed, error }) => !passed && error);
  const isPassed = hasPassedAllCases(currentResult);

  function updateWork(changes: Partial<ExerciseWork>): void {
    const nextWork = { ...work, ...changes };
    setWork(nextWork);
    scheduleSave(nextWork);
  }

  async function gradeWork(submittedWork: ExerciseWork): Promise<void> {
    void flushSave();
    const code = getSubmittedCode(submittedWork);
    const result = await startRun({ code, stdin: '', cases: exercise.cases });
    if (!result) return;
    if (result.status === 'stopped') return clearRun();
    playResultHaptic(hasPassedAllCases(result));
    recordAnswer({ exercise, work: submittedWork, isCorrect: hasPassedAllCases(result) });
  }

  return {
    work,
    revision,
    // Failures stay in view as a guide while editing, but a pass says nothing about edited code.
    run: hasPassedAllCases(run?.result) && !isPassed ? undefined : run,
    isRunning,
    isPassed,
    saveStatus,
    flushSave,
    errorLineNumber: failedCase?.error?.lineNumber ?? null,
    stopRun,
    updateWork,
    gradeWork,
    replaceCode: (code) => {
      clearRun();
      updateWork({ code });
      setRevision(revision + 1);
    },
    selectMode: (mode) => {
      clearRun();
      updateWork({ mode });
    },
  };
}
