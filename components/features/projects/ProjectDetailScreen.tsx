import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { ChipRow } from '@/components/ui/ChipRow';
import { t } from '@/src/i18n/i18n';
import { PROJECT_SECTIONS } from '@/src/navigation/projectSections';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useCatalog } from '@/src/services/useCatalog';

import { StarterCode } from './ProjectCode';
import { ProjectSections } from './ProjectSections';
import { ProjectSolution } from './ProjectSolution';
import { RunExampleFooter } from './RunExampleFooter';
import { usePinnedSwitch } from './usePinnedSwitch';
import { useSectionScroll } from './useSectionScroll';
import { VersionSwitch, type CodeVersion } from './VersionSwitch';

export function ProjectDetailScreen({ route }: RootScreenProps<'ProjectDetail'>): ReactNode {
  const project = useCatalog().getProject(route.params.projectId);
  const {
    scrollViewRef,
    activeSection,
    mountedSections,
    selectSection,
    getSectionTop,
    scrollToOffset,
    handleScroll,
    handleSectionLayout,
    handleBlockLayout,
  } = useSectionScroll(route.params.section, route.params.blockIndex);
  const { isPinned, handleScrollOffset, handleLayout, preserveScrollFraction } = usePinnedSwitch(
    getSectionTop,
    scrollToOffset,
  );
  const [version, setVersion] = useState<CodeVersion | null>(null);
  const [hasScrolled, setHasScrolled] = useState(activeSection !== 'overview');

  function changePinnedVersion(nextVersion: CodeVersion | null): void {
    if (nextVersion === null) selectSection('solution');
    else if (nextVersion !== version) preserveScrollFraction();
    setVersion(nextVersion);
  }

  return (
    <Screen>
      <StackHeader title={project.title} />
      <ChipRow
        label={t('projects.sectionsLabel')}
        chips={PROJECT_SECTIONS.map((value) => ({ value, label: t(`projects.sections.${value}`) }))}
        value={activeSection}
        onChange={selectSection}
      />
      <View className="flex-1">
        <ScreenScrollView
          ref={scrollViewRef}
          scrollEventThrottle={16}
          onScroll={(event) => {
            setHasScrolled(true);
            handleScroll(event);
            handleScrollOffset(event.nativeEvent.contentOffset.y);
          }}
        >
          <ProjectSections
            project={project}
            sections={mountedSections}
            target={route.params}
            starterCode={<StarterCode project={project} isHighlighted={hasScrolled} />}
            solution={
              <ProjectSolution
                project={project}
                version={version}
                onChangeVersion={setVersion}
                onCodeLayout={handleLayout}
              />
            }
            onSectionLayout={handleSectionLayout}
            onBlockLayout={handleBlockLayout}
          />
        </ScreenScrollView>
        {version && isPinned && (
          <View
            testID="pinned-switch"
            className="absolute inset-x-0 top-0 border-b border-border bg-background pb-2"
          >
            <Column>
              <VersionSwitch version={version} onChange={changePinnedVersion} />
            </Column>
          </View>
        )}
      </View>
      {project.runnable && <RunExampleFooter project={project} />}
    </Screen>
  );
}
