import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LessonLink } from '@/components/course/LessonLink';
import { MarkdownText } from '@/components/markdown/MarkdownText';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Project } from '@/src/content/types';

import { ProjectBadges } from './ProjectBadges';
import { ProjectIconTile } from './ProjectIconTile';

export function ProjectOverview({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 pb-2">
      <View className="flex-row items-center gap-3">
        <ProjectIconTile project={project} />
        <ProjectBadges project={project} />
      </View>
      <MarkdownText source={project.overview} />
      <View className="border-t border-border pt-3">
        <Text variant="overline">{t('projects.prerequisites')}</Text>
        {project.lessonIds.map((lessonId) => (
          <LessonLink key={lessonId} lessonId={lessonId} />
        ))}
      </View>
    </Card>
  );
}
