import { MutationCache, QueryCache, QueryClient, type QueryState } from '@tanstack/react-query';

import { t } from '@/src/i18n/i18n';
import { logError } from '@/src/logging/logError';
import { dismissToastFrom, showToast, useToastStore } from '@/src/stores/toastStore';

const REFETCH_RETRY_INTERVAL_MS = 2000;

/** A failed first read is not included: it has no data, and `QueryBoundary` reports it. */
function hasFailedRefetch({ status, data }: QueryState<unknown, unknown>): boolean {
  return status === 'error' && data !== undefined;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, { queryHash, state }) {
        logError(`Query ${queryHash} failed`, error);
        // Retries must not replace another toast, or announce this one at every interval.
        if (hasFailedRefetch(state) && !useToastStore.getState().toast) {
          showToast(t('common.refetchFailed'), 'error', queryHash);
        }
      },
      onSuccess: (_data, { queryHash }) => dismissToastFrom(queryHash),
    }),
    mutationCache: new MutationCache({ onError: (error) => logError('Mutation failed', error) }),
    defaultOptions: {
      queries: {
        // The default networkMode pauses queries offline.
        networkMode: 'always',
        // Only this app writes the database, so data stays fresh until a mutation invalidates it.
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        refetchInterval: ({ state }) => hasFailedRefetch(state) && REFETCH_RETRY_INTERVAL_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
