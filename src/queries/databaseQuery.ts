import {
  keepPreviousData,
  useQuery,
  useSuspenseQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database, Reader } from '@/src/database/database';
import { useDatabase } from '@/src/database/DatabaseContext';

import type { DatabaseQueryKey } from './queryKeys';

export interface DatabaseQuery<Data> {
  key: DatabaseQueryKey;
  read: (reader: Reader) => Promise<Data>;
}

export function createQueryOptions<Data>(
  database: Database,
  query: DatabaseQuery<Data>,
): { queryKey: DatabaseQueryKey; queryFn: () => Promise<Data> } {
  return { queryKey: query.key, queryFn: () => database.runQuery(query.read) };
}

/**
 * Reads on demand, and drops the data when the caller unmounts.
 * `QueryBoundary` renders the result's loading and error states.
 */
export function useDatabaseQuery<Data>(query: DatabaseQuery<Data>): UseQueryResult<Data> {
  return useQuery({ ...createQueryOptions(useDatabase(), query), gcTime: 0 });
}

/** Like useDatabaseQuery, but keeps the previous data while a new `query.key` loads. */
export function usePagedQuery<Data>(query: DatabaseQuery<Data>): UseQueryResult<Data> {
  const options = createQueryOptions(useDatabase(), query);
  return useQuery({ ...options, gcTime: 0, placeholderData: keepPreviousData });
}

/** Returns the data of an entry of STARTUP_QUERIES, which is loaded before the first screen. */
export function useStartupQuery<Data>(query: DatabaseQuery<Data>): Data {
  const { data, error } = useSuspenseQuery(createQueryOptions(useDatabase(), query));
  // After a failed refetch `data` is out of date, so the root error boundary takes over.
  if (error) throw error;
  return data;
}
