import type { ReactNode } from 'react';

import { CodeSpans, CodeText } from '@/components/code/CodeText';
import { revealOuterWhitespace } from '@/components/code/whitespace';
import { highlightPython, type CodeSpan } from '@/src/content/highlightPython';

/** Keywords are not highlighted, which would distinguish `elif` from the distractor `elseif`. */
function highlightToken(token: string): CodeSpan[] {
  return highlightPython(revealOuterWhitespace(token))
    .flat()
    .map((span) => (span.token === 'codeKeyword' ? { text: span.text } : span));
}

export function TokenText({ token }: { token: string }): ReactNode {
  const spans = highlightToken(token);
  return (
    <CodeText>
      <CodeSpans spans={spans} />
    </CodeText>
  );
}
