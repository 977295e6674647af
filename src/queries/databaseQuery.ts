import {
  keepPreviousData,
  notifyManager,
  useQuery,
  type QueryObserver,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, useId } from 'react';

import type { Database, Reader } from '@/src/database/database';
import { useDatabase } from '@/src/database/DatabaseContext';
import { useFocusedStore } from '@/src/navigation/useFocusedStore';
import type { Clock } from '@/src/services/clock';
import { useServices } from '@/src/services/ServicesContext';
import { useRequiredContext } from '@/src/services/useRequiredContext';

import type { DatabaseQueryKey } from './queryKeys';

export interface DatabaseQuery<Data> {
  key: DatabaseQueryKey;
  read: (reader: Reader, now: Date) => Promise<Data>;
}

interface QueryOptions<Data> {
  queryKey: DatabaseQueryKey;
  queryFn: () => Promise<Data>;
}

export function createQueryOptions<Data>(
  database: Database,
  clock: Clock,
  query: DatabaseQuery<Data>,
): QueryOptions<Data> {
  return {
    queryKey: query.key,
    queryFn: () => database.runQuery((reader) => query.read(reader, clock.getNow())),
  };
}

function useQueryOptions<Data>(query: DatabaseQuery<Data>): QueryOptions<Data> {
  return createQueryOptions(useDatabase(), useServices().clock, query);
}

/**
 * Reads on demand, and drops the data when the caller unmounts.
 * `QueryBoundary` renders the result's loading and error states.
 */
export function useDatabaseQuery<Data>(query: DatabaseQuery<Data>): UseQueryResult<Data> {
  return useQuery({ ...useQueryOptions(query), gcTime: 0 });
}

/** Like useDatabaseQuery, but keeps the previous data while a new `query.key` loads. */
export function usePagedQuery<Data>(query: DatabaseQuery<Data>): UseQueryResult<Data> {
  const options = useQueryOptions(query);
  return useQuery({ ...options, gcTime: 0, placeholderData: keepPreviousData });
}

/** Like useDatabaseQuery, but with a cache entry for each caller, which no mutation invalidates. */
export function useOneTimeQuery<Data>(query: DatabaseQuery<Data>): UseQueryResult<Data> {
  return useQuery({ ...useQueryOptions(query), queryKey: [useId(), ...query.key], gcTime: 0 });
}

/** One observer for each startup query, because an observer for each caller is slow to mount. */
export type StartupObservers = ReadonlyMap<DatabaseQuery<unknown>, QueryObserver>;

export const StartupObserversContext = createContext<StartupObservers | null>(null);
StartupObserversContext.displayName = 'StartupObserversContext';

/** Returns the data of an entry of STARTUP_QUERIES, which is loaded before the first screen. */
export function useStartupQuery<Data>(query: DatabaseQuery<Data>): Data {
  const observer = useRequiredContext(StartupObserversContext).get(query);
  if (!observer) throw new Error(`STARTUP_QUERIES has no query with key ${query.key.join()}`);
  return useFocusedStore(
    (onChange) => observer.subscribe(notifyManager.batchCalls(onChange)),
    () => observer.getCurrentQuery().state.data as Data,
  );
}
