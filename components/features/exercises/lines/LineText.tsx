import type { ReactNode } from 'react';

import { CodeSpans, CodeText } from '@/components/code/CodeText';
import { t } from '@/src/i18n/i18n';

import { getIndentLevel } from './indentLevels';
import { highlightWrappingLine } from './lineBreaks';

/** Returns the accessible name of `line`, which states its indentation. */
export function formatLineName(line: string): string {
  return t('exercises.lines.name', { text: line.trim(), count: getIndentLevel(line) });
}

/** One line without its indentation. It wraps, because a control cannot also scroll sideways. */
export function LineText({ line }: { line: string }): ReactNode {
  return (
    <CodeText className="shrink">
      <CodeSpans spans={highlightWrappingLine(line)} />
    </CodeText>
  );
}
