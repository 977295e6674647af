import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodePanel } from '@/components/content/CodeBlock';
import { CodeOutput } from '@/components/content/CodeOutput';
import type { Project } from '@/src/content/types';

/** Several projects end on an empty input line, which would otherwise be invisible. */
function labelBlankLines(stdin: string, label: string): string {
  return stdin.replace(/^\n/gm, `${label}\n`);
}

export function ExpectedOutput({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  return (
    <CodePanel>
      {/* The negative margin cancels the panel's padding and clips the first divider. */}
      <View className="-mt-[15px]">
        {project.sampleStdin !== undefined && (
          <CodeOutput
            label={t('projects.sampleInput')}
            text={labelBlankLines(project.sampleStdin, t('projects.blankLine'))}
          />
        )}
        <CodeOutput
          label={t(
            project.isOutputVariable ? 'content.code.variableOutput' : 'content.code.output',
          )}
          text={project.expectedOutput}
        />
      </View>
    </CodePanel>
  );
}
