import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { countAnswered, QUESTION_COUNT, type AttemptInProgress } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useDeleteAttempt, useTestStatus } from '@/src/queries/testAttempts';
import { useCatalog } from '@/src/services/useCatalog';

/** Starts an attempt at `testId`. If one is in progress, asks whether to resume or replace it. */
export function RetakeButton({ testId }: { testId: string }): ReactNode {
  const navigation = useRootNavigation();
  const { attemptInProgress } = useTestStatus(useCatalog().getTest(testId));
  const { mutate: deleteAttempt } = useDeleteAttempt();
  const [dialogAttempt, setDialogAttempt] = useState<AttemptInProgress>();

  function closeDialog(): void {
    setDialogAttempt(undefined);
  }

  function openTest(): void {
    closeDialog();
    navigation.replace('TestAttempt', { testId });
  }

  return (
    <>
      <Button
        variant="outline"
        icon={RotateCcw}
        label={t('tests.actions.retake')}
        onPress={attemptInProgress ? () => setDialogAttempt(attemptInProgress) : openTest}
      />
      {dialogAttempt && (
        <Dialog
          title={t('tests.retake.title')}
          message={t('tests.retake.message', {
            answeredCount: countAnswered(dialogAttempt),
            total: QUESTION_COUNT,
          })}
          onDismiss={closeDialog}
        >
          <Button label={t('tests.actions.resume')} onPress={openTest} />
          <Button
            variant="danger"
            label={t('tests.retake.restart')}
            onPress={() => deleteAttempt(dialogAttempt.id, { onSuccess: openTest })}
          />
          <Button variant="ghost" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
