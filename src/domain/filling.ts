import type { BlanksTask } from '@/src/content/taskTypes';

import type { AnswerResponse } from './answerEvents';

type TaskTokens = Pick<BlanksTask, 'tokens' | 'answers'>;

/** The state of the gaps of a BlanksTask. */
export interface Filling {
  /** For each gap, an index into the task's `tokens`, or null while the gap is empty. */
  tokenIndexes: (number | null)[];
  /** The gap that receives the next token. */
  selectedGapIndex: number;
}

/** Restores `response`. A gap stays empty when the task no longer has its token. */
export function createFilling(
  { tokens, answers }: TaskTokens,
  response?: AnswerResponse | null,
): Filling {
  const storedTokens = Array.isArray(response) ? response : [];
  const tokenIndexes: Filling['tokenIndexes'] = [];
  for (const gapIndex of answers.keys()) {
    const tokenIndex = tokens.findIndex(
      (token, index) => token === storedTokens[gapIndex] && !tokenIndexes.includes(index),
    );
    tokenIndexes.push(tokenIndex === -1 ? null : tokenIndex);
  }
  return { tokenIndexes, selectedGapIndex: Math.max(0, tokenIndexes.indexOf(null)) };
}

function setGap(filling: Filling, gapIndex: number, tokenIndex: number | null): Filling {
  const tokenIndexes = [...filling.tokenIndexes];
  tokenIndexes[gapIndex] = tokenIndex;
  return { tokenIndexes, selectedGapIndex: gapIndex };
}

/** Replaces the content of the selected gap, then selects the first empty gap, if any. */
export function insertToken(filling: Filling, tokenIndex: number): Filling {
  const nextFilling = setGap(filling, filling.selectedGapIndex, tokenIndex);
  const emptyGapIndex = nextFilling.tokenIndexes.indexOf(null);
  return emptyGapIndex === -1 ? nextFilling : { ...nextFilling, selectedGapIndex: emptyGapIndex };
}

/** Empties the gap at `gapIndex` and selects it. */
export function clearGap(filling: Filling, gapIndex: number): Filling {
  return setGap(filling, gapIndex, null);
}

/** Returns the token of each gap, with `undefined` for an empty one. */
export function listGapTokens({ tokens }: TaskTokens, filling: Filling): (string | undefined)[] {
  return filling.tokenIndexes.map((index) => (index === null ? undefined : tokens[index]));
}

/** Returns the token of each gap, or `undefined` while any gap is empty. */
export function getFillingResponse(task: TaskTokens, filling: Filling): string[] | undefined {
  const gapTokens = listGapTokens(task, filling);
  return gapTokens.every((token) => token !== undefined) ? gapTokens : undefined;
}
