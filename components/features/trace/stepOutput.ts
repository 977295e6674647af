import { sliceSpans } from '@/src/content/sliceSpans';
import { countCodePoints, MAX_OUTPUT_LENGTH } from '@/src/python/limits';
import type { OutputChunk, RunResult } from '@/src/python/types';

/** Bounds the cost of drawing a step. The last step has the whole output. */
const MAX_LINE_COUNT = 30;
const ELISION_CHUNK: OutputChunk = { stream: 'stdout', text: '…\n' };

interface StepOutput {
  /** The output up to the step. */
  chunks: OutputChunk[];
  /** The output since the previous step. */
  printedText: string;
  isTruncated: boolean;
}

/** Joins consecutive `chunks` of the same stream. */
export function mergeChunks(chunks: OutputChunk[]): OutputChunk[] {
  const mergedChunks: OutputChunk[] = [];
  for (const { stream, text } of chunks) {
    const lastChunk = mergedChunks.at(-1);
    if (lastChunk?.stream === stream) lastChunk.text += text;
    else mergedChunks.push({ stream, text });
  }
  return mergedChunks;
}

/** Returns the offset of the last MAX_LINE_COUNT lines of `text` that precede `endOffset`. */
function findTailOffset(text: string, endOffset: number): number {
  let breakOffset = endOffset - 1;
  for (let lineCount = 0; lineCount < MAX_LINE_COUNT; lineCount++) {
    if (breakOffset <= 0) return 0;
    breakOffset = text.lastIndexOf('\n', breakOffset - 1);
  }
  return breakOffset + 1;
}

/** Selects from `chunks`, the output of `result`, what the step at `stepIndex` shows. */
export function getStepOutput(
  { steps = [], status, isTruncated }: RunResult,
  chunks: OutputChunk[],
  stepIndex: number,
): StepOutput {
  const text = chunks.map((chunk) => chunk.text).join('');
  const stepOffset = steps[stepIndex]?.outputLength ?? 0;
  const isLastStep = stepIndex >= steps.length - 1;
  // A traceback follows the last step. Output after the step limit is caused by stopping.
  const endOffset = isLastStep && status !== 'stopped' ? text.length : stepOffset;
  const startOffset = isLastStep ? 0 : findTailOffset(text, endOffset);
  return {
    chunks: [
      ...(startOffset > 0 ? [ELISION_CHUNK] : []),
      ...sliceSpans(chunks, startOffset, endOffset),
    ],
    printedText: text.slice(steps[stepIndex - 1]?.outputLength ?? 0, stepOffset),
    isTruncated: isTruncated && countCodePoints(text.slice(0, endOffset)) >= MAX_OUTPUT_LENGTH,
  };
}
