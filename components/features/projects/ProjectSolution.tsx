import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Project } from '@/src/content/types';

import { ProjectCode } from './ProjectCode';

/** The solution is not mounted while hidden, so a screen reader cannot reach it either. */
export function ProjectSolution({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const [version, setVersion] = useState<'starter' | 'solution' | null>(null);
  useAnnouncement(version ? t('projects.solution.shown') : undefined);

  if (!version) {
    return (
      <View className="items-center gap-3 rounded-card border-2 border-dashed border-border bg-surface p-5">
        <IconTile icon={EyeOff} tone="neutral" />
        <Text variant="bodySmall" className="text-center">
          {t('projects.solution.prompt')}
        </Text>
        <Button
          variant="soft"
          size="small"
          icon={Eye}
          label={t('projects.solution.show')}
          onPress={() => setVersion('solution')}
        />
      </View>
    );
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SegmentedControl
            label={t('projects.solution.versionLabel')}
            segments={[
              { value: 'starter', label: t('projects.solution.starter') },
              { value: 'solution', label: t('projects.solution.solution') },
            ]}
            value={version}
            onChange={setVersion}
          />
        </View>
        <IconButton
          icon={EyeOff}
          label={t('projects.solution.hide')}
          onPress={() => setVersion(null)}
        />
      </View>
      {version === 'solution' ? (
        <ProjectCode code={project.solutionCode} baseCode={project.starterCode} />
      ) : (
        <ProjectCode code={project.starterCode} />
      )}
    </>
  );
}
