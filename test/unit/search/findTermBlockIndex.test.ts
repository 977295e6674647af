import type { TextBlock } from '@/src/content/types';
import { findTermBlockIndex } from '@/src/search/findTermBlockIndex';

function createBlocks(...texts: string[]) {
  return texts.map((text): TextBlock => ({ type: 'text', text }));
}

describe('findTermBlockIndex', () => {
  it('prefers the term in bold to an earlier mention in code', () => {
    const blocks = createBlocks('Import `string`.', 'These are **strings**.');

    expect(findTermBlockIndex(blocks, 'String')).toBe(1);
  });

  it('prefers the first mention in code to an earlier one in prose', () => {
    const blocks = createBlocks('A zip has two sides.', 'Call `zip`.', '`zip` stops early.');

    expect(findTermBlockIndex(blocks, 'zip()')).toBe(1);
  });

  it('returns the example whose traceback names the term', () => {
    const example = {
      type: 'code',
      language: 'python',
      code: '{}[1]',
      expectedTraceback: 'KeyError: 1',
    } as const;

    expect(findTermBlockIndex([...createBlocks('A missing entry.'), example], 'KeyError')).toBe(1);
  });

  it('returns undefined when only the recap mentions the term', () => {
    const recap = { type: 'text', text: '- Call `zip`.', calloutType: 'recap' } as const;

    expect(findTermBlockIndex([...createBlocks('Two lists.'), recap], 'zip')).toBeUndefined();
  });
});
