import type { ReactNode } from 'react';

import { ErrorPage, LoadingPage } from './StatePage';

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** Replaces the spinner while the data of a list loads; see `ListSkeleton`. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Fills a screen under its header with the loading state, the error state or `children`. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  // After a failed refetch the query keeps its data, and retries by itself.
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton ?? <LoadingPage />;
  return <ErrorPage textKey="common.loadFailed" onRetry={() => void query.refetch()} />;
}
