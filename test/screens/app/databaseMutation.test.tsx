import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { StorageProvider } from '@/app/providers/StorageProvider';
import { i18n } from '@/src/i18n/i18n';
import { useSettings, useUpdateSettings } from '@/src/queries/settings';
import { ServicesContext } from '@/src/services/ServicesContext';
import { listLoggedErrors } from '@/test/support/loggedErrors';
import { createTestServices, flushUpdates } from '@/test/support/renderApp';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

async function renderMutations() {
  const services = createTestServices();
  const { result } = renderHook(
    () => ({ settings: useSettings(), updateSettings: useUpdateSettings() }),
    {
      wrapper: ({ children }) => (
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <StorageProvider renderFallback={() => null}>{children}</StorageProvider>
          </ServicesContext>
        </I18nextProvider>
      ),
    },
  );
  await flushUpdates();
  return {
    driver: services.databaseDriver,
    async saveDarkTheme() {
      act(() => result.current.updateSettings.mutate({ theme: 'dark' }));
      await flushUpdates();
    },
  };
}

describe('a failed write', () => {
  it('is logged with its cause', async () => {
    const { driver, saveDarkTheme } = await renderMutations();
    driver.shouldFail = isWriteStatement;

    await saveDarkTheme();

    expect(listLoggedErrors()).toEqual([
      [
        'Mutation failed',
        expect.stringContaining('Failed query'),
        'Error: database or disk is full',
      ],
    ]);
  });
});
