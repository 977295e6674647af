import type { ReactNode } from 'react';

import { Column } from './Column';

/** The row of controls at the top of a stack screen. */
export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return <Column className="flex-row items-center gap-3 py-2">{children}</Column>;
}
