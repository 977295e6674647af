import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState, type ReactNode } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import { t } from '@/src/i18n/i18n';
import { showToast } from '@/src/stores/toastStore';

import type { OpenDocument } from './useDocument';
import { VersionsSheet } from './VersionsSheet';

interface VersionsButtonProps {
  openDocument: Pick<OpenDocument<{ code: string }>, 'key' | 'value' | 'replaceCode' | 'flushSave'>;
  isLabelHidden?: boolean;
  onOpen: () => void;
}

/** The action of a `CodeActionBar` that opens Earlier versions. */
export function VersionsButton({
  openDocument,
  isLabelHidden,
  onOpen,
}: VersionsButtonProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function openSheet(): Promise<void> {
    onOpen();
    await openDocument.flushSave();
    setIsSheetVisible(true);
  }

  async function restoreCode(code: string): Promise<void> {
    const hadCode = openDocument.value.code.trim() !== '';
    openDocument.replaceCode(code);
    setIsSheetVisible(false);
    const isSaved = await openDocument.flushSave();
    if (isSaved && hadCode) showToast(t('programs.versions.restored'), 'success');
  }

  return (
    <>
      <TextButton
        icon={RotateCcwClock}
        label={t('programs.versions.shortTitle')}
        aria-label={t('programs.versions.title')}
        isLabelHidden={isLabelHidden}
        onPress={() => void openSheet()}
      />
      {isSheetVisible && (
        <VersionsSheet
          documentKey={openDocument.key}
          currentCode={openDocument.value.code}
          onRestore={(code) => void restoreCode(code)}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
