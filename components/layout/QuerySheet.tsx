import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { QueryBoundary } from './QueryBoundary';

interface QuerySheetProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  onDismiss: () => void;
  children: (data: Data) => ReactNode;
}

/** A sheet that opens once `query` has settled, so that loading causes no layout shift. */
export function QuerySheet<Data>({
  query,
  children,
  ...sheetProps
}: QuerySheetProps<Data>): ReactNode {
  if (!query.isFetched) return null;
  return (
    <Sheet {...sheetProps}>
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Sheet>
  );
}
