import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { useCatalog } from '@/src/services/useCatalog';

import { ProjectCard } from './ProjectCard';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const { projects } = useCatalog();
  return (
    <Screen hasHeaderGradient>
      <TabHeader
        title={t('projects.title')}
        caption={t('projects.caption', { count: projects.length })}
      />
      <ScreenScrollView>
        {projects.map((project) => (
          <ProjectCard key={project.id} project={project} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
