import { act } from '@testing-library/react-native';

import { useRecordLessonOpened } from '@/src/queries/lessonProgress';
import { useSettings, useUpdateSettings } from '@/src/queries/settings';
import { useToastStore } from '@/src/stores/toastStore';
import { listLoggedErrors } from '@/test/support/loggedErrors';
import { createTestServices, flushUpdates } from '@/test/support/renderApp';
import { renderStorageHook } from '@/test/support/renderStorageHook';
import { isWriteStatement } from '@/test/support/sqlJsDriver';
import { advanceTime } from '@/test/support/time';

async function renderMutations() {
  const services = createTestServices();
  const result = await renderStorageHook(
    () => ({
      settings: useSettings(),
      updateSettings: useUpdateSettings(),
      recordLessonOpened: useRecordLessonOpened(),
    }),
    services,
  );
  return {
    driver: services.databaseDriver,
    getTheme: () => result.current.settings.theme,
    async openLesson() {
      act(() => result.current.recordLessonOpened.mutate('first-program'));
      await flushUpdates();
    },
    async saveDarkTheme() {
      act(() => result.current.updateSettings.mutate({ theme: 'dark' }));
      await flushUpdates();
    },
  };
}

function getToastMessage() {
  return useToastStore.getState().toast?.message;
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

  it('has its toast dismissed by a successful retry', async () => {
    const { driver, saveDarkTheme } = await renderMutations();
    driver.shouldFail = isWriteStatement;
    await saveDarkTheme();

    driver.shouldFail = () => false;
    await saveDarkTheme();

    expect(getToastMessage()).toBeUndefined();
  });

  it('keeps its toast when a write to another resource succeeds', async () => {
    const { driver, saveDarkTheme, openLesson } = await renderMutations();
    driver.shouldFail = isWriteStatement;
    await saveDarkTheme();

    driver.shouldFail = () => false;
    await openLesson();

    expect(getToastMessage()).toMatch(/^That was not saved/);
  });
});

describe('a failed refetch after a committed write', () => {
  async function renderFailedRefetch() {
    const mutations = await renderMutations();
    mutations.driver.shouldFail = (sql) => {
      if (sql === 'commit') mutations.driver.shouldFail = () => true;
      return false;
    };
    await mutations.saveDarkTheme();
    return mutations;
  }

  it('shows a toast', async () => {
    await renderFailedRefetch();

    expect(getToastMessage()).toBe('This screen may be out of date. Your saved progress is safe.');
  });

  it('is retried until it returns the committed data', async () => {
    const { driver, getTheme } = await renderFailedRefetch();
    await advanceTime(2000);

    driver.shouldFail = () => false;
    await advanceTime(2000);

    expect(getTheme()).toBe('dark');
  });

  it('has its toast dismissed by a successful retry', async () => {
    const { driver } = await renderFailedRefetch();

    driver.shouldFail = () => false;
    await advanceTime(2000);

    expect(getToastMessage()).toBeUndefined();
  });
});
