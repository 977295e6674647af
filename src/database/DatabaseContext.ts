import { createContext } from 'react';

import { useRequiredContext } from '@/src/services/useRequiredContext';

import type { Database } from './database';

export const DatabaseContext = createContext<Database | null>(null);
DatabaseContext.displayName = 'DatabaseContext';

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext);
}
