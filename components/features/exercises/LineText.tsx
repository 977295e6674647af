import type { TFunction } from 'i18next';
import { useMemo, type ReactNode } from 'react';

import { CodeSpans, CodeText } from '@/components/content/CodeText';
import { highlightPython } from '@/src/content/highlightPython';
import { getIndentLevel } from '@/src/domain/lineOrdering';

/** Returns the accessible name of `line`, which states its indentation. */
export function formatLineName(t: TFunction, line: string): string {
  return t('exercises.lines.name', { text: line.trim(), count: getIndentLevel(line) });
}

/** One line without its indentation. It wraps, because a control cannot also scroll sideways. */
export function LineText({ line }: { line: string }): ReactNode {
  const spans = useMemo(() => highlightPython(line.trim()).flat(), [line]);
  return (
    <CodeText className="shrink">
      <CodeSpans spans={spans} />
    </CodeText>
  );
}
