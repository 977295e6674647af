import { act } from '@testing-library/react-native';

import { usePrograms } from '@/src/queries/programList';
import { useSaveProgram } from '@/src/queries/programs';
import { useResetProgress } from '@/src/queries/resetProgress';
import { useSettings, useUpdateSettings } from '@/src/queries/settings';
import { createTestServices, flushUpdates } from '@/test/support/renderApp';
import { renderStorageHook } from '@/test/support/renderStorageHook';

const PROGRAM = { id: 'first', code: 'x = 1', stdin: '' };

function useStorageHooks() {
  return {
    programs: usePrograms({ searchText: '', limit: 1 }).data,
    settings: useSettings(),
    resetProgress: useResetProgress().mutate,
    saveProgram: useSaveProgram(false).mutate,
    updateSettings: useUpdateSettings().mutate,
  };
}

describe('a component that was mounted before Reset progress', () => {
  it('cannot write progress, even with a write that is already queued', async () => {
    const hooks = await renderStorageHook(useStorageHooks);

    act(() => {
      hooks.current.resetProgress();
      hooks.current.saveProgram(PROGRAM);
    });
    await flushUpdates();

    expect(hooks.current.programs).toEqual([]);
  });

  it('can write settings', async () => {
    const hooks = await renderStorageHook(useStorageHooks);

    act(() => {
      hooks.current.resetProgress();
      hooks.current.updateSettings({ theme: 'dark' });
    });
    await flushUpdates();

    expect(hooks.current.settings.theme).toBe('dark');
  });

  it('can write progress when the reset fails to commit', async () => {
    const services = createTestServices();
    const hooks = await renderStorageHook(useStorageHooks, services);
    let commitCount = 0;
    services.databaseDriver.shouldFail = (sql) => sql === 'commit' && ++commitCount === 1;

    act(() => {
      hooks.current.resetProgress();
      hooks.current.saveProgram(PROGRAM);
    });
    await flushUpdates();

    expect(hooks.current.programs).toMatchObject([{ id: 'first' }]);
  });
});
