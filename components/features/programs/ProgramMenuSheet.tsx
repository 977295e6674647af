import { randomUUID } from 'expo-crypto';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { copyCode } from '@/components/code/copyCode';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { Sheet, SheetScrollView } from '@/components/ui/Sheet';
import { MAX_NAME_LENGTH } from '@/src/editor/programNames';
import type { ProgramSummary } from '@/src/editor/programs';
import { truncateText } from '@/src/python/limits';
import { useDuplicateProgram, useReadProgram } from '@/src/queries/programList';
import { showToast } from '@/src/stores/toastStore';

import { RenameForm } from './RenameForm';

interface ProgramMenuSheetProps {
  program: ProgramSummary;
  onDuplicated: () => void;
  onDelete: () => void;
  onDismiss: () => void;
}

/** The menu and the rename form share one modal, because iOS presents one at a time. */
export function ProgramMenuSheet({
  program,
  onDuplicated,
  onDelete,
  onDismiss,
}: ProgramMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const duplicateMutation = useDuplicateProgram();
  const readProgram = useReadProgram();

  function duplicateProgram(): void {
    if (duplicateMutation.isPending) return;
    const suffix = t('programs.copySuffix');
    const name = truncateText(program.name, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
    duplicateMutation.mutate(
      { programId: program.id, copyId: randomUUID(), name },
      {
        onSuccess() {
          onDismiss();
          onDuplicated();
          showToast(t('programs.duplicated', { name }), 'success');
        },
      },
    );
  }

  async function copyProgram(): Promise<void> {
    const storedProgram = await readProgram(program.id);
    if (storedProgram) await copyCode(t, storedProgram.code);
    onDismiss();
  }

  const actions = [
    { name: 'rename', icon: Pencil, tone: 'primary', onPress: () => setIsRenaming(true) },
    { name: 'duplicate', icon: CopyPlus, tone: 'info', onPress: duplicateProgram },
    { name: 'copyAll', icon: ClipboardCopy, tone: 'accent', onPress: () => void copyProgram() },
    { name: 'delete', icon: Trash, tone: 'danger', onPress: onDelete },
  ] as const;

  return (
    <Sheet title={isRenaming ? t('programs.menu.rename') : program.name} onDismiss={onDismiss}>
      {isRenaming ? (
        <RenameForm program={program} onRenamed={onDismiss} />
      ) : (
        <SheetScrollView>
          <ListCard>
            {actions.map(({ name, icon, tone, onPress }) => (
              <LinkRow
                key={name}
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(`programs.menu.${name}`)}
                titleColor={tone === 'danger' ? 'danger' : undefined}
                trailing={null}
                onPress={onPress}
              />
            ))}
          </ListCard>
        </SheetScrollView>
      )}
    </Sheet>
  );
}
