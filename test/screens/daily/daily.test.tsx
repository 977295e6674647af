import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';

import { DailyScreen } from '@/components/features/daily/DailyScreen';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { answerDaily, renderDaily, renderDailyInApp } from '@/test/support/renderDaily';
import { onNavigate, restartScreen } from '@/test/support/renderScreen';
import { isWriteStatement } from '@/test/support/sqlJsDriver';
import { createWeekdayCatalog } from '@/test/support/weekdayCatalog';

describe('Daily', () => {
  it('disables Check answer until an option is selected', async () => {
    await renderDaily();

    expect(screen.getByRole('button', { name: 'Check answer' })).toBeDisabled();
  });

  it('lets the selection change until it is confirmed', async () => {
    await renderDaily();
    await pressByRole('radio', 'B: Wrong');

    await answerDaily('A: Right');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeVisible();
  });

  it('shows the feedback for the answer', async () => {
    await renderDaily();

    await answerDaily('B: Wrong');

    expect(screen.getByRole('heading', { name: 'Not quite' })).toBeVisible();
    expect(screen.getByText('Friday explanation')).toBeVisible();
    expect(screen.getByRole('link', { name: 'Lesson: Comments' })).toBeVisible();
  });

  it('shows the recap of an incomplete lesson', async () => {
    await renderDaily();

    // Jest's window has a font scale of 2, so only the recap's heading shows at first.
    await pressButton('New to you? See the idea');

    expect(screen.getByText('Any answer keeps your streak.')).toBeVisible();
  });

  it("opens the recap's lesson as a look-up", async () => {
    await renderDaily();
    await pressButton('New to you? See the idea');

    await pressByRole('link', 'Read “Comments”');

    expect(onNavigate).toHaveBeenLastCalledWith({
      name: 'Lesson',
      params: { lessonId: 'comments', isLookup: true },
    });
  });

  it('shows no recap of a completed lesson', async () => {
    await renderDaily('lastLessonOfModule');

    expect(screen.queryByText(/^New to you/)).toBeNull();
  });

  it('offers three more questions after the answer', async () => {
    await renderDaily();
    await answerDaily('A: Right');

    await pressButton(/^Try three more/);

    expect(onNavigate).toHaveBeenLastCalledWith({
      name: 'PracticeRound',
      params: { type: 'level', itemCount: 3 },
    });
  });

  it('shows the extended streak after an answer', async () => {
    await renderDaily('activeStreak');

    await answerDaily('B: Wrong');

    expect(screen.getByText('Your streak is now 5 days')).toBeVisible();
  });

  it('navigates from the result to the reminder setting', async () => {
    await renderDaily();
    await answerDaily('A: Right');

    await pressButton('Set a daily reminder');

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Settings' });
  });

  it('keeps the selection unlocked when the write fails', async () => {
    const { databaseDriver } = await renderDaily();
    databaseDriver.shouldFail = isWriteStatement;

    await answerDaily('A: Right');

    expect(screen.getByText(/^That was not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'A: Right', checked: true })).toBeEnabled();
    expect(screen.getByText('0-day streak · best 0')).toBeVisible();
  });

  it('celebrates a milestone with confetti', async () => {
    await renderDaily('dayBeforeMilestone');

    await answerDaily('A: Right');

    expect(screen.getByRole('heading', { name: '7 days in a row!' })).toBeVisible();
    expect(screen.UNSAFE_queryAllByType(ConfettiCannon)).toHaveLength(1);
  });

  it('does not celebrate the milestone again after a restart', async () => {
    const services = await renderDaily('dayBeforeMilestone');
    await answerDaily('A: Right');

    await restartScreen(DailyScreen, { services });

    expect(screen.queryByText('7 days in a row!')).toBeNull();
  });

  it('stays locked when a new bundle lacks the answered question', async () => {
    const services = await renderDaily();
    await answerDaily('A: Right');

    const catalog = createWeekdayCatalog('new-');
    await restartScreen(DailyScreen, { services: { ...services, catalog } });

    expect(screen.getByText('You have answered today')).toBeVisible();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('offers three more questions when the answered question was removed', async () => {
    const services = await renderDaily();
    await answerDaily('A: Right');
    const catalog = createWeekdayCatalog('new-');
    await restartScreen(DailyScreen, { services: { ...services, catalog } });

    await pressButton('Try three more');

    expect(onNavigate).toHaveBeenLastCalledWith({
      name: 'PracticeRound',
      params: { type: 'level', itemCount: 3 },
    });
  });
});

describe('the daily card on Home', () => {
  it('opens Daily', async () => {
    await renderApp({ scenario: 'activeStreak' });

    await pressButton('Daily question: 4-day streak, Not answered today');

    expect(screen.getByText('4-day streak · best 12')).toBeVisible();
  });

  it('shows the answer of today', async () => {
    await renderDailyInApp();
    await answerDaily('A: Right');

    await pressByRole('tab', 'Learn');

    expect(
      screen.getByRole('button', { name: 'Daily question: 1-day streak, Answered today' }),
    ).toBeVisible();
  });
});

describe('Daily in a tall window', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, height: 844, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('shows a point of the recap while it is collapsed', async () => {
    await renderDaily();

    expect(screen.getByRole('button', { name: 'New to you? Here is the idea' })).toBeCollapsed();
    expect(screen.getByText(/\. Any answer keeps your streak\.$/)).toBeVisible();
  });
});
