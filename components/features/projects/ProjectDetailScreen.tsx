import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { ChipRow } from '@/components/ui/ChipRow';
import { PROJECT_SECTIONS } from '@/src/navigation/projectSections';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useCatalog } from '@/src/services/useCatalog';

import { ProjectSections } from './ProjectSections';
import { RunExampleFooter } from './RunExampleFooter';
import { useSectionScroll } from './useSectionScroll';

export function ProjectDetailScreen({ route }: RootScreenProps<'ProjectDetail'>): ReactNode {
  const { t } = useTranslation();
  const project = useCatalog().getProject(route.params.projectId);
  const {
    scrollViewRef,
    activeSection,
    selectSection,
    handleScroll,
    handleSectionLayout,
    handleBlockLayout,
  } = useSectionScroll(route.params.section, route.params.blockIndex);

  return (
    <Screen>
      <StackHeader title={project.title} />
      <ChipRow
        label={t('projects.sectionsLabel')}
        chips={PROJECT_SECTIONS.map((value) => ({ value, label: t(`projects.sections.${value}`) }))}
        value={activeSection}
        onChange={selectSection}
      />
      <ScreenScrollView ref={scrollViewRef} scrollEventThrottle={16} onScroll={handleScroll}>
        <ProjectSections
          project={project}
          onSectionLayout={handleSectionLayout}
          onBlockLayout={handleBlockLayout}
        />
      </ScreenScrollView>
      {project.runnable && <RunExampleFooter project={project} />}
    </Screen>
  );
}
