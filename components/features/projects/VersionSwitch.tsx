import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { t } from '@/src/i18n/i18n';

export type CodeVersion = 'starter' | 'solution';

interface VersionSwitchProps {
  version: CodeVersion;
  /** Receives `null` to hide the solution. */
  onChange: (version: CodeVersion | null) => void;
}

export function VersionSwitch({ version, onChange }: VersionSwitchProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <SegmentedControl
          label={t('projects.solution.versionLabel')}
          segments={[
            { value: 'starter', label: t('projects.solution.starter') },
            { value: 'solution', label: t('projects.solution.solution') },
          ]}
          value={version}
          onChange={onChange}
        />
      </View>
      <IconButton
        icon={EyeOff}
        label={t('projects.solution.hide')}
        onPress={() => onChange(null)}
      />
    </View>
  );
}
