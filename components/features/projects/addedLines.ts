import { diffArrays } from 'diff/lib/diff/array.js';

/** Returns the 1-based numbers of the lines that `solutionCode` adds to or changes in `starterCode`. */
export function listAddedLineNumbers(starterCode: string, solutionCode: string): number[] {
  return diffArrays(starterCode.split('\n'), solutionCode.split('\n'))
    .filter((change) => !change.removed)
    .flatMap((change) => change.value.map(() => change.added))
    .flatMap((isAdded, index) => (isAdded ? [index + 1] : []));
}
