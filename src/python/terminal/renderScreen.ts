import { joinChunkText } from '../chunks';
import type { OutputChunk } from '../types';
import { createTerminal } from './terminal';

/** Returns the screen after `chunks`. Rendering a screen again does not change it. */
export function renderScreen(chunks: OutputChunk[]): OutputChunk[] {
  return createScreenRenderer()(chunks);
}

/** Returns the plain text of the screen after `chunks`. */
export function renderScreenText(chunks: OutputChunk[]): string {
  return joinChunkText(renderScreen(chunks));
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
