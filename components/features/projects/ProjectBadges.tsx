import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DifficultyBadge } from '@/components/course/DifficultyBadge';
import { Badge } from '@/components/ui/Badge';
import type { Project } from '@/src/content/types';

export function ProjectBadges({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 flex-row flex-wrap gap-1.5">
      <DifficultyBadge difficulty={project.level} />
      <Badge tone="neutral" label={t('projects.stepCount', { count: project.steps.length })} />
    </View>
  );
}
