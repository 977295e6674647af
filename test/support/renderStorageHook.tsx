import { renderHook } from '@testing-library/react-native';

import { StorageProvider } from '@/app/providers/StorageProvider';
import { ServicesContext } from '@/src/services/ServicesContext';

import { createTestServices, flushUpdates } from './renderApp';

/** Renders `useHook` over open storage, with no screen. */
export async function renderStorageHook<Result>(
  useHook: () => Result,
  services = createTestServices(),
) {
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <StorageProvider renderFallback={() => null}>{children}</StorageProvider>
      </ServicesContext>
    ),
  });
  await flushUpdates();
  return result;
}
