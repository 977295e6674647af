import type { Catalog } from '@/src/content/catalog';
import type { Exercise, LessonExercise } from '@/src/content/exerciseTypes';

import { shuffleItems } from './shuffle';

/** The order of the module that teaches indentation. */
const INDENTATION_MODULE_ORDER = 5;

/** The first difference between an arrangement and the solution. */
export type OrderingProblem =
  | { kind: 'distractor' | 'indentation' | 'order'; lineIndex: number }
  | { kind: 'missing'; lineCount: number };

export function hasEditableIndentation({ lessonId }: Exercise, catalog: Catalog): boolean {
  return catalog.getModule(catalog.getLesson(lessonId).moduleId).order >= INDENTATION_MODULE_ORDER;
}

export function listSolutionLines({ solutionCode }: Pick<Exercise, 'solutionCode'>): string[] {
  return solutionCode.split('\n').filter((line) => line.trim());
}

export function trimLines(lines: string[]): string[] {
  return lines.map((line) => line.trim());
}

/** Removes one occurrence from `lines` for each entry of `usedLines`. */
export function listRemainingLines(lines: string[], usedLines: string[]): string[] {
  return usedLines.reduce(
    (remainingLines, line) => removeLine(remainingLines, remainingLines.indexOf(line)),
    lines,
  );
}

/** Shuffles the solution's lines and the distractors, deterministically and never into solved order. */
export function shuffleLines({ id, solutionCode, distractorLines }: LessonExercise): string[] {
  const solutionLines = listSolutionLines({ solutionCode });
  const lines = shuffleItems([...solutionLines, ...distractorLines], id);
  const isSolved = listRemainingLines(lines, distractorLines).every(
    (line, index) => line === solutionLines[index],
  );
  return isSolved ? lines.reverse() : lines;
}

/** Returns the lines that can still be added, without their indentation if that is editable. */
export function listUnusedLines(
  exercise: LessonExercise,
  orderedLines: string[],
  isIndentationEditable: boolean,
): string[] {
  if (!isIndentationEditable) return listRemainingLines(shuffleLines(exercise), orderedLines);
  const solutionTexts = trimLines(listSolutionLines(exercise));
  const offeredLines = shuffleLines({
    ...exercise,
    solutionCode: solutionTexts.join('\n'),
    // A distractor that differs only in its indentation would be a duplicate.
    distractorLines: trimLines(exercise.distractorLines).filter(
      (text) => !solutionTexts.includes(text),
    ),
  });
  return listRemainingLines(offeredLines, trimLines(orderedLines));
}

/** Python ignores the indentation of a line that continues inside brackets. */
function trimContinuationLines(lines: string[], solutionLines: string[]): string[] {
  const continuationTexts = trimLines(solutionLines).filter(
    (text, index) => /^[)\]}]/.test(text) || /[,([{]$/.test(solutionLines[index - 1] ?? ''),
  );
  return lines.map((line) => (continuationTexts.includes(line.trim()) ? line.trim() : line));
}

/** Returns the index of the first line that `expectedLines` lacks or has fewer copies of, or -1. */
function findSurplusIndex(lines: string[], expectedLines: string[]): number {
  return lines.findIndex(
    (line, index) => !listRemainingLines(expectedLines, lines.slice(0, index)).includes(line),
  );
}

/** Explains an arrangement that failed. Returns `undefined` when it is the solution. */
export function findOrderingProblem(
  exercise: Pick<Exercise, 'solutionCode'>,
  orderedLines: string[],
  isIndentationEditable: boolean,
): OrderingProblem | undefined {
  const solutionLines = listSolutionLines(exercise);
  const expectedLines = trimContinuationLines(solutionLines, solutionLines);
  const expectedTexts = trimLines(expectedLines);
  const lines = trimContinuationLines(orderedLines, solutionLines);

  const distractorIndex = isIndentationEditable
    ? findSurplusIndex(trimLines(lines), expectedTexts)
    : findSurplusIndex(lines, expectedLines);
  if (distractorIndex !== -1) return { kind: 'distractor', lineIndex: distractorIndex };

  const lineCount = expectedLines.length - lines.length;
  if (lineCount > 0) return { kind: 'missing', lineCount };

  const misindentedIndex = lines.findIndex((line) => !expectedLines.includes(line));
  if (misindentedIndex !== -1) return { kind: 'indentation', lineIndex: misindentedIndex };

  const lineIndex = lines.findIndex((line, index) => line !== expectedLines[index]);
  if (lineIndex === -1) return undefined;
  const isInOrder = lines[lineIndex]?.trim() === expectedTexts[lineIndex];
  return { kind: isInOrder ? 'indentation' : 'order', lineIndex };
}

/** Returns the index of a distractor that was added to all of the solution's lines. */
export function findExtraLineIndex(
  exercise: Pick<Exercise, 'solutionCode'>,
  orderedLines: string[],
): number | undefined {
  const solutionTexts = trimLines(listSolutionLines(exercise));
  const texts = trimLines(orderedLines);
  const isComplete = listRemainingLines(solutionTexts, texts).length === 0;
  const lineIndex = findSurplusIndex(texts, solutionTexts);
  return isComplete && lineIndex !== -1 ? lineIndex : undefined;
}

export function removeLine(lines: string[], lineIndex: number): string[] {
  return lines.filter((_, index) => index !== lineIndex);
}

export function moveLine(lines: string[], fromIndex: number, toIndex: number): string[] {
  const movedLines = [...lines];
  movedLines.splice(toIndex, 0, ...movedLines.splice(fromIndex, 1));
  return movedLines;
}
