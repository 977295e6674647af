import type { LessonExercise } from '@/src/content/exerciseTypes';

import { shuffleItems } from './shuffle';

/** Removes one occurrence from `lines` for each entry of `usedLines`. */
export function listRemainingLines(lines: string[], usedLines: string[]): string[] {
  return usedLines.reduce(
    (remainingLines, line) => removeLine(remainingLines, remainingLines.indexOf(line)),
    lines,
  );
}

/** Shuffles the solution's lines and the distractors, deterministically and never into solved order. */
export function shuffleLines({ id, solutionCode, distractorLines }: LessonExercise): string[] {
  const solutionLines = solutionCode.split('\n').filter((line) => line.trim());
  const lines = shuffleItems([...solutionLines, ...distractorLines], id);
  const isSolved = listRemainingLines(lines, distractorLines).every(
    (line, index) => line === solutionLines[index],
  );
  return isSolved ? lines.reverse() : lines;
}

export function removeLine(lines: string[], lineIndex: number): string[] {
  return lines.filter((_, index) => index !== lineIndex);
}

export function moveLine(lines: string[], fromIndex: number, toIndex: number): string[] {
  const movedLines = [...lines];
  movedLines.splice(toIndex, 0, ...movedLines.splice(fromIndex, 1));
  return movedLines;
}
