import { randomUUID } from 'expo-crypto';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';

import { copyCode } from '@/components/code/copyCode';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { Sheet, SheetScrollView, type SheetHandle } from '@/components/ui/Sheet';
import { MAX_NAME_LENGTH } from '@/src/editor/programNames';
import type { ProgramSummary } from '@/src/editor/programs';
import { t } from '@/src/i18n/i18n';
import { truncateText } from '@/src/python/limits';
import { runAfterWrite } from '@/src/queries/databaseMutation';
import { useDuplicateProgram, useReadProgram } from '@/src/queries/programList';
import { showToast } from '@/src/stores/toastStore';

import { RenameForm } from './RenameForm';

const ACTIONS = [
  { name: 'rename', icon: Pencil, tone: 'primary' },
  { name: 'duplicate', icon: CopyPlus, tone: 'info' },
  { name: 'copyAll', icon: ClipboardCopy, tone: 'accent' },
  { name: 'delete', icon: Trash, tone: 'danger' },
] as const;

interface ProgramMenuSheetProps {
  program: ProgramSummary;
  onDuplicated: () => void;
  onDelete: () => void;
  onDismiss: () => void;
}

export function ProgramMenuSheet({
  program,
  onDuplicated,
  onDelete,
  onDismiss,
}: ProgramMenuSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const duplicateMutation = useDuplicateProgram();
  const readProgram = useReadProgram();

  function closeSheet(): void {
    sheetRef.current?.closeSheet();
  }

  function duplicateProgram(): void {
    if (duplicateMutation.isPending) return;
    const suffix = t('programs.copySuffix');
    const name = truncateText(program.name, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
    const input = { programId: program.id, copyId: randomUUID(), name };
    runAfterWrite(duplicateMutation.mutateAsync(input), () => {
      closeSheet();
      onDuplicated();
      showToast(t('programs.duplicated', { name }), 'success');
    });
  }

  async function copyProgram(): Promise<void> {
    const storedProgram = await readProgram(program.id);
    if (storedProgram) await copyCode(storedProgram.code);
    closeSheet();
  }

  const actionHandlers = {
    rename: () => setIsRenaming(true),
    duplicate: duplicateProgram,
    copyAll: () => void copyProgram(),
    delete: onDelete,
  };

  return (
    <Sheet
      ref={sheetRef}
      title={isRenaming ? t('programs.menu.rename') : program.name}
      onDismiss={onDismiss}
    >
      {isRenaming ? (
        <RenameForm program={program} onRenamed={closeSheet} />
      ) : (
        <SheetScrollView>
          <ListCard>
            {ACTIONS.map(({ name, icon, tone }) => (
              <LinkRow
                key={name}
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(`programs.menu.${name}`)}
                titleColor={tone === 'danger' ? 'danger' : undefined}
                trailing={null}
                onPress={() => actionHandlers[name]()}
              />
            ))}
          </ListCard>
        </SheetScrollView>
      )}
    </Sheet>
  );
}
