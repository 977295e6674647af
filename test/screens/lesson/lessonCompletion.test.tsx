import { screen } from '@testing-library/react-native';

import { HomeScreen } from '@/components/features/home/HomeScreen';
import { pressButton } from '@/test/support/interactions';
import { restartScreen } from '@/test/support/renderScreen';
import { renderLesson } from '@/test/support/sampleLesson';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

describe('lesson completion', () => {
  it('persists across a restart', async () => {
    const services = await renderLesson();

    await pressButton('Mark complete');
    await restartScreen(HomeScreen, { services });

    expect(screen.getByText('1/91 lessons')).toBeVisible();
  });

  it('can be undone', async () => {
    await renderLesson();
    await pressButton('Mark complete');

    await pressButton('Completed');

    expect(screen.getByRole('button', { name: 'Mark complete' })).toBeVisible();
  });

  it('dismisses its toast when it is undone', async () => {
    await renderLesson();
    await pressButton('Mark complete');

    await pressButton('Completed');

    expect(screen.queryByText('Lesson complete · 1/91')).toBeNull();
  });

  it('reports a failed write and leaves the lesson incomplete', async () => {
    const { databaseDriver } = await renderLesson();
    databaseDriver.shouldFail = isWriteStatement;

    await pressButton('Mark complete');

    expect(await screen.findByRole('alert', { name: /^That was not saved/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark complete' })).toBeVisible();
  });
});
