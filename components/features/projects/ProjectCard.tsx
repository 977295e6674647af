import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { Project } from '@/src/content/types';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

import { ProjectBadges } from './ProjectBadges';
import { ProjectIconTile } from './ProjectIconTile';

export function ProjectCard({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { title, summary } = project;
  const level = t(`common.difficulty.${project.level}`);
  return (
    <PressableScale
      aria-label={t('projects.card', { title, level, summary, count: project.steps.length })}
      pressedScale={0.98}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    >
      <Card className="gap-2.5">
        <ListRow leading={<ProjectIconTile project={project} />} title={title} detail={summary} />
        <View className="flex-row items-center gap-1.5 rounded-tile bg-code-background px-3 py-2.5">
          <Icon icon={ChevronRight} color="primary" size={12} strokeWidth={2.6} />
          <Text variant="caption" font="mono" color="codeText" numberOfLines={1} className="flex-1">
            {project.outputPreview}
          </Text>
        </View>
        <View className="flex-row items-center gap-3">
          <ProjectBadges project={project} />
          <Icon icon={ChevronRight} color="textMuted" />
        </View>
      </Card>
    </PressableScale>
  );
}
