import type { OutputChunk } from './types';

function hasSameFormat(left: OutputChunk, right: OutputChunk): boolean {
  return (
    left.stream === right.stream &&
    left.kind === right.kind &&
    left.style?.color === right.style?.color &&
    left.style?.backgroundColor === right.style?.backgroundColor &&
    left.style?.isBold === right.style?.isBold
  );
}

/** Joins consecutive `chunks` that differ only in their text. */
export function mergeChunks(chunks: OutputChunk[]): OutputChunk[] {
  const mergedChunks: OutputChunk[] = [];
  for (const chunk of chunks) {
    const lastChunk = mergedChunks.at(-1);
    if (lastChunk && hasSameFormat(lastChunk, chunk)) lastChunk.text += chunk.text;
    else mergedChunks.push({ ...chunk });
  }
  return mergedChunks;
}

export function joinChunkText(chunks: OutputChunk[]): string {
  return chunks.map(({ text }) => text).join('');
}
