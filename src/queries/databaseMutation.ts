import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { Transaction } from '@/src/database/database';
import { useDatabase } from '@/src/database/DatabaseContext';
import { t } from '@/src/i18n/i18n';
import { useServices } from '@/src/services/ServicesContext';
import { dismissToastFrom, showToast } from '@/src/stores/toastStore';

import type { Resource } from './queryKeys';
import { StaleWriteError, useStaleWriteCheck } from './staleWrites';

export type DatabaseMutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

interface DatabaseMutationOptions {
  /** Runs before any later database operation. */
  onCommit?: () => void;
  /** False for a caller that renders the error itself. */
  hasErrorToast?: boolean;
}

/**
 * Runs `write` in one transaction. It succeeds only after the queries of `invalidatedResources`
 * have refetched. A failure shows a toast, which the next commit to those resources dismisses.
 * A caller that was mounted before Reset progress can write only settings, which a reset keeps.
 */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (transaction: Transaction, input: Input, now: Date) => Promise<Result>,
  invalidatedResources: Resource[],
  { onCommit, hasErrorToast = true }: DatabaseMutationOptions = {},
): DatabaseMutation<Input, Result> {
  const { clock } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const toastSource = `write:${invalidatedResources.join()}`;
  const checkStaleWrite = useStaleWriteCheck();
  return useMutation({
    async mutationFn(input) {
      const result = await database.runTransaction((transaction) => {
        if (!invalidatedResources.includes('settings')) checkStaleWrite();
        return write(transaction, input, clock.getNow());
      });
      onCommit?.();
      return result;
    },
    onSuccess: () => {
      dismissToastFrom(toastSource);
      return Promise.all(
        invalidatedResources.map((resource) =>
          // Inactive queries refetch too, so that no screen opens on data from before the write.
          queryClient.invalidateQueries({ queryKey: [resource], refetchType: 'all' }),
        ),
      );
    },
    onError(error) {
      if (!hasErrorToast || error instanceof StaleWriteError) return;
      showToast(t('common.saveFailed'), 'error', toastSource);
    },
  });
}

/**
 * Calls `onStored` when `pendingWrite`, a promise from `mutateAsync`, succeeds. Unlike a callback
 * passed to `mutate`, it also runs after the caller has unmounted.
 */
export function runAfterWrite<Result>(
  pendingWrite: Promise<Result>,
  onStored: (result: Result) => void,
): void {
  // On a failure, the mutation has already logged the error and shown a toast.
  pendingWrite.then(onStored, () => undefined);
}
