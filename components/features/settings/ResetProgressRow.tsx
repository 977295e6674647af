import { useRoute } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconTile } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/ListRow';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { runAfterWrite } from '@/src/queries/databaseMutation';
import { useResetProgress } from '@/src/queries/resetProgress';
import { showToast } from '@/src/stores/toastStore';

import { ConfirmDeletionButton } from './ConfirmDeletionButton';

function ResetProgressDialog({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useRootNavigation();
  const { key } = useRoute();
  const resetProgress = useResetProgress();
  const [isFirstStep, setIsFirstStep] = useState(true);
  const texts = t(`settings.reset.${isFirstStep ? 'first' : 'second'}`, { returnObjects: true });
  useAnnouncement(isFirstStep ? undefined : texts.title);

  function deleteProgress(): void {
    runAfterWrite(resetProgress.mutateAsync(undefined, { onSettled: onClose }), () => {
      // A route without a key is remounted, which resets the state of every tab.
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Settings', key }] });
      showToast(t('settings.reset.done'), 'success');
    });
  }

  function dismissDialog(): void {
    if (!resetProgress.isPending) onClose();
  }

  return (
    <Dialog title={texts.title} message={texts.message} onDismiss={dismissDialog}>
      {isFirstStep ? (
        <Button variant="danger" label={texts.confirm} onPress={() => setIsFirstStep(false)} />
      ) : (
        <ConfirmDeletionButton
          label={texts.confirm}
          isBusy={resetProgress.isPending}
          onPress={deleteProgress}
        />
      )}
      <Button
        variant="ghost"
        label={t('common.cancel')}
        disabled={resetProgress.isPending}
        onPress={onClose}
      />
    </Dialog>
  );
}

export function ResetProgressRow(): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <LinkRow
        title={t('settings.reset.action')}
        titleColor="danger"
        leading={<IconTile icon={Trash} tone="danger" />}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <ResetProgressDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
