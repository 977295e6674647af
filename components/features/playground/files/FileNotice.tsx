import FileX from 'lucide-react-native/icons/file-x';
import Files from 'lucide-react-native/icons/files';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/src/i18n/i18n';

import type { ProgramRunController } from '../useProgramRun';
import { formatFileLimits } from './formatters';

type NoticeKind = 'example' | 'overLimit' | 'discarded' | 'cleared';

function getNoticeKind({
  run,
  exampleFiles,
  hasClearedFileChanges,
}: ProgramRunController): NoticeKind | undefined {
  if (exampleFiles) return 'example';
  const status = run?.result?.fileChanges?.status;
  if (status === 'overLimit' || status === 'discarded') return status;
  return hasClearedFileChanges ? 'cleared' : undefined;
}

/** Renders nothing unless the latest run, or one that was cleared, wrote files that were not stored. */
export function FileNotice({ runController }: { runController: ProgramRunController }): ReactNode {
  const kind = getNoticeKind(runController);
  const message = kind && t(`playground.files.notices.${kind}.message`, formatFileLimits());
  useAnnouncement(message);
  if (!kind) return null;

  const isExample = kind === 'example';
  return (
    <Callout
      title={t(`playground.files.notices.${kind}.title`)}
      icon={isExample ? Files : FileX}
      tone={isExample ? 'info' : 'warning'}
      action={
        isExample && (
          <TextButton
            icon={FolderOpen}
            color="info"
            label={t('playground.files.saveExample')}
            onPress={() => void runController.saveExample()}
          />
        )
      }
    >
      <Text variant="bodySmall">{message}</Text>
    </Callout>
  );
}
