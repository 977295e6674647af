import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { logError } from '@/src/logging/logError';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logError(`Query ${query.queryHash} failed`, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => logError('Mutation failed', error) }),
    defaultOptions: {
      // The default networkMode pauses queries offline. Only this app writes the database, so data
      // stays fresh until a mutation invalidates it.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
