import { ZERO_WIDTH_PATTERN } from '@/src/content/zeroWidth';

import { extractFencedCode, extractHeadedCode, extractInlineCode } from './codeBlocks';
import { removeLineNumbers } from './lineNumbers';
import { removePrompts, removeQuoteMarkers } from './transcripts';

/** Each returns its argument when it finds nothing to remove. The outermost format comes first. */
const EXTRACTORS = [
  { cause: 'surroundingText', extract: removeQuoteMarkers },
  { cause: 'surroundingText', extract: extractFencedCode },
  { cause: 'surroundingText', extract: extractInlineCode },
  { cause: 'surroundingText', extract: extractHeadedCode },
  { cause: 'lineNumbers', extract: removeLineNumbers },
  { cause: 'prompts', extract: removePrompts },
] as const;

export interface Extraction {
  /** The first thing that was removed. */
  cause: (typeof EXTRACTORS)[number]['cause'];
  code: string;
}

/** Returns the program in `text`, if a chat, a web page or a Python shell has added to it. */
export function extractCode(text: string): Extraction | undefined {
  let cause: Extraction['cause'] | undefined;
  let code = text.replace(/^[^\w\n]+/, (start) => start.replace(ZERO_WIDTH_PATTERN, ''));
  for (const extractor of EXTRACTORS) {
    const extractedCode = extractor.extract(code);
    if (extractedCode !== code) cause ??= extractor.cause;
    code = extractedCode;
  }
  return cause && code.trim() ? { cause, code } : undefined;
}
