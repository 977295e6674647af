import type { ReactNode } from 'react';

import { CodeActionBar } from '@/components/code/CodeActionBar';
import { CodeBlock } from '@/components/code/CodeBlock';
import { CopyButton } from '@/components/code/CopyButton';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Exercise } from '@/src/content/exerciseTypes';

/** The model solution, under its note. */
export function SolutionCode({
  label,
  exercise,
}: {
  label: string;
  exercise: Exercise;
}): ReactNode {
  return (
    <>
      <SectionLabel label={label} />
      <InlineMarkdown variant="bodySmall" source={exercise.solutionNote} />
      <CodeBlock code={exercise.solutionCode}>
        <CodeActionBar>
          <CopyButton code={exercise.solutionCode} />
        </CodeActionBar>
      </CodeBlock>
    </>
  );
}
