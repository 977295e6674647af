import { sliceSpans } from '@/src/content/sliceSpans';

import { countCodePoints, ELISION_LINE, MAX_OUTPUT_LENGTH, truncateText } from './limits';
import type { OutputChunk, PythonError } from './types';

/** A phone draws each text view into one bitmap, and leaves it blank when that is too large. */
const MAX_BLOCK_LINE_COUNT = 40;
const MAX_LINE_LENGTH = 160;

/** Captures `JSONDecodeError` from a line that starts with `json.decoder.JSONDecodeError`. */
const CLASS_NAME_PATTERN = /^(?:[^\s:]+\.)?([^\s:]+)/gm;

/** Splits output into blocks of lines, and breaks very long lines as a terminal does. */
export function groupOutputIntoBlocks(chunks: OutputChunk[]): OutputChunk[][] {
  const blocks: OutputChunk[][] = [];
  let lineIndex = 0;
  let columnIndex = 0;

  function appendCharacter(stream: OutputChunk['stream'], character: string): void {
    const block = (blocks[Math.floor(lineIndex / MAX_BLOCK_LINE_COUNT)] ??= []);
    const lastChunk = block.at(-1);
    if (lastChunk?.stream === stream) lastChunk.text += character;
    else block.push({ stream, text: character });
    columnIndex = character === '\n' ? 0 : columnIndex + 1;
    if (character === '\n') lineIndex++;
  }

  for (const { stream, text } of chunks) {
    for (const character of text) {
      if (columnIndex === MAX_LINE_LENGTH && character !== '\n') appendCharacter(stream, '\n');
      appendCharacter(stream, character);
    }
  }
  // A final line break would render as an extra empty line.
  return blocks.map((block) =>
    block.map((chunk) =>
      chunk === block.at(-1) ? { ...chunk, text: chunk.text.replace(/\n$/, '') } : chunk,
    ),
  );
}

/** Separates the final `Type: message` of the traceback of `error` from the output before it. */
export function splitErrorSummary(
  chunks: OutputChunk[],
  error: PythonError | undefined,
): { chunks: OutputChunk[]; errorSummary?: string } {
  const lastChunk = chunks.at(-1);
  if (!error || lastChunk?.stream !== 'stderr') return { chunks };
  const summaryIndex = Array.from(lastChunk.text.matchAll(CLASS_NAME_PATTERN))
    .filter(([, className]) => className === error.type)
    .at(-1)?.index;
  if (summaryIndex === undefined) return { chunks };
  return {
    chunks: [...chunks.slice(0, -1), { ...lastChunk, text: lastChunk.text.slice(0, summaryIndex) }],
    errorSummary: lastChunk.text.slice(summaryIndex).trimEnd(),
  };
}

interface TruncatedOutput {
  /** The output that was cut before a traceback. Empty if no traceback follows a cut. */
  headChunks: OutputChunk[];
  tailChunks: OutputChunk[];
  isTailTruncated: boolean;
}

/** Splits `chunks` at ELISION_LINE. The traceback after it has a MAX_OUTPUT_LENGTH of its own. */
export function splitAtTruncation(chunks: OutputChunk[], isTruncated: boolean): TruncatedOutput {
  const unsplitOutput = { headChunks: [], tailChunks: chunks, isTailTruncated: isTruncated };
  if (!isTruncated) return unsplitOutput;

  const text = chunks.map((chunk) => chunk.text).join('');
  const cutOffset = truncateText(text, MAX_OUTPUT_LENGTH).length;
  if (!text.startsWith(ELISION_LINE, cutOffset)) return unsplitOutput;
  return {
    headChunks: sliceSpans(chunks, 0, cutOffset),
    tailChunks: sliceSpans(chunks, cutOffset + ELISION_LINE.length, text.length),
    isTailTruncated: countCodePoints(text.slice(cutOffset)) >= MAX_OUTPUT_LENGTH,
  };
}
