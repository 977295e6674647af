/** Rules over a lesson's actions, which are its tasks and quick checks. */
import { joinProse, listWords } from '@/scripts/content/checks/prose';
import { checkCondition, checkRange, type Violation } from '@/scripts/content/problems';
import type { SourceBlock, SourceLesson } from '@/scripts/content/source/types';

const MAX_WORDS_BEFORE_FIRST_ACTION = 100;
const MAX_WORDS_BETWEEN_ACTIONS = 150;
const EXCERPT_WORD_COUNT = 6;

interface ProseSegment {
  words: string[];
  /** Describes the action that ends the segment. */
  nextAction: string;
}

function splitAtActions(blocks: SourceBlock[]): ProseSegment[] {
  const segments: ProseSegment[] = [];
  let words: string[] = [];
  for (const block of blocks) {
    if (block.type === 'task' || block.type === 'check') {
      const id = block.type === 'task' ? block.taskId : block.checkId;
      segments.push({ words, nextAction: `${block.type} "${id}"` });
      words = [];
    } else {
      words.push(...listWords(joinProse([block])));
    }
  }
  return [...segments, { words, nextAction: 'the closing exercise' }];
}

function checkWordCount({ words, nextAction }: ProseSegment, index: number): Violation[] {
  const maxCount = index === 0 ? MAX_WORDS_BEFORE_FIRST_ACTION : MAX_WORDS_BETWEEN_ACTIONS;
  const start = words.slice(0, EXCERPT_WORD_COUNT).join(' ');
  const end = words.slice(-EXCERPT_WORD_COUNT).join(' ');
  const message =
    `Expected at most ${maxCount} words before ${nextAction}, ` +
    `found ${words.length}: "${start} … ${end}"`;
  return checkCondition(words.length <= maxCount, 'spacing', message);
}

export function checkActions({ blocks, checks, tasks }: SourceLesson): Violation[] {
  const kindCount = new Set(tasks.map(({ kind }) => kind)).size;
  const outputChecks = checks.filter(({ category }) => category === 'output');
  return [
    ...checkRange(checks.length, [2, Infinity], 'checks', 'quick checks'),
    ...checkRange(outputChecks.length, [1, Infinity], 'checks', 'of category "output"'),
    ...checkRange(tasks.length, [4, Infinity], 'tasks', 'tasks'),
    ...checkRange(kindCount, [2, Infinity], 'tasks', 'kinds of task'),
    ...splitAtActions(blocks).flatMap(checkWordCount),
  ];
}
