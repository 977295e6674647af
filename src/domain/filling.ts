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

/** Selects the first empty gap, else one with an unintended token, preferring the selected gap. */
function selectNextGap(task: TaskTokens, filling: Filling): Filling {
  const { tokenIndexes, selectedGapIndex } = filling;
  const emptyGapIndex = tokenIndexes.indexOf(null);
  if (emptyGapIndex !== -1) return { tokenIndexes, selectedGapIndex: emptyGapIndex };

  const gapTokens = listGapTokens(task, filling);
  const unintendedGapIndex = [selectedGapIndex, ...gapTokens.keys()].find(
    (gapIndex) => gapTokens[gapIndex] !== task.answers[gapIndex],
  );
  return { tokenIndexes, selectedGapIndex: unintendedGapIndex ?? selectedGapIndex };
}

/** Restores `response`. A gap stays empty when the task no longer has its token. */
export function createFilling(task: TaskTokens, response?: AnswerResponse | null): Filling {
  const { tokens, answers } = task;
  const storedTokens = Array.isArray(response) ? response : [];
  const tokenIndexes: Filling['tokenIndexes'] = [];
  for (const gapIndex of answers.keys()) {
    const tokenIndex = tokens.findIndex(
      (token, index) => token === storedTokens[gapIndex] && !tokenIndexes.includes(index),
    );
    tokenIndexes.push(tokenIndex === -1 ? null : tokenIndex);
  }
  return selectNextGap(task, { tokenIndexes, selectedGapIndex: 0 });
}

function setGap(filling: Filling, gapIndex: number, tokenIndex: number | null): Filling {
  const tokenIndexes = [...filling.tokenIndexes];
  tokenIndexes[gapIndex] = tokenIndex;
  return { tokenIndexes, selectedGapIndex: gapIndex };
}

/** Replaces the content of the selected gap, then selects the next gap that needs a token. */
export function insertToken(task: TaskTokens, filling: Filling, tokenIndex: number): Filling {
  return selectNextGap(task, setGap(filling, filling.selectedGapIndex, tokenIndex));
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
