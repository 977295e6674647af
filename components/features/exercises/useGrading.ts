import { useState } from 'react';

import type { PythonRunController } from '@/components/python/usePythonRun';
import type { Exercise, WrongAnswer } from '@/src/content/exerciseTypes';
import { getSubmittedCode, type ExerciseWork } from '@/src/domain/exercises';
import { logError } from '@/src/logging/logError';
import { findWrongAnswer } from '@/src/python/feedback/wrongAnswers';
import { hasPassedAllCases } from '@/src/python/grading';
import type { CaseResult, RunRequest } from '@/src/python/types';
import { useRecordExerciseAnswer } from '@/src/queries/lessonAnswers';
import { playResultHaptic } from '@/src/services/haptics';
import { useServices } from '@/src/services/ServicesContext';

/** The result of a Check whose answer is stored. */
export interface GradingResult {
  request: RunRequest;
  caseResults: CaseResult[];
  isPassed: boolean;
  /** True until the exercise's wrong answers have been compared with caseResults. */
  isDiagnosing: boolean;
  wrongAnswer?: WrongAnswer;
}

interface Grading {
  /** It can be that of earlier code. */
  latestResult: GradingResult | undefined;
  /** True from the start of a Check until its answer is stored. */
  isGrading: boolean;
  gradeWork: (work: ExerciseWork) => Promise<void>;
  /** Also discards a result whose answer is still being stored. */
  clearResult: () => void;
}

export function useGrading(
  exercise: Exercise,
  { run, startRun, clearRun }: PythonRunController,
): Grading {
  const { pythonRunner } = useServices();
  const { mutate: recordAnswer, reset: resetMutation } = useRecordExerciseAnswer();
  const [latestResult, setLatestResult] = useState<GradingResult>();

  async function showResult(
    result: GradingResult,
    pendingWrongAnswer: Promise<WrongAnswer | undefined>,
  ): Promise<void> {
    playResultHaptic(result.isPassed);
    setLatestResult(result);
    const wrongAnswer = await pendingWrongAnswer;
    setLatestResult((latest) =>
      latest === result ? { ...result, wrongAnswer, isDiagnosing: false } : latest,
    );
  }

  async function gradeWork(work: ExerciseWork): Promise<void> {
    const request = { code: getSubmittedCode(work), stdin: '', cases: exercise.cases };
    const runResult = await startRun(request);
    if (!runResult) return;
    if (runResult.status === 'stopped') return clearRun();

    const { caseResults = [] } = runResult;
    const isPassed = hasPassedAllCases(runResult);
    // Started before the write, after which it could stop a run that another screen has begun.
    const pendingWrongAnswer = pythonRunner
      .runExclusively((runCode) => findWrongAnswer(exercise, caseResults, runCode))
      .catch((error: unknown) => {
        logError(`Cannot run the wrong answers of exercise "${exercise.id}"`, error);
        return undefined;
      });
    const result = { request, caseResults, isPassed, isDiagnosing: !isPassed };
    recordAnswer(
      { exercise, work, isCorrect: isPassed },
      { onSuccess: () => void showResult(result, pendingWrongAnswer), onError: clearRun },
    );
  }

  function clearResult(): void {
    resetMutation();
    setLatestResult(undefined);
  }

  const isGrading =
    run?.request.cases !== undefined &&
    run.phase !== 'startFailed' &&
    run.request !== latestResult?.request;
  return { latestResult, isGrading, gradeWork, clearResult };
}
