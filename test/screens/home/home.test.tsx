import { screen } from '@testing-library/react-native';

import { HomeScreen } from '@/components/features/home/HomeScreen';
import { pressButton } from '@/test/support/interactions';
import { createTestServices, renderApp } from '@/test/support/renderApp';
import { onNavigate, renderScreen, restartScreen } from '@/test/support/renderScreen';
import { createSampleLessonServices, renderLesson } from '@/test/support/sampleLesson';

describe('Home', () => {
  it('does not start Python', async () => {
    const { pythonRunner } = await renderApp();

    expect(pythonRunner.getState()).toBe('idle');
  });

  it('opens the first lesson from Start Module 1', async () => {
    await renderScreen(HomeScreen);

    await pressButton(/^Start Module 1/);

    expect(onNavigate.mock.lastCall).toMatchObject([{ params: { lessonId: 'first-program' } }]);
  });

  it('offers the last opened lesson after a restart', async () => {
    const services = await renderLesson({ params: { lessonId: 'slicing' } });

    await restartScreen(HomeScreen, { services });

    expect(screen.getByRole('button', { name: /^Continue: Slicing, Lesson 3 of 6/ })).toBeVisible();
  });

  it('offers the next lesson when the last opened one is complete', async () => {
    const route = { name: 'Lesson', params: { lessonId: 'comments' } } as const;
    await renderApp({ services: createSampleLessonServices(), route });

    await pressButton('Mark complete');
    await pressButton('Back');

    expect(
      screen.getByRole('button', {
        name: 'Next lesson: Syntax and indentation, You completed “Comments”',
      }),
    ).toBeVisible();
  });

  it.each([
    ['Placement', /^Know some Python/],
    ['Practice', 'Practice, Any topic'],
    ['Challenges', /^Challenges, \d+ to solve/],
    ['Reference', /^Reference/],
    ['Progress', /^Your progress/],
  ])('opens %s on a fresh install', async (name, buttonName) => {
    await renderScreen(HomeScreen);

    await pressButton(buttonName);

    expect(onNavigate.mock.lastCall).toMatchObject([{ name }]);
  });

  it.each(['placedAtLists', 'lastLessonOfModule'])(
    'offers no placement to %s',
    async (scenario) => {
      await renderScreen(HomeScreen, { scenario });

      expect(screen.queryByText('Know some Python?')).toBeNull();
    },
  );

  it('opens an unfinished challenge from its suggestion', async () => {
    await renderScreen(HomeScreen, { scenario: 'challengeInProgress' });

    await pressButton(/Finish this challenge$/);

    expect(onNavigate).toHaveBeenCalledWith({
      name: 'Exercise',
      params: { exerciseId: 'fizzbuzz' },
    });
  });

  it('opens Projects from the completed course', async () => {
    await renderScreen(HomeScreen, { scenario: 'courseComplete' });

    await pressButton(/All 91 lessons done$/);

    expect(onNavigate.mock.lastCall).toMatchObject([{ params: { screen: 'ProjectsTab' } }]);
  });

  it('omits the welcome for a learner who has answers but has opened no lesson', async () => {
    await renderScreen(HomeScreen, { scenario: 'mistakeDueTomorrow' });

    expect(screen.queryByText('Welcome to Snakelet')).not.toBeOnTheScreen();
  });

  it('greets a returning learner by the time of day', async () => {
    const services = createTestServices();
    services.clock.setNow(new Date(2027, 0, 8, 20, 0));

    await renderScreen(HomeScreen, { services, scenario: 'learner' });

    expect(screen.getByRole('heading', { name: 'Good evening' })).toBeVisible();
  });
});
