import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { StatePage } from '@/components/layout/StatePage';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { StorageFailure } from '@/src/database/storageFailure';
import { t } from '@/src/i18n/i18n';
import { logError } from '@/src/logging/logError';
import { useServices } from '@/src/services/ServicesContext';
import { showToast } from '@/src/stores/toastStore';

import { ConfirmDeletionButton } from './ConfirmDeletionButton';

export function StorageFailureScreen({ reason, isRetrying, onRetry }: StorageFailure): ReactNode {
  const { databaseDriver } = useServices();
  const [resetStatus, setResetStatus] = useState<'idle' | 'confirming' | 'deleting'>('idle');
  const isBusy = isRetrying || resetStatus === 'deleting';

  async function resetLocalData(): Promise<void> {
    setResetStatus('deleting');
    try {
      await databaseDriver.deleteDatabase();
      onRetry();
    } catch (error) {
      logError('Cannot delete the database', error);
      showToast(t('settings.storageFailure.resetFailed'), 'error');
    }
    setResetStatus('idle');
  }

  return (
    <Screen>
      <StatePage
        pose="error"
        title={t(`settings.storageFailure.${reason}.title`)}
        message={t(`settings.storageFailure.${reason}.message`)}
      >
        <Button label={t('common.tryAgain')} isBusy={isBusy} disabled={isBusy} onPress={onRetry} />
        {reason !== 'diskFull' && (
          <Button
            variant={reason === 'corrupt' ? 'danger' : 'ghost'}
            label={t('settings.storageFailure.reset')}
            disabled={isBusy}
            onPress={() => setResetStatus('confirming')}
          />
        )}
      </StatePage>
      {resetStatus === 'confirming' && (
        <Dialog
          title={t('settings.storageFailure.confirmTitle')}
          message={t('settings.storageFailure.confirmMessage')}
          onDismiss={() => setResetStatus('idle')}
        >
          <ConfirmDeletionButton
            label={t('settings.storageFailure.confirm')}
            onPress={() => void resetLocalData()}
          />
          <Button
            variant="ghost"
            label={t('common.cancel')}
            onPress={() => setResetStatus('idle')}
          />
        </Dialog>
      )}
    </Screen>
  );
}
