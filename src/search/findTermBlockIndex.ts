import { listNodeTexts, parseMarkdown } from '@/src/content/parseMarkdown';
import type { ContentBlock } from '@/src/content/types';

import { createPhrase, listTerms } from './terms';

/** The whole term in bold is a definition. Otherwise each word scores 2 in bold or code, 1 in prose. */
function scoreBlock(block: ContentBlock, term: string): number {
  if (block.type === 'code') return block.expectedTraceback?.includes(`${term}:`) ? 1 : 0;
  if (block.type !== 'text' || block.calloutType === 'recap') return 0;
  const nodes = parseMarkdown(block.text);
  const boldTexts = listNodeTexts(nodes, 'strong');
  if (boldTexts.map(createPhrase).includes(createPhrase(term))) return Infinity;

  const markedWords = listTerms([...boldTexts, ...listNodeTexts(nodes, 'code_inline')].join(' '));
  const proseWords = listTerms(block.text, false);
  let score = 0;
  for (const word of listTerms(term)) {
    if (markedWords.includes(word)) score += 2;
    else if (proseWords.includes(word)) score += 1;
  }
  return score;
}

/** Returns the index of the block that introduces the glossary `term`, if any mentions it. */
export function findTermBlockIndex(blocks: ContentBlock[], term: string): number | undefined {
  const scores = blocks.map((block) => scoreBlock(block, term));
  const maxScore = Math.max(...scores);
  return maxScore > 0 ? scores.indexOf(maxScore) : undefined;
}
