import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { countAnswered, type AttemptInProgress } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import { useBlockedNavigation } from '@/src/navigation/useBlockedNavigation';
import { useRemovalGuard } from '@/src/navigation/useRemovalGuard';
import { useDeleteAttempt } from '@/src/queries/testAttempts';

/** While mounted, intercepts the close button and Android's Back with a dialog. */
export function LeaveGuard({ attempt }: { attempt: AttemptInProgress }): ReactNode {
  const { blockedAction, blockAction, cancelAction, resumeAction } = useBlockedNavigation();
  const { mutate: deleteAttempt } = useDeleteAttempt();

  useRemovalGuard(true, ({ data }) => {
    // Only a tap on the reminder leaves by NAVIGATE. The attempt is kept.
    if (data.action.type === 'NAVIGATE') resumeAction(data.action);
    else blockAction(data.action);
  });

  if (!blockedAction) return null;
  const count = countAnswered(attempt);
  return (
    <Dialog
      title={t('tests.leave.title')}
      message={count === 0 ? t('tests.leave.messageEmpty') : t('tests.leave.message', { count })}
      onDismiss={cancelAction}
    >
      <Button label={t('tests.leave.keep')} onPress={() => resumeAction(blockedAction)} />
      <Button
        variant="danger"
        label={t('tests.leave.discard')}
        onPress={() => deleteAttempt(attempt.id, { onSuccess: () => resumeAction(blockedAction) })}
      />
      <Button variant="ghost" label={t('common.cancel')} onPress={cancelAction} />
    </Dialog>
  );
}
