import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Project } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';

import { SolutionCode, StarterCode } from './ProjectCode';
import { VersionSwitch, type CodeVersion } from './VersionSwitch';

function SolutionPrompt({ onShow }: { onShow: () => void }): ReactNode {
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
        onPress={onShow}
      />
    </View>
  );
}

interface ProjectSolutionProps {
  project: Project;
  /** `null` while the solution is hidden. */
  version: CodeVersion | null;
  onChangeVersion: (version: CodeVersion | null) => void;
  onCodeLayout: ViewProps['onLayout'];
}

/** The solution is not mounted while hidden, so a screen reader cannot reach it either. */
export function ProjectSolution({
  project,
  version,
  onChangeVersion,
  onCodeLayout,
}: ProjectSolutionProps): ReactNode {
  useAnnouncement(version ? t('projects.solution.shown') : undefined);

  if (!version) return <SolutionPrompt onShow={() => onChangeVersion('solution')} />;

  return (
    <View className="gap-3" onLayout={onCodeLayout}>
      <VersionSwitch version={version} onChange={onChangeVersion} />
      {version === 'solution' ? (
        <SolutionCode project={project} />
      ) : (
        <StarterCode project={project} />
      )}
    </View>
  );
}
