/** `edit` is the text from before a large deletion or replacement, and `run` is text that was run. */
export type VersionKind = 'edit' | 'run';

/** Each kind has its own limit for each document, so runs cannot evict deleted text. */
export const MAX_VERSION_COUNTS: Record<VersionKind, number> = { edit: 30, run: 20 };

export interface NewVersion {
  kind: VersionKind;
  code: string;
}

export interface Version extends NewVersion {
  id: number;
  createdAt: Date;
}

/** A document with the versions to store in the same transaction, oldest first. */
export type WithVersions<Value> = Value & { versions?: NewVersion[] };

export function getProgramKey(programId: string): string {
  return `program/${programId}`;
}

export function getExerciseKey(exerciseId: string): string {
  return `exercise/${exerciseId}`;
}

/** A removal is large from half of the text, clamped to this range. */
const MIN_LARGE_REMOVAL_LENGTH = 5;
const MAX_LARGE_REMOVAL_LENGTH = 30;

function isLargeRemoval(code: string, removedLength: number): boolean {
  const threshold = Math.min(code.length / 2, MAX_LARGE_REMOVAL_LENGTH);
  return removedLength >= Math.max(threshold, MIN_LARGE_REMOVAL_LENGTH);
}

/** Returns the combined length of the common prefix and the common suffix. */
function measureCommonEnds(left: string, right: string): number {
  const maxLength = Math.min(left.length, right.length);
  let length = 0;
  while (length < maxLength && left[length] === right[length]) length++;
  for (let index = -1; length < maxLength && left.at(index) === right.at(index); index--) length++;
  return length;
}

/** Typing inserts one character at a time, so a longer insertion over text is a paste. */
function isLargeReplacement(oldCode: string, newCode: string): boolean {
  const commonLength = measureCommonEnds(oldCode, newCode);
  const removedLength = oldCode.length - commonLength;
  const isPasteOverText = removedLength > 1 && newCode.length - commonLength > 1;
  return isPasteOverText || isLargeRemoval(oldCode, removedLength);
}

/** Removes what indenting, toggling comments and completing `tr` to `True` can change. */
function stripFormatting(code: string): string {
  return code.replace(/[\s#]/g, '').toLowerCase();
}

/** False when `newCode` only reformats `oldCode`, or adds to it. */
function removesContent(oldCode: string, newCode: string): boolean {
  const oldContent = stripFormatting(oldCode);
  return measureCommonEnds(oldContent, stripFormatting(newCode)) < oldContent.length;
}

export interface EditAnalysis {
  /** The text to keep as an `edit` version. */
  versionCode?: string;
  /** While consecutive edits only delete, as a held Backspace does: the text before the first. */
  codeBeforeDeletions?: string;
}

/** `codeBeforeDeletions` comes from the analysis of the previous edit. */
export function analyzeEdit(
  oldCode: string,
  newCode: string,
  codeBeforeDeletions = oldCode,
): EditAnalysis {
  if (measureCommonEnds(oldCode, newCode) < newCode.length) {
    const isLossy = isLargeReplacement(oldCode, newCode) && removesContent(oldCode, newCode);
    return isLossy ? { versionCode: oldCode } : {};
  }

  const removedLength = oldCode.length - newCode.length;
  const earlierRemovedLength = codeBeforeDeletions.length - oldCode.length;
  const isAlreadyKept = isLargeRemoval(codeBeforeDeletions, earlierRemovedLength);
  if (isAlreadyKept && removedLength < MAX_LARGE_REMOVAL_LENGTH) return { codeBeforeDeletions };
  if (isLargeRemoval(oldCode, removedLength)) return { versionCode: oldCode };
  return isLargeRemoval(codeBeforeDeletions, earlierRemovedLength + removedLength)
    ? { versionCode: codeBeforeDeletions, codeBeforeDeletions }
    : { codeBeforeDeletions };
}

/** Returns the line after the last of `code` when `otherCode` only adds lines at the end. */
export function findFirstChangedLineNumber(code: string, otherCode: string): number {
  const lines = code.split('\n');
  const otherLines = otherCode.split('\n');
  const index = lines.findIndex((line, lineIndex) => line !== otherLines[lineIndex]);
  return (index === -1 ? lines.length : index) + 1;
}
