import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import { createTestServices, renderApp, restartApp } from '@/test/support/renderApp';

describe('Home', () => {
  it('shows 0/91 lessons on a fresh install', async () => {
    await renderApp();

    expect(screen.getByText('0/91 lessons')).toBeVisible();
  });

  it('does not start Python', async () => {
    const { pythonRunner } = await renderApp();

    expect(pythonRunner.getState()).toBe('idle');
  });

  it('opens the first lesson from Start Module 1', async () => {
    await renderApp();

    await pressButton(/^Start Module 1/);

    expect(screen.getByRole('heading', { name: 'Your first program' })).toBeVisible();
  });

  it('offers the last opened lesson after a restart', async () => {
    const services = await renderApp({
      route: { name: 'Lesson', params: { lessonId: 'slicing' } },
    });

    await restartApp(services);

    expect(screen.getByRole('button', { name: /^Continue: Slicing, Lesson 3 of 6/ })).toBeVisible();
  });

  it('offers the next lesson when the last opened one is complete', async () => {
    await renderApp({ route: { name: 'Lesson', params: { lessonId: 'comments' } } });

    await pressButton('Mark complete');
    await pressButton('Back');

    expect(
      screen.getByRole('button', {
        name: 'Next lesson: Syntax and indentation, You completed “Comments”',
      }),
    ).toBeVisible();
  });

  it('shows the completed course', async () => {
    await renderApp({ scenario: 'courseComplete' });

    expect(screen.getByText('All 91 lessons done')).toBeVisible();
  });

  it('greets a returning learner by the time of day', async () => {
    const services = createTestServices();
    services.clock.setNow(new Date(2027, 0, 8, 20, 0));

    await renderApp({ services, scenario: 'learner' });

    expect(screen.getByRole('heading', { name: 'Good evening' })).toBeVisible();
  });
});
