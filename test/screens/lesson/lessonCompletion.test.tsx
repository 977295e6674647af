import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import { renderApp, restartApp } from '@/test/support/renderApp';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

const route = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;

describe('lesson completion', () => {
  it('survives a restart', async () => {
    const services = await renderApp({ route });

    await pressButton('Mark complete');
    await restartApp(services);

    expect(screen.getByText('1/91 lessons')).toBeVisible();
  });

  it('can be undone', async () => {
    await renderApp({ route });

    await pressButton('Mark complete');
    await pressButton('Completed');
    await pressButton('Back');

    expect(screen.getByText('0/91 lessons')).toBeVisible();
  });

  it('dismisses its toast when it is undone', async () => {
    await renderApp({ route });
    await pressButton('Mark complete');

    await pressButton('Completed');

    expect(screen.queryByText('Lesson complete · 1/91')).toBeNull();
  });

  it('reports a failed write and leaves the lesson incomplete', async () => {
    const { databaseDriver } = await renderApp({ route });
    databaseDriver.shouldFail = isWriteStatement;

    await pressButton('Mark complete');

    expect(await screen.findByRole('alert', { name: /^That was not saved/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark complete' })).toBeVisible();
  });
});
