import { joinChunkText, mergeChunks } from './chunks';
import type { OutputChunk, PythonError } from './types';

/** A phone draws each text view into one bitmap, and leaves it blank when that is too large. */
const MAX_BLOCK_LINE_COUNT = 40;
const MAX_LINE_LENGTH = 160;

/** Enough to fill the panel, since programs print blank lines to clear the screen. */
const MAX_CONSECUTIVE_BLANK_LINE_COUNT = 40;

/** A longer summary stays in the scrolling output. */
const MAX_SUMMARY_LINE_COUNT = 5;
const MAX_SUMMARY_LENGTH = 400;

/** Captures `JSONDecodeError` from a line that starts with `json.decoder.JSONDecodeError`. */
const CLASS_NAME_PATTERN = /^(?:[^\s:]+\.)?([^\s:]+)/gm;

/** Matches a line in which a letter of a right-to-left script precedes any Latin one. */
const RIGHT_TO_LEFT_PATTERN = /^[^a-z]*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/i;

/** Its chunks include the line break. */
type Line = OutputChunk[];

/** Also breaks very long lines, as a terminal does. */
function splitLines(chunks: OutputChunk[]): Line[] {
  const lines: Line[] = [];
  let line: Line = [];
  let columnIndex = 0;
  for (const chunk of chunks) {
    let text = '';
    for (const character of chunk.text) {
      if (character === '\n' || columnIndex === MAX_LINE_LENGTH) {
        lines.push([...line, { ...chunk, text: `${text}\n` }]);
        [line, text, columnIndex] = [[], '', 0];
      }
      if (character === '\n') continue;
      text += character;
      columnIndex++;
    }
    if (text) line.push({ ...chunk, text });
  }
  return line.length > 0 ? [...lines, line] : lines;
}

function limitBlankLines(lines: Line[]): Line[] {
  let blankLineCount = 0;
  return lines.filter((line) => {
    blankLineCount = joinChunkText(line) === '\n' ? blankLineCount + 1 : 0;
    return blankLineCount <= MAX_CONSECUTIVE_BLANK_LINE_COUNT;
  });
}

/** A final line break would render as an extra empty line. */
function joinLines(lines: Line[]): OutputChunk[] {
  const chunks = mergeChunks(lines.flat());
  return chunks.map((chunk) =>
    chunk === chunks.at(-1) ? { ...chunk, text: chunk.text.replace(/\n$/, '') } : chunk,
  );
}

/**
 * Splits a rendered screen into blocks of lines. A text view takes its direction from its first
 * letter, so the lines of a block all have the same direction.
 */
export function groupOutputIntoBlocks(chunks: OutputChunk[]): OutputChunk[][] {
  const blocks: { lines: Line[]; isRightToLeft: boolean }[] = [];
  for (const line of limitBlankLines(splitLines(chunks))) {
    const block = blocks.at(-1);
    const isRightToLeft = RIGHT_TO_LEFT_PATTERN.test(joinChunkText(line));
    if (block?.isRightToLeft === isRightToLeft && block.lines.length < MAX_BLOCK_LINE_COUNT) {
      block.lines.push(line);
    } else {
      blocks.push({ lines: [line], isRightToLeft });
    }
  }
  return blocks.map(({ lines }) => joinLines(lines));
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
  const errorSummary = lastChunk.text.slice(summaryIndex).trimEnd();
  const lineCount = errorSummary.split('\n').length;
  if (lineCount > MAX_SUMMARY_LINE_COUNT || errorSummary.length > MAX_SUMMARY_LENGTH) {
    return { chunks };
  }
  return {
    chunks: [...chunks.slice(0, -1), { ...lastChunk, text: lastChunk.text.slice(0, summaryIndex) }],
    errorSummary,
  };
}
