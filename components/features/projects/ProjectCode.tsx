import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeListing, type LineMark } from '@/components/code/CodeListing';
import { CodePanel } from '@/components/code/CodePanel';
import { CopyButton } from '@/components/code/CopyButton';
import { Badge } from '@/components/ui/Badge';
import type { Project } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';

import { listAddedLineNumbers } from './addedLines';
import { OpenProgramButton } from './OpenProgramButton';

interface ProjectListingProps {
  code: string;
  marks?: ReadonlyMap<number, LineMark>;
  highlightedLineCount?: number;
  /** Precedes Copy in the action bar. */
  children: ReactNode;
}

/** A whole program. Its action bar is at the top, because the listing is several screens long. */
function ProjectListing({ code, children, ...props }: ProjectListingProps): ReactNode {
  return (
    <CodePanel>
      <View className="mb-3 flex-row flex-wrap items-center gap-x-2.5 border-b border-border bg-surface px-3.5">
        {children}
        <CopyButton code={code} />
      </View>
      <CodeListing code={code} {...props} />
    </CodePanel>
  );
}

interface StarterCodeProps {
  project: Project;
  /** False while the code is off screen. */
  isHighlighted?: boolean;
}

export function StarterCode({ project, isHighlighted = true }: StarterCodeProps): ReactNode {
  return (
    <ProjectListing code={project.starterCode} highlightedLineCount={isHighlighted ? Infinity : 0}>
      <OpenProgramButton project={project} />
    </ProjectListing>
  );
}

export function SolutionCode({ project }: { project: Project }): ReactNode {
  const mark: LineMark = { tone: 'primary', symbol: '+', label: t('projects.solution.added') };
  const lineNumbers = listAddedLineNumbers(project.starterCode, project.solutionCode);
  return (
    <ProjectListing
      code={project.solutionCode}
      marks={new Map(lineNumbers.map((lineNumber) => [lineNumber, mark]))}
    >
      <Badge
        icon={Plus}
        tone="primary"
        label={t('projects.solution.addedLineCount', { count: lineNumbers.length })}
      />
    </ProjectListing>
  );
}
