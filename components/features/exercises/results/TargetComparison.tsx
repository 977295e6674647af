import type { ReactNode } from 'react';

import { DrawingComparison } from '@/components/code/drawing/DrawingComparison';
import type { Exercise } from '@/src/content/exerciseTypes';
import type { DrawingCommand } from '@/src/python/drawing/types';

import type { ExerciseAttempt } from '../useExerciseAttempt';

const EMPTY_DRAWING: DrawingCommand[] = [];

interface TargetComparisonProps {
  exercise: Exercise;
  attempt: ExerciseAttempt;
}

/** The target of the first case, if it has one, beside the picture of the latest Run or Check. */
export function TargetComparison({
  exercise,
  attempt: { run, currentResult },
}: TargetComparisonProps): ReactNode {
  const expectedDrawing = exercise.cases[0]?.expectedDrawing;
  if (!expectedDrawing) return null;

  const result = run?.result?.caseResults?.[0] ?? run?.result;
  const firstCaseResult = currentResult?.caseResults[0];
  return (
    <DrawingComparison
      expectedDrawing={expectedDrawing}
      drawing={result && (result.drawing ?? EMPTY_DRAWING)}
      difference={result === firstCaseResult ? firstCaseResult?.drawingDifference : undefined}
    />
  );
}
