import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useBlockedNavigation } from '@/src/navigation/useBlockedNavigation';
import { useRemovalGuard } from '@/src/navigation/useRemovalGuard';

import type { SaveStatus } from './documentStore';

interface UnsavedCodeGuardProps {
  saveStatus: SaveStatus;
  /** Resolves to false when the save fails. */
  onSave: () => Promise<boolean>;
}

/** Retries a failed autosave before the screen closes, and asks to confirm if it fails again. */
export function UnsavedCodeGuard({ saveStatus, onSave }: UnsavedCodeGuardProps): ReactNode {
  const { t } = useTranslation();
  const { blockedAction, blockAction, cancelAction, resumeAction } = useBlockedNavigation();

  useRemovalGuard(saveStatus === 'failed', ({ data: { action } }) => {
    void onSave().then((isSaved) => (isSaved ? resumeAction(action) : blockAction(action)));
  });

  if (!blockedAction) return null;
  const texts = t('common.unsavedCode', { returnObjects: true });
  return (
    <Dialog title={texts.title} message={texts.message} onDismiss={cancelAction}>
      <Button label={texts.stay} onPress={cancelAction} />
      <Button variant="danger" label={texts.leave} onPress={() => resumeAction(blockedAction)} />
    </Dialog>
  );
}
