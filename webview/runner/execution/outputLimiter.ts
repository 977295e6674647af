import { joinChunkText } from '@/src/python/chunks';
import { MAX_OUTPUT_LENGTH } from '@/src/python/limits';
import { listEventChunks, type RunEvent, TRUNCATION_CHUNK } from '@/src/python/runRecorder';
import { CLEAR_SEQUENCES, createTerminal } from '@/src/python/terminal/terminal';
import type { OutputChunk } from '@/src/python/types';

/** Output that is this much longer than the screen that it leaves is sent as a redraw. */
const MAX_OVERWRITTEN_LENGTH = 4_000;

const MAX_PROMPT_LENGTH = 500;

interface OutputLimiter {
  /** Drops what would add more than MAX_OUTPUT_LENGTH to the screen in the current segment. */
  writeChunk: (chunk: OutputChunk) => void;
  /** Shows the unfinished last line of dropped output, which is the prompt of an input request. */
  restorePrompt: () => void;
  /** Gives later output a new MAX_OUTPUT_LENGTH. */
  resetLimit: () => void;
  /** Returns the events since the previous call. */
  takeEvents: () => RunEvent[];
}

/** Returns the last MAX_PROMPT_LENGTH code points of the unfinished last line of `text`. */
function extractPrompt(text: string): string {
  const lastLine = text.slice(text.lastIndexOf('\n') + 1);
  // A code point has up to two UTF-16 units.
  const codePoints = Array.from(lastLine.slice(-2 * MAX_PROMPT_LENGTH));
  return codePoints.slice(-MAX_PROMPT_LENGTH).join('');
}

/** Limiting inside the worker keeps an infinite `print` loop from filling the message queue. */
export function createOutputLimiter(): OutputLimiter {
  const terminal = createTerminal();
  const events: RunEvent[] = [];
  /** The length of what remains on the screen from earlier segments. */
  let baseLength = 0;
  /** Present while output is being dropped. */
  let droppedChunk: OutputChunk | undefined;

  function writeUpToLimit(chunk: OutputChunk): void {
    const { stream, kind } = chunk;
    let endOffset = 0;
    for (const character of chunk.text) {
      terminal.writeChunk({ stream, kind, text: character });
      baseLength = Math.min(baseLength, terminal.getLength());
      if (terminal.getLength() - baseLength > MAX_OUTPUT_LENGTH) break;
      endOffset += character.length;
    }
    const text = chunk.text.slice(0, endOffset);
    if (text) events.push({ type: 'output', chunk: { ...chunk, text } });
    if (text === chunk.text) return;
    droppedChunk = { ...chunk, text: chunk.text.slice(endOffset) };
    terminal.writeChunk(TRUNCATION_CHUNK);
    events.push({ type: 'truncated' });
  }

  function resumeAtLastClear(chunk: OutputChunk): void {
    const offset = Math.max(...CLEAR_SEQUENCES.map((sequence) => chunk.text.lastIndexOf(sequence)));
    if (offset < 0) return;
    resetLimit();
    writeUpToLimit({ ...chunk, text: chunk.text.slice(offset) });
  }

  function writeChunk(chunk: OutputChunk): void {
    if (droppedChunk) {
      droppedChunk = { ...chunk, text: extractPrompt(droppedChunk.text) + chunk.text };
    } else {
      writeUpToLimit(chunk);
    }
    if (droppedChunk) resumeAtLastClear(droppedChunk);
  }

  function resetLimit(): void {
    baseLength = terminal.getLength();
    droppedChunk = undefined;
  }

  function restorePrompt(): void {
    if (!droppedChunk) return;
    const { stream, text } = droppedChunk;
    resetLimit();
    writeUpToLimit({ stream, text: extractPrompt(text) });
  }

  function takeEvents(): RunEvent[] {
    const newEvents = events.splice(0);
    const { length } = joinChunkText(newEvents.flatMap(listEventChunks));
    // A code point has up to two UTF-16 units.
    if (length <= 2 * terminal.getLength() + MAX_OVERWRITTEN_LENGTH) return newEvents;
    return [
      ...newEvents.filter(({ type }) => type === 'truncated'),
      ...terminal.createRedraw().map((chunk): RunEvent => ({ type: 'output', chunk })),
    ];
  }

  return { writeChunk, restorePrompt, resetLimit, takeEvents };
}
