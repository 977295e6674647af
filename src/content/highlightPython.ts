import { highlightCode, tagHighlighter } from '@lezer/highlight';
import { parser } from '@lezer/python';

import { SYNTAX_STYLES, type SyntaxToken } from '@/src/theme/syntax';

export interface CodeSpan {
  text: string;
  /** Absent for plain text. */
  token?: SyntaxToken;
}

const highlighter = tagHighlighter(SYNTAX_STYLES);

/** Returns the coloured spans of each line of `code`. */
export function highlightPython(code: string): CodeSpan[][] {
  const lines: CodeSpan[][] = [[]];
  highlightCode(
    code,
    parser.parse(code),
    highlighter,
    (text, className) => {
      const token = SYNTAX_STYLES.find((style) => style.class === className)?.class;
      lines.at(-1)?.push({ text, token });
    },
    () => lines.push([]),
  );
  return lines;
}

/** Like highlightPython, but parses only the first `lineCount` lines. The others are plain text. */
export function highlightFirstLines(code: string, lineCount: number): CodeSpan[][] {
  const lines = code.split('\n');
  return [
    ...(lineCount > 0 ? highlightPython(lines.slice(0, lineCount).join('\n')) : []),
    ...lines.slice(lineCount).map((text) => (text ? [{ text }] : [])),
  ];
}
