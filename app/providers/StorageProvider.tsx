import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { DatabaseContext } from '@/src/database/DatabaseContext';
import {
  getStorageFailureReason,
  type StorageFailure,
  type StorageFailureReason,
} from '@/src/database/storageFailure';
import { t } from '@/src/i18n/i18n';
import { logError } from '@/src/logging/logError';
import { StartupObserversContext } from '@/src/queries/databaseQuery';
import { openStorage, type AppStorage } from '@/src/queries/openStorage';
import { useServices } from '@/src/services/ServicesContext';
import { dismissToast, showToast } from '@/src/stores/toastStore';

type StorageState =
  | { status: 'opening' }
  | { status: 'failed' | 'retrying'; reason: StorageFailureReason }
  | { status: 'open'; storage: AppStorage };

interface StorageProviderProps {
  renderFallback: (failure: StorageFailure) => ReactNode;
  children: ReactNode;
}

/** Renders `children` once the storage is open. Until then the splash screen stays visible. */
export function StorageProvider({ renderFallback, children }: StorageProviderProps): ReactNode {
  const { databaseDriver, catalog, clock } = useServices();
  const [state, setState] = useState<StorageState>({ status: 'opening' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const nextState = openStorage(databaseDriver, catalog, clock).then(
      (storage): StorageState => ({ status: 'open', storage }),
      (error: unknown): StorageState => {
        logError(`Cannot open the storage at retryCount ${retryCount}`, error);
        if (retryCount > 0) showToast(t('settings.storageFailure.retryFailed'), 'error');
        return { status: 'failed', reason: getStorageFailureReason(error) };
      },
    );
    void nextState.then(async (result) => {
      setState(result);
      if (result.status !== 'open') return;
      await result.storage.database.waitForCorruption();
      setState({ status: 'failed', reason: 'corrupt' });
      // An open file cannot be deleted.
      await result.storage.database.close();
    });
    return () => {
      void nextState.then(async (result) => {
        if (result.status === 'open') await result.storage.database.close();
      });
    };
  }, [databaseDriver, catalog, clock, retryCount]);

  switch (state.status) {
    case 'opening':
      return null;
    case 'failed':
    case 'retrying':
      return renderFallback({
        reason: state.reason,
        isRetrying: state.status === 'retrying',
        onRetry() {
          dismissToast();
          setState({ ...state, status: 'retrying' });
          setRetryCount(retryCount + 1);
        },
      });
    case 'open':
      return (
        <DatabaseContext value={state.storage.database}>
          <QueryClientProvider client={state.storage.queryClient}>
            <StartupObserversContext value={state.storage.startupObservers}>
              {children}
            </StartupObserversContext>
          </QueryClientProvider>
        </DatabaseContext>
      );
  }
}
