import { joinChunkText } from '../chunks';
import type { OutputChunk } from '../types';
import { createTerminal } from './terminal';

const MAX_LATEST_TEXT_LENGTH = 400;

/** Returns the screen after `chunks`. Rendering a screen again does not change it. */
export function renderScreen(chunks: OutputChunk[]): OutputChunk[] {
  return createScreenRenderer()(chunks);
}

/** Returns the plain text of the screen after `chunks`. */
export function renderScreenText(chunks: OutputChunk[]): string {
  return joinChunkText(renderScreen(chunks));
}

/** Returns the end of the plain text that follows the last answer in `chunks`, for announcing. */
export function renderLatestText(chunks: OutputChunk[]): string {
  const answerIndex = chunks.map(({ kind }) => kind).lastIndexOf('answer');
  const text = renderScreenText(chunks.slice(answerIndex + 1)).trim();
  return Array.from(text).slice(-MAX_LATEST_TEXT_LENGTH).join('');
}

/** Returns a `renderScreen` that interprets only the new chunks of a list that has grown. */
export function createScreenRenderer(): (chunks: OutputChunk[]) => OutputChunk[] {
  let terminal = createTerminal();
  let writtenChunks: OutputChunk[] = [];

  return (chunks) => {
    if (writtenChunks.some((chunk, index) => chunk !== chunks[index])) {
      terminal = createTerminal();
      writtenChunks = [];
    }
    chunks.slice(writtenChunks.length).forEach(terminal.writeChunk);
    writtenChunks = chunks;
    return terminal.getScreen();
  };
}
