import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { StorageProvider } from '@/app/providers/StorageProvider';
import { i18n } from '@/src/i18n/i18n';
import { ServicesContext } from '@/src/services/ServicesContext';

import { createTestServices, flushUpdates } from './renderApp';

/** Renders `useHook` over open storage, with no screen. */
export async function renderStorageHook<Result>(
  useHook: () => Result,
  services = createTestServices(),
) {
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <StorageProvider renderFallback={() => null}>{children}</StorageProvider>
        </ServicesContext>
      </I18nextProvider>
    ),
  });
  await flushUpdates();
  return result;
}
