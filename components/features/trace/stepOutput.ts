import { sliceSpans } from '@/src/content/sliceSpans';
import { joinChunkText } from '@/src/python/chunks';
import { renderScreen, renderScreenText } from '@/src/python/terminal/renderScreen';
import type { OutputChunk, RunResult } from '@/src/python/types';

/** Bounds the cost of drawing a step. The last step has the whole output. */
const MAX_LINE_COUNT = 30;
const ELISION_CHUNK: OutputChunk = { stream: 'stdout', text: '…\n' };

interface StepOutput {
  /** The screen at the step. */
  chunks: OutputChunk[];
  /** The output since the previous step. */
  printedText: string;
}

/** Returns the offset of the last MAX_LINE_COUNT lines of `text`. */
function findTailOffset(text: string): number {
  const lines = text.match(/[^\n]*\n|[^\n]+/g) ?? [];
  return lines.slice(0, -MAX_LINE_COUNT).join('').length;
}

/** Selects from `chunks`, the output of `result`, what the step at `stepIndex` shows. */
export function getStepOutput(
  { steps = [], status }: RunResult,
  chunks: OutputChunk[],
  stepIndex: number,
): StepOutput {
  const previousOffset = steps[stepIndex - 1]?.outputLength ?? 0;
  const stepOffset = steps[stepIndex]?.outputLength ?? 0;
  const isLastStep = stepIndex >= steps.length - 1;
  // A traceback follows the last step. Output after the step limit is caused by stopping.
  const endOffset = isLastStep && status !== 'stopped' ? Infinity : stepOffset;
  const screen = renderScreen(sliceSpans(chunks, 0, endOffset));
  const startOffset = isLastStep ? 0 : findTailOffset(joinChunkText(screen));
  return {
    chunks: [
      ...(startOffset > 0 ? [ELISION_CHUNK] : []),
      ...sliceSpans(screen, startOffset, Infinity),
    ],
    printedText: renderScreenText(sliceSpans(chunks, previousOffset, stepOffset)),
  };
}
