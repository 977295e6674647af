import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/components/layout/StackHeader';
import { TabHeader } from '@/components/layout/TabHeader';
import { useRunnerState } from '@/components/python/useRunnerState';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';

import type { OpenProgram } from './useProgram';

const CAPTION_PROPS = {
  variant: 'caption',
  numberOfLines: 1,
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
} as const;

/** One line, in which only the name is shortened, so a change of status causes no layout shift. */
function ProgramCaption({ program }: { program: OpenProgram }): ReactNode {
  const runnerState = useRunnerState();
  const status = program.isEdited
    ? t(`playground.saveStatus.${program.saveStatus}`)
    : t(`playground.runnerState.${runnerState}`);
  return (
    <View accessible testID="program-caption" className="flex-row">
      <Text {...CAPTION_PROPS} className="shrink">
        {program.name}
      </Text>
      <Text
        {...CAPTION_PROPS}
        color={program.saveStatus === 'failed' ? 'danger' : undefined}
        className="shrink-0"
      >
        {`\u00A0· ${status}`}
      </Text>
    </View>
  );
}

interface PlaygroundHeaderProps {
  isTab: boolean;
  program: OpenProgram;
}

export function PlaygroundHeader({ isTab, program }: PlaygroundHeaderProps): ReactNode {
  const navigation = useRootNavigation();

  /** My programs copies and deletes stored text, so it opens only when every edit is stored. */
  async function openPrograms(): Promise<void> {
    if (!(await program.flushSave())) return;
    navigation.navigate('Programs', { openProgramId: program.value.id });
  }

  if (isTab) {
    return (
      <TabHeader title={t('playground.title')} caption={<ProgramCaption program={program} />}>
        <IconButton
          icon={FolderOpen}
          label={t('programs.title')}
          onPress={() => void openPrograms()}
        />
      </TabHeader>
    );
  }
  return (
    <StackHeader>
      <View className="flex-1">
        <ProgramCaption program={program} />
        <Text role="heading" variant="title" isScaleLimited>
          {t('playground.title')}
        </Text>
      </View>
    </StackHeader>
  );
}
