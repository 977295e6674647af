import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Transaction } from '@/src/database/database';
import { useDatabase } from '@/src/database/DatabaseContext';
import { useServices } from '@/src/services/ServicesContext';
import { dismissToastFrom, showToast } from '@/src/stores/toastStore';

import type { Resource } from './queryKeys';

export type DatabaseMutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

/**
 * Runs `write` in one transaction. It succeeds only after the queries of `invalidatedResources`
 * have refetched. A failure shows a toast, which the next commit to those resources dismisses.
 */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (transaction: Transaction, input: Input, now: Date) => Promise<Result>,
  invalidatedResources: Resource[],
): DatabaseMutation<Input, Result> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const toastSource = `write:${invalidatedResources.join()}`;
  return useMutation({
    mutationFn: (input) =>
      database.runTransaction((transaction) => write(transaction, input, clock.getNow())),
    onSuccess: () => {
      dismissToastFrom(toastSource);
      return Promise.all(
        invalidatedResources.map((resource) =>
          // Inactive queries refetch too, so that no screen opens on data from before the write.
          queryClient.invalidateQueries({ queryKey: [resource], refetchType: 'all' }),
        ),
      );
    },
    onError: () => showToast(t('common.saveFailed'), 'error', toastSource),
  });
}
