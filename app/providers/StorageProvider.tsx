import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { UnexpectedErrorScreen } from '@/components/layout/UnexpectedErrorScreen';
import { DatabaseContext } from '@/src/database/DatabaseContext';
import { openStorage, type AppStorage } from '@/src/queries/openStorage';
import { useServices } from '@/src/services/ServicesContext';

import { ThemeProvider } from './ThemeProvider';

type StorageState = { status: 'opening' | 'failed' } | { status: 'open'; storage: AppStorage };

/** Renders `children` once the storage is open. Until then the splash screen stays visible. */
export function StorageProvider({ children }: { children: ReactNode }): ReactNode {
  const { databaseDriver, catalog } = useServices();
  const [state, setState] = useState<StorageState>({ status: 'opening' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const nextState = openStorage(databaseDriver, catalog.version).then(
      (storage): StorageState => ({ status: 'open', storage }),
      (): StorageState => ({ status: 'failed' }),
    );
    void nextState.then(setState);
    return () => {
      void nextState.then(async (result) => {
        if (result.status === 'open') await result.storage.database.close();
      });
    };
  }, [databaseDriver, catalog.version, retryCount]);

  switch (state.status) {
    case 'opening':
      return null;
    case 'failed':
      return (
        <ThemeProvider preference="system">
          <UnexpectedErrorScreen onRetry={() => setRetryCount(retryCount + 1)} />
        </ThemeProvider>
      );
    case 'open':
      return (
        <DatabaseContext value={state.storage.database}>
          <QueryClientProvider client={state.storage.queryClient}>{children}</QueryClientProvider>
        </DatabaseContext>
      );
  }
}
