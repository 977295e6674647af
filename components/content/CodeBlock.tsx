import { Fragment, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactWidth } from '@/components/layout/useIsCompactWidth';
import { highlightPython } from '@/src/content/highlightPython';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { CodeScrollView } from './CodeScrollView';
import { CodeSpans, CodeText } from './CodeText';

/** The coloured lines of `code`, for use inside a `CodeText`. */
export function HighlightedCode({ code }: { code: string }): ReactNode {
  const lines = useMemo(() => highlightPython(code), [code]);
  return lines.map((spans, index) => (
    <Fragment key={index}>
      {index > 0 && '\n'}
      <CodeSpans spans={spans} />
    </Fragment>
  ));
}

/** The rounded panel that holds code or output. */
export function CodePanel({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="overflow-hidden rounded-panel border border-border bg-code-background pt-3.5">
      {children}
    </View>
  );
}

/** The row of text buttons at the bottom of a `CodePanel`. */
export function CodeActionBar({ children }: { children: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactWidth();
  return (
    <View
      className={mergeClasses(
        'flex-row border-t border-border bg-surface',
        isLargeText && 'flex-wrap',
        isCompact ? 'gap-x-2 px-3' : 'gap-x-3 px-3.5',
      )}
    >
      {children}
    </View>
  );
}

interface CodeBlockProps {
  code: string;
  isPython?: boolean;
  /** Sections under the code: `CodeOutput` and `CodeActionBar`. */
  children?: ReactNode;
}

export function CodeBlock({ code, isPython = true, children }: CodeBlockProps): ReactNode {
  const visibleCode = code.trimEnd();
  return (
    <CodePanel>
      <CodeScrollView>
        <CodeText>{isPython ? <HighlightedCode code={visibleCode} /> : visibleCode}</CodeText>
      </CodeScrollView>
      {children}
    </CodePanel>
  );
}
