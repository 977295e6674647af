import { fireEvent, screen } from '@testing-library/react-native';

import { ChallengeSearchScreen } from '@/components/features/challenges/ChallengeSearchScreen';
import { ChallengesScreen } from '@/components/features/challenges/ChallengesScreen';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { onNavigate, renderScreen } from '@/test/support/renderScreen';

describe('Challenges', () => {
  it('offers the first lesson on a fresh install', async () => {
    await renderScreen(ChallengesScreen);

    await pressButton(/^Go to lesson/);

    expect(onNavigate.mock.lastCall).toMatchObject([{ params: { lessonId: 'first-program' } }]);
  });

  it('offers a placed learner a challenge of the last known module', async () => {
    await renderScreen(ChallengesScreen, { scenario: 'placedAtLists' });

    expect(screen.getByLabelText(/^Next for you: .*, Loops/)).toBeVisible();
  });

  it('offers the projects when every challenge is solved', async () => {
    await renderScreen(ChallengesScreen, { scenario: 'allChallengesSolved' });

    expect(screen.getByText('See projects')).toBeVisible();
  });

  it('opens at the module of its route', async () => {
    await renderScreen(ChallengesScreen, { params: { moduleId: 'loops' } });

    expect(screen.getByRole('heading', { name: 'Loops' })).toBeVisible();
  });

  it('lists only drawing challenges under Drawing', async () => {
    await renderScreen(ChallengesScreen);

    await pressByRole('radio', 'Drawing');

    expect(screen.queryAllByText(/^Draw it/)).not.toHaveLength(0);
    expect(screen.queryAllByText(/^(Write it|Fix the bug|Build it)/)).toEqual([]);
  });

  it.each([
    ['fizzbuzz', /^FizzBuzz, .*In progress$/],
    ['endless countdown', /^The endless countdown, .*Solved$/],
  ])('states the status of the result for "%s"', async (query, expectedLabel) => {
    await renderScreen(ChallengeSearchScreen, { scenario: 'challengeInProgress' });

    fireEvent.changeText(screen.getByLabelText('Search'), query);

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });
});
