import type { ReactNode } from 'react';

import { CodeOutput } from '@/components/code/CodeOutput';
import { CodePanel } from '@/components/code/CodePanel';
import type { Project } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';

/** Several projects end on an empty input line, which would otherwise be invisible. */
function labelBlankLines(stdin: string, label: string): string {
  return stdin.replace(/^\n/gm, `${label}\n`);
}

export function ExpectedOutput({ project }: { project: Project }): ReactNode {
  return (
    <CodePanel>
      {project.sampleStdin !== undefined && (
        <CodeOutput
          hasDivider={false}
          label={t('projects.sampleInput')}
          text={labelBlankLines(project.sampleStdin, t('projects.blankLine'))}
        />
      )}
      <CodeOutput
        hasDivider={project.sampleStdin !== undefined}
        label={t(project.isOutputVariable ? 'content.code.variableOutput' : 'content.code.output')}
        text={project.expectedOutput}
      />
    </CodePanel>
  );
}
