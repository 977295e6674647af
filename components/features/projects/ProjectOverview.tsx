import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { LessonLink } from '@/components/course/LessonLink';
import { MarkdownText } from '@/components/markdown/MarkdownText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Project } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useStartedProjectIds } from '@/src/queries/projectPrograms';

import { OpenProgramButton } from './OpenProgramButton';
import { ProjectCover } from './ProjectCover';
import { useReadinessBadge } from './useReadinessBadge';

interface ProjectOverviewProps {
  project: Project;
  /** Renders the lesson links, which are below a phone's first screen, after the first paint. */
  shouldDeferLinks: boolean;
}

export function ProjectOverview({ project, shouldDeferLinks }: ProjectOverviewProps): ReactNode {
  const readinessBadge = useReadinessBadge(project);
  const isStarted = useStartedProjectIds().includes(project.id);
  const lessonIds = useDeferredValue(project.lessonIds, shouldDeferLinks ? [] : undefined);
  return (
    <Card className="px-0 py-0">
      {/* The screen's header already shows the title. */}
      <ProjectCover project={project} title={project.summary} />
      <View className="gap-3 px-[18px] pb-2 pt-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Badge {...readinessBadge} />
          {isStarted && <OpenProgramButton project={project} />}
        </View>
        <MarkdownText source={project.overview} />
        {lessonIds.length > 0 && (
          <View className="border-t border-border pt-3">
            <Text variant="overline">{t('projects.prerequisites')}</Text>
            {lessonIds.map((lessonId) => (
              <LessonLink key={lessonId} lessonId={lessonId} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}
