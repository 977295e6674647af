import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { QUESTION_COUNT, type AttemptScore } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import { runAfterWrite } from '@/src/queries/databaseMutation';
import { useDeleteAttempt } from '@/src/queries/testAttempts';
import { useCatalog } from '@/src/services/useCatalog';
import { showToast } from '@/src/stores/toastStore';

interface DeleteAttemptDialogProps {
  attempt: AttemptScore;
  onDismiss: () => void;
}

export function DeleteAttemptDialog({ attempt, onDismiss }: DeleteAttemptDialogProps): ReactNode {
  const { id, testId, score } = attempt;
  const { title } = useCatalog().getTest(testId);
  const { mutateAsync: deleteAttempt } = useDeleteAttempt();

  function handleDeleted(): void {
    onDismiss();
    showToast(t('tests.history.deleted'), 'success');
  }

  return (
    <Dialog
      title={t('tests.history.deleteTitle')}
      message={t('tests.history.deleteMessage', { title, score, total: QUESTION_COUNT })}
      onDismiss={onDismiss}
    >
      <Button
        variant="danger"
        label={t('tests.history.delete')}
        onPress={() => runAfterWrite(deleteAttempt(id), handleDeleted)}
      />
      <Button variant="ghost" label={t('common.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}
