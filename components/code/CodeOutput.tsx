import type { ReactNode } from 'react';

import { TextSpan } from '@/components/ui/Text';

import { CodeScrollView } from './CodeScrollView';
import { CodeSection, type CodeSectionProps } from './CodeSection';
import { CodeText } from './CodeText';

interface CodeOutputProps extends Omit<CodeSectionProps, 'children'> {
  text?: string;
  traceback?: string;
}

/** A labelled section of input or output in a `CodePanel`. */
export function CodeOutput({ text = '', traceback, ...props }: CodeOutputProps): ReactNode {
  return (
    <CodeSection {...props}>
      <CodeScrollView>
        <CodeText>
          {traceback === undefined ? text.trimEnd() : text}
          {traceback !== undefined && <TextSpan color="danger">{traceback.trimEnd()}</TextSpan>}
        </CodeText>
      </CodeScrollView>
    </CodeSection>
  );
}
