import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { Project } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

import { ProjectCover } from './ProjectCover';
import { useReadinessBadge } from './useReadinessBadge';

export function ProjectCard({ project }: { project: Project }): ReactNode {
  const navigation = useRootNavigation();
  const readinessBadge = useReadinessBadge(project);
  const { title, summary } = project;
  const label = t('projects.card', {
    title,
    level: t(`common.difficulty.${project.level}`),
    count: project.steps.length,
    summary,
    readiness: readinessBadge.label,
  });
  return (
    <PressableScale
      aria-label={label}
      pressedScale={0.98}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    >
      <Card className="px-0 py-0">
        <ProjectCover project={project} title={title} />
        <View className="gap-2 px-[18px] pb-3.5 pt-3">
          <Text variant="bodySmall">{summary}</Text>
          <View className="flex-row items-center gap-3">
            <View className="flex-1 items-start">
              <Badge {...readinessBadge} />
            </View>
            <Icon icon={ChevronRight} color="textMuted" />
          </View>
        </View>
      </Card>
    </PressableScale>
  );
}
