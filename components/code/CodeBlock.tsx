import type { ReactNode } from 'react';

import { CodePanel } from './CodePanel';
import { CodeScrollView } from './CodeScrollView';
import { CodeText, HighlightedCode } from './CodeText';

interface CodeBlockProps {
  code: string;
  isPython?: boolean;
  /** Sections under the code: `CodeOutput` and `CodeActionBar`. */
  children?: ReactNode;
}

export function CodeBlock({ code, isPython = true, children }: CodeBlockProps): ReactNode {
  const visibleCode = code.trimEnd();
  return (
    <CodePanel className="pt-3.5">
      <CodeScrollView>
        <CodeText>{isPython ? <HighlightedCode code={visibleCode} /> : visibleCode}</CodeText>
      </CodeScrollView>
      {children}
    </CodePanel>
  );
}
