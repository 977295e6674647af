import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MarkdownText } from '@/components/markdown/MarkdownText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { splitExplanation } from '@/src/content/splitExplanation';
import type { Project } from '@/src/content/types';
import type { ProjectSection } from '@/src/navigation/projectSections';

import { ExpectedOutput } from './ExpectedOutput';
import { ExtensionCard } from './ExtensionCard';
import { GuidanceStep } from './GuidanceStep';
import { StarterCode } from './ProjectCode';
import { ProjectOverview } from './ProjectOverview';

interface ProjectSectionsProps {
  project: Project;
  sections: readonly ProjectSection[];
  startsAtOverview: boolean;
  /** The content of the solution section. */
  solution: ReactNode;
  onSectionLayout: (section: ProjectSection, height: number) => void;
  onBlockLayout: (section: ProjectSection, blockIndex: number, y: number) => void;
}

export function ProjectSections({
  project,
  sections,
  startsAtOverview,
  solution,
  onSectionLayout,
  onBlockLayout,
}: ProjectSectionsProps): ReactNode {
  const { t } = useTranslation();
  // The overview fills the first screen, so the other sections render after the first paint.
  const renderedSections = useDeferredValue<readonly ProjectSection[]>(sections, ['overview']);
  const contentBySection: Record<ProjectSection, ReactNode> = {
    // A jump to another section needs the overview's final height from its first layout.
    overview: <ProjectOverview project={project} shouldDeferLinks={startsAtOverview} />,
    guidance: project.stepDetails.map((detail, index) => (
      <GuidanceStep
        key={index}
        {...detail}
        stepNumber={index + 1}
        text={project.steps[index] ?? ''}
        onLayout={(event) => onBlockLayout('guidance', index, event.nativeEvent.layout.y)}
      />
    )),
    starterCode: (
      <>
        <Text variant="bodySmall" className="px-1">
          {t('projects.starterNote')}
        </Text>
        <StarterCode project={project} />
      </>
    ),
    solution,
    explanation: splitExplanation(project.explanation).map((topic, index) => (
      <View
        key={index}
        onLayout={(event) => onBlockLayout('explanation', index, event.nativeEvent.layout.y)}
      >
        <MarkdownText source={topic} />
      </View>
    )),
    expectedOutput: <ExpectedOutput project={project} />,
    extensions: project.extensions.map((extension, index) => (
      <ExtensionCard
        key={index}
        {...extension}
        onLayout={(event) => onBlockLayout('extensions', index, event.nativeEvent.layout.y)}
      />
    )),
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
