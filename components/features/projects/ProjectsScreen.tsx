import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { useRowLimit } from '@/components/layout/useRowLimit';
import { t } from '@/src/i18n/i18n';
import { useCatalog } from '@/src/services/useCatalog';

import { ProjectCard } from './ProjectCard';

const MIN_CARD_HEIGHT = 200;

export function ProjectsScreen(): ReactNode {
  const { projects } = useCatalog();
  const { maxRowCount, showAllRows } = useRowLimit(MIN_CARD_HEIGHT);
  return (
    <Screen hasHeaderGradient>
      <TabHeader
        title={t('projects.title')}
        caption={t('projects.caption', { count: projects.length })}
      />
      <ScreenScrollView scrollEventThrottle={16} onScroll={showAllRows}>
        {projects.slice(0, maxRowCount).map((project) => (
          <ProjectCard key={project.id} project={project} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
