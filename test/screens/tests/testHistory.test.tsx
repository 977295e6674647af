import { fireEvent, screen } from '@testing-library/react-native';

import { TestHistoryScreen } from '@/components/features/tests/history/TestHistoryScreen';
import { createScoresScenario } from '@/dev/scenarios/tests';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { onNavigate, renderScreen } from '@/test/support/renderScreen';

const twoAttempts = createScoresScenario([15, 12]);

function getListedScores() {
  return screen.getAllByText(/^\d+\/20$/).map((element) => element.props.children);
}

describe('History', () => {
  it('navigates to Tests when empty', async () => {
    await renderScreen(TestHistoryScreen);
    expect(screen.getByRole('heading', { name: 'No tests taken yet' })).toBeVisible();

    await pressButton('Choose a test');

    expect(onNavigate.mock.lastCall).toMatchObject([{ params: { screen: 'TestsTab' } }]);
  });

  it('charts the scores of the chosen test', async () => {
    await renderScreen(TestHistoryScreen, { scenario: 'learner' });

    await pressByRole('radio', 'Test 2');

    expect(screen.getByRole('img', { name: /^Scores/ })).toHaveAccessibleName(
      'Scores out of 20, oldest first: 9, 12, 11, 14, 15. The pass mark is 14.',
    );
  });

  it('opens the Review of an attempt', async () => {
    await renderScreen(TestHistoryScreen, { scenario: twoAttempts });

    await pressButton('First steps, 12/20, Today, 09:12');

    expect(onNavigate.mock.lastCall).toMatchObject([{ params: { attemptId: 'attempt-1' } }]);
  });

  it('renders 6 rows of 2,000 attempts at first', async () => {
    await renderScreen(TestHistoryScreen, { scenario: 'longTestHistory' });

    expect(getListedScores()).toHaveLength(6);
  });
});

describe('deleting an attempt', () => {
  async function openDeleteDialog(scenario = twoAttempts) {
    const services = await renderScreen(TestHistoryScreen, { scenario });
    await pressByRole('radio', 'Test 1');
    await pressButton(/^Delete attempt: First steps, 15\/20/);
    return services;
  }

  it('lowers the best score', async () => {
    await openDeleteDialog();

    await pressButton('Delete');

    expect(screen.getByText('Best 12/20 · 1 attempt')).toBeVisible();
  });

  it('keeps the attempt on Cancel', async () => {
    await openDeleteDialog();

    await pressButton('Cancel');

    expect(getListedScores()).toEqual(['12/20', '15/20']);
  });

  it('confirms a deletion whose dialog unmounts during the write', async () => {
    await openDeleteDialog(twoAttempts);

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    fireEvent(screen.getByRole('button', { name: 'Cancel' }), 'requestClose');

    expect(await screen.findByText('Attempt deleted')).toBeOnTheScreen();
  });

  it('shows the empty state after the last attempt is deleted', async () => {
    await openDeleteDialog(createScoresScenario([15]));

    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'No tests taken yet' })).toBeVisible();
  });
});
