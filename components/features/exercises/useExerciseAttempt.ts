import { useCodeValidation } from '@/components/editor/useCodeValidation';
import { useDocument, type OpenDocument } from '@/components/editor/useDocument';
import { useRunConsole, type RunConsole } from '@/components/python/console/useRunConsole';
import { usePythonRun, type PythonRunController } from '@/components/python/usePythonRun';
import type { Exercise } from '@/src/content/exerciseTypes';
import {
  getInitialCode,
  getSubmittedCode,
  restoreWork,
  type ExerciseMode,
  type ExerciseWork,
  type SavedExerciseState,
} from '@/src/domain/exercises';
import { getExerciseKey } from '@/src/editor/versions';
import { findFirstFailure } from '@/src/python/grading';
import { useSaveExerciseWork } from '@/src/queries/exerciseProgress';

import { listRunFiles } from './trialRun';
import { useGrading, type GradingResult } from './useGrading';

export interface ExerciseAttempt
  extends OpenDocument<ExerciseWork>, Pick<PythonRunController, 'run' | 'isRunning' | 'stopRun'> {
  runConsole: RunConsole;
  isGrading: boolean;
  /** The result of the latest Check, whatever was edited since. */
  latestResult: GradingResult | undefined;
  /** These two describe the current answer, and reset when it is edited. */
  currentResult: GradingResult | undefined;
  errorLineNumber: number | null;
  selectMode: (mode: ExerciseMode) => void;
  /** Resets the answer of the current mode, the hints and the result. */
  startOver: () => void;
  runWork: (work: ExerciseWork, timeLimitMs?: number) => void;
  checkWork: (work: ExerciseWork) => void;
}

/** `onStart` precedes each Run and each Check. */
export function useExerciseAttempt(
  exercise: Exercise,
  savedState: SavedExerciseState,
  onStart: () => void,
): ExerciseAttempt {
  const workDocument = useDocument({
    getInitialValue: () => restoreWork(exercise, savedState),
    getKey: ({ exerciseId }) => getExerciseKey(exerciseId),
    saveValue: useSaveExerciseWork(),
  });
  const { value, editValue, replaceCode, saveVersion, flushSave } = workDocument;
  const validateCode = useCodeValidation();
  const controller = usePythonRun();
  const runConsole = useRunConsole(controller);
  const { latestResult, isGrading, gradeWork, clearResult } = useGrading(exercise, controller);
  const { run, isRunning, startRun, stopRun, clearRun } = controller;

  const currentCode = getSubmittedCode(value);
  const currentResult = latestResult?.request.code === currentCode ? latestResult : undefined;
  const failure = findFirstFailure(exercise.cases, currentResult?.caseResults ?? []);
  const error = run?.request.cases ? failure?.caseResult.error : run?.result?.error;

  /** Returns false when `work` cannot run now. A Run in progress is replaced. */
  function prepareRun(work: ExerciseWork): boolean {
    const code = getSubmittedCode(work);
    if (isGrading || !validateCode(code)) return false;
    clearRun();
    if (work.mode === 'editor') saveVersion({ kind: 'run', code });
    void flushSave();
    onStart();
    return true;
  }

  function runWork(work: ExerciseWork, timeLimitMs?: number): void {
    if (!prepareRun(work)) return;
    const code = getSubmittedCode(work);
    void startRun({
      code,
      stdin: '',
      files: listRunFiles(exercise),
      isInteractive: true,
      timeLimitMs:
        timeLimitMs ?? (run?.request.code === code ? run.request.timeLimitMs : undefined),
    });
  }

  function startOver(): void {
    clearRun();
    clearResult();
    if (value.mode === 'editor') replaceCode(getInitialCode(exercise));
    else editValue({ orderedLines: [] });
    editValue({ revealedHintCount: 0 });
  }

  return {
    ...workDocument,
    run,
    runConsole,
    isRunning,
    isGrading,
    latestResult,
    currentResult,
    errorLineNumber: run?.request.code === currentCode ? (error?.lineNumber ?? null) : null,
    stopRun,
    startOver,
    runWork,
    checkWork: (work) => {
      if (prepareRun(work)) void gradeWork(work);
    },
    selectMode: (mode) => {
      clearRun();
      editValue({ mode });
    },
  };
}
