import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { t } from '@/src/i18n/i18n';
import { useBlockedNavigation } from '@/src/navigation/useBlockedNavigation';
import { useRemovalGuard } from '@/src/navigation/useRemovalGuard';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

import { isUnsaved, type SaveStatus } from './documentStore';

interface UnsavedCodeGuardProps {
  saveStatus: SaveStatus;
  /** Resolves to false when the save fails. */
  onSave: () => Promise<boolean>;
}

/** Saves any unsaved edit before the screen closes, and asks to confirm if that fails. */
export function UnsavedCodeGuard({ saveStatus, onSave }: UnsavedCodeGuardProps): ReactNode {
  const navigation = useRootNavigation();
  const route = useRoute();
  const { blockedAction, blockAction, cancelAction, resumeAction } = useBlockedNavigation();

  function closeCoveringScreens(): void {
    const { routes, index } = navigation.getState();
    const screenCount = index - routes.findIndex(({ key }) => key === route.key);
    if (screenCount > 0) navigation.pop(screenCount);
  }

  useRemovalGuard(isUnsaved(saveStatus), ({ data: { action } }) => {
    void onSave().then((isSaved) => {
      if (isSaved) return resumeAction(action);
      // A link to a tab also removes covered screens, which present no dialog.
      closeCoveringScreens();
      blockAction(action);
    });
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
