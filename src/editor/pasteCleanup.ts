import { parser } from '@lezer/python';

import { MAX_CODE_LENGTH } from '@/src/python/limits';
import { maskLiterals } from '@/src/python/pythonLiterals';

import { extractCode } from './extraction/extractCode';
import { hasValidIndentation, indentBlock, repairIndentation } from './indentation';

/** Leaves room for the prose of a chat answer, and bounds the time that a paste takes. */
export const MAX_CLEANED_LENGTH = 4 * MAX_CODE_LENGTH;

/** A document, split around the text that was just pasted into it. */
export interface Paste {
  textBefore: string;
  pastedText: string;
  textAfter: string;
}

function hasSyntaxError(code: string): boolean {
  const cursor = parser.parse(code).cursor();
  while (cursor.next()) if (cursor.type.isError) return true;
  return false;
}

function isInsideLiteral({ textBefore, textAfter }: Paste): boolean {
  return maskLiterals(`${textBefore}x${textAfter}`)[textBefore.length] !== 'x';
}

/** Indents `block` to continue the last line of `textBefore`. */
function alignBlock(block: string, { textBefore, textAfter }: Paste): string {
  const lineStart = textBefore.slice(textBefore.lastIndexOf('\n') + 1);
  if (lineStart === '') {
    const candidates = [block, repairIndentation(block)];
    return candidates.find((text) => hasValidIndentation(textBefore + text + textAfter)) ?? block;
  }
  if (lineStart.trim() !== '' || block.trim() === '') return block;
  return indentBlock(block, lineStart).trimStart().replace(/\n$/, `\n${lineStart}`);
}

/** Returns the text that should replace `pastedText`: its code, aligned with the cursor's line. */
export function cleanPaste(paste: Paste): string {
  const { textBefore, textAfter } = paste;
  // Python rejects a NUL character, and expo-sqlite on iOS ends a bound string at the first one.
  const pastedText = paste.pastedText.replaceAll('\0', '');
  if (isInsideLiteral(paste)) return pastedText;
  // `In [1]: x = 1` is valid Python, so it is left for `findCodeFix`.
  const isInvalid =
    hasSyntaxError(pastedText) && hasSyntaxError(textBefore + pastedText + textAfter);
  const extraction = isInvalid ? extractCode(pastedText) : undefined;
  return alignBlock(extraction?.code ?? pastedText, paste);
}
