import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { MarkdownText } from '@/components/markdown/MarkdownText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TargetOutline, type OutlineShape } from '@/components/ui/TargetOutline';
import { Text } from '@/components/ui/Text';
import { splitExplanation } from '@/src/content/splitExplanation';
import type { Project } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import type { ProjectSection } from '@/src/navigation/projectSections';

import { ExpectedOutput } from './ExpectedOutput';
import { ExtensionCard } from './ExtensionCard';
import { GuidanceStep } from './GuidanceStep';
import { ProjectOverview } from './ProjectOverview';

interface ProjectSectionsProps {
  project: Project;
  sections: readonly ProjectSection[];
  /** The section and block that the screen opens at. The block is marked. */
  target: { section?: ProjectSection; blockIndex?: number };
  starterCode: ReactNode;
  /** The content of the solution section. */
  solution: ReactNode;
  onSectionLayout: (section: ProjectSection, height: number) => void;
  onBlockLayout: (section: ProjectSection, blockIndex: number, y: number) => void;
}

export function ProjectSections({
  project,
  sections,
  target,
  starterCode,
  solution,
  onSectionLayout,
  onBlockLayout,
}: ProjectSectionsProps): ReactNode {
  // The overview fills the first screen, so the other sections render after the first paint.
  const renderedSections = useDeferredValue<readonly ProjectSection[]>(sections, ['overview']);
  const startsAtOverview = (target.section ?? 'overview') === 'overview';

  function isMarked(section: ProjectSection, blockIndex: number): boolean {
    return section === target.section && blockIndex === target.blockIndex;
  }

  function renderBlocks(
    section: ProjectSection,
    shape: OutlineShape,
    blocks: ReactNode[],
  ): ReactNode {
    return blocks.map((block, index) => (
      <View
        key={index}
        onLayout={(event) => onBlockLayout(section, index, event.nativeEvent.layout.y)}
      >
        {block}
        {isMarked(section, index) && <TargetOutline shape={shape} />}
      </View>
    ));
  }

  const contentBySection: Record<ProjectSection, ReactNode> = {
    // A jump to another section needs the overview's final height from its first layout.
    overview: (
      <View>
        <ProjectOverview project={project} shouldDeferLinks={startsAtOverview} />
        {isMarked('overview', 0) && <TargetOutline shape="card" />}
      </View>
    ),
    guidance: renderBlocks(
      'guidance',
      'card',
      project.stepDetails.map((detail, index) => (
        <GuidanceStep
          key={index}
          {...detail}
          stepNumber={index + 1}
          text={project.steps[index] ?? ''}
        />
      )),
    ),
    starterCode: (
      <>
        <Text variant="bodySmall" className="px-1">
          {t('projects.starterNote')}
        </Text>
        {starterCode}
      </>
    ),
    solution,
    explanation: renderBlocks(
      'explanation',
      'text',
      splitExplanation(project.explanation).map((topic, index) => (
        <MarkdownText key={index} source={topic} />
      )),
    ),
    expectedOutput: <ExpectedOutput project={project} />,
    extensions: renderBlocks(
      'extensions',
      'card',
      project.extensions.map((extension, index) => <ExtensionCard key={index} {...extension} />),
    ),
  };

  // There is no gap between sections, so a section's offset is the sum of the preceding heights.
  return (
    <View>
      {renderedSections.map((section) => (
        <View
          key={section}
          className="gap-3 pb-4"
          onLayout={(event) => onSectionLayout(section, event.nativeEvent.layout.height)}
        >
          <SectionLabel label={t(`projects.sections.${section}`)} />
          {contentBySection[section]}
        </View>
      ))}
    </View>
  );
}
