import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { countAnswered, type AttemptInProgress } from '@/src/domain/testAttempts';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useDeleteAttempt } from '@/src/queries/testAttempts';

interface LeaveGuardProps {
  attempt: AttemptInProgress;
  /** Blocks without the dialog. iOS would drop a second modal, and never present it afterwards. */
  isSheetOpen: boolean;
}

/** While mounted, intercepts the close button, Android's Back and iOS's swipe with a dialog. */
export function LeaveGuard({ attempt, isSheetOpen }: LeaveGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { mutate: deleteAttempt } = useDeleteAttempt();

  usePreventRemove(true, ({ data }) => {
    if (!isSheetOpen) setBlockedAction(data.action);
  });

  function closeDialog(): void {
    setBlockedAction(null);
  }

  function leaveScreen(action: NavigationAction): void {
    closeDialog();
    // React Navigation marks a blocked action, and does not intercept it a second time.
    navigation.dispatch(action);
  }

  if (!blockedAction) return null;
  const count = countAnswered(attempt);
  return (
    <Dialog
      title={t('tests.leave.title')}
      message={count === 0 ? t('tests.leave.messageEmpty') : t('tests.leave.message', { count })}
      onDismiss={closeDialog}
    >
      <Button label={t('tests.leave.keep')} onPress={() => leaveScreen(blockedAction)} />
      <Button
        variant="danger"
        label={t('tests.leave.discard')}
        onPress={() => deleteAttempt(attempt.id, { onSuccess: () => leaveScreen(blockedAction) })}
      />
      <Button variant="ghost" label={t('common.cancel')} onPress={closeDialog} />
    </Dialog>
  );
}
