import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { CodeSpans, CodeText } from '@/components/code/CodeText';
import { highlightPython, type CodeSpan } from '@/src/content/highlightPython';

import { getIndentLevel } from './indentLevels';

/** Returns the accessible name of `line`, which states its indentation. */
export function formatLineName(t: TFunction, line: string): string {
  return t('exercises.lines.name', { text: line.trim(), count: getIndentLevel(line) });
}

/** Adds a zero-width space inside each non-empty bracket, so that a line wraps there, not in a name. */
function addBreakOpportunities(span: CodeSpan): CodeSpan {
  return span.token ? span : { text: span.text.replace(/[([{](?![)\]}])/g, '$&\u200B') };
}

/** Keeps the closing quote of a prompt such as `"Age: "` on the row of its last word. */
function attachClosingQuote(span: CodeSpan): CodeSpan {
  return { ...span, text: span.text.replace(/ (?=["']$)/, '\u00A0') };
}

/** One line without its indentation. It wraps, because a control cannot also scroll sideways. */
export function LineText({ line }: { line: string }): ReactNode {
  const spans = highlightPython(line.trim())
    .flat()
    .map(addBreakOpportunities)
    .map(attachClosingQuote);
  return (
    <CodeText className="shrink">
      <CodeSpans spans={spans} />
    </CodeText>
  );
}
