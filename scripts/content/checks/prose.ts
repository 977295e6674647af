import type { SourceBlock } from '@/scripts/content/source/types';

/** Returns the Markdown of the headings, paragraphs, lists, tables and captions, callouts included. */
export function joinProse(blocks: SourceBlock[]): string {
  const texts = blocks.flatMap((block) => {
    if (block.type === 'image') return [block.caption];
    return block.type === 'text' ? [block.text] : [];
  });
  return texts.join('\n\n');
}

export function listWords(prose: string): string[] {
  return prose.split(/[\s|]+/).filter((word) => /[\p{L}\d`]/u.test(word));
}

export function countSentences(paragraph: string): number {
  // Inline code may hold punctuation, or start a sentence in lower case.
  const plainText = paragraph.replace(/`[^`]*`/g, 'Code').replace(/\s+/g, ' ');
  return [...new Intl.Segmenter('en', { granularity: 'sentence' }).segment(plainText)].length;
}
