import Eraser from 'lucide-react-native/icons/eraser';
import Files from 'lucide-react-native/icons/files';
import Library from 'lucide-react-native/icons/library';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { CodeActionBar } from '@/components/code/CodeActionBar';
import { VersionsButton } from '@/components/editor/VersionsButton';
import { TextButton } from '@/components/ui/TextButton';
import type { ProgramSource } from '@/src/editor/programs';
import { t } from '@/src/i18n/i18n';
import { showToast } from '@/src/stores/toastStore';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';

import { ExamplesSheet } from './ExamplesSheet';
import { FilesSheet } from './files/FilesSheet';
import type { OpenProgram } from './useProgram';
import type { ProgramRunController } from './useProgramRun';

/** Window widths, at the default text size, below which a button shows only its icon. */
const MIN_WIDTH_FOR_VERSIONS_LABEL = 385;
const MIN_WIDTH_FOR_FILES_LABEL = 320;

type SheetName = 'examples' | 'files';

interface ProgramActionBarProps {
  program: OpenProgram;
  runController: ProgramRunController;
  onOpenSheet: () => void;
  /** Resolves to false when `program` cannot be saved, and so stays open. */
  onStartProgram: (source: ProgramSource) => Promise<boolean>;
}

export function ProgramActionBar({
  program,
  runController,
  onOpenSheet,
  onStartProgram,
}: ProgramActionBarProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / Math.min(fontScale, BAR_MAX_FONT_SCALE);
  const [sheetName, setSheetName] = useState<SheetName>();

  function openSheet(name: SheetName): void {
    onOpenSheet();
    setSheetName(name);
  }

  function closeSheet(): void {
    setSheetName(undefined);
  }

  async function clearProgram(): Promise<void> {
    const isCleared = await onStartProgram({ code: '' });
    if (isCleared && program.isEdited && program.value.code.trim())
      showToast(t('playground.cleared'), 'success');
  }

  return (
    <>
      <CodeActionBar>
        <TextButton
          icon={Library}
          label={t('playground.examples')}
          onPress={() => openSheet('examples')}
        />
        <TextButton
          icon={Files}
          label={t('playground.files.title')}
          isLabelHidden={scaledWidth < MIN_WIDTH_FOR_FILES_LABEL}
          onPress={() => openSheet('files')}
        />
        <VersionsButton
          openDocument={program}
          isLabelHidden={scaledWidth < MIN_WIDTH_FOR_VERSIONS_LABEL}
          onOpen={onOpenSheet}
        />
        <TextButton
          icon={Eraser}
          color="textMuted"
          label={t('playground.clear')}
          className="ml-auto"
          disabled={program.value.code === ''}
          onPress={() => void clearProgram()}
        />
      </CodeActionBar>
      {sheetName === 'examples' && (
        <ExamplesSheet onSelect={(source) => void onStartProgram(source)} onDismiss={closeSheet} />
      )}
      {sheetName === 'files' && (
        <FilesSheet
          programId={program.value.id}
          exampleFiles={runController.exampleFiles}
          isRunning={runController.isRunning}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
