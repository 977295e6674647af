import { useIsFocused, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { AutosaveStatus } from '@/src/hooks/useAutosave';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

interface UnsavedCodeGuardProps {
  saveStatus: AutosaveStatus;
  /** Resolves to false when the save fails. */
  onSave: () => Promise<boolean>;
}

/** Retries a failed autosave before the screen closes, and asks to confirm if it fails again. */
export function UnsavedCodeGuard({ saveStatus, onSave }: UnsavedCodeGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function closeDialog(): void {
    setBlockedAction(null);
  }

  function leaveScreen(action: NavigationAction): void {
    closeDialog();
    navigation.dispatch(action);
  }

  // A covered screen must not block the navigation reset that follows Reset progress.
  usePreventRemove(isFocused && saveStatus === 'failed', ({ data: { action } }) => {
    void onSave().then((isSaved) => (isSaved ? leaveScreen(action) : setBlockedAction(action)));
  });

  if (!blockedAction) return null;
  const texts = t('common.unsavedCode', { returnObjects: true });
  return (
    <Dialog title={texts.title} message={texts.message} onDismiss={closeDialog}>
      <Button label={texts.stay} onPress={closeDialog} />
      <Button variant="danger" label={texts.leave} onPress={() => leaveScreen(blockedAction)} />
    </Dialog>
  );
}
