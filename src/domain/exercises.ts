import { isChallenge } from '@/src/content/exercises';
import type { Exercise } from '@/src/content/exerciseTypes';

import { shuffleLines, trimLines } from './lineOrdering';

export type ExerciseMode = 'lineOrdering' | 'editor';

/** The learner's answer in both modes. Switching the mode changes neither. */
export interface ExerciseWork {
  exerciseId: string;
  mode: ExerciseMode;
  code: string;
  orderedLines: string[];
  /** The model solution counts as the hint after the last. */
  revealedHintCount: number;
}

export interface SavedExerciseState {
  work: ExerciseWork | undefined;
  /** The mode of the lesson exercise that was started last. */
  lastMode: ExerciseMode | undefined;
}

/** Ends with an empty line, so that a tap under the starter code is ready for typing. */
export function getInitialCode({ starterCode }: Exercise): string {
  return starterCode && `${starterCode}\n`;
}

/** True when the answer of either mode is edited. A mode switch or a revealed hint is no start. */
export function isStarted(exercise: Exercise, work: ExerciseWork | undefined): boolean {
  if (!work) return false;
  return work.orderedLines.length > 0 || work.code.trim() !== exercise.starterCode.trim();
}

export function restoreWork(
  exercise: Exercise,
  { work, lastMode = 'lineOrdering' }: SavedExerciseState,
): ExerciseWork {
  if (!work) {
    return {
      exerciseId: exercise.id,
      mode: isChallenge(exercise) ? 'editor' : lastMode,
      code: getInitialCode(exercise),
      orderedLines: [],
      revealedHintCount: 0,
    };
  }
  if (isChallenge(exercise)) return work;
  // A new bundle may no longer offer some of the saved lines.
  const offeredTexts = trimLines(shuffleLines(exercise));
  const orderedLines = work.orderedLines.filter((line) => offeredTexts.includes(line.trim()));
  return { ...work, orderedLines };
}

export function getSubmittedCode({ mode, code, orderedLines }: ExerciseWork): string {
  return mode === 'editor' ? code : orderedLines.join('\n');
}
