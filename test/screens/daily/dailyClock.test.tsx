import { screen } from '@testing-library/react-native';

import { DailyScreen } from '@/components/features/daily/DailyScreen';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { emitAppState } from '@/test/support/renderApp';
import { answerDaily, renderDaily, renderDailyInApp } from '@/test/support/renderDaily';
import { restartScreen } from '@/test/support/renderScreen';
import { changeClock } from '@/test/support/time';

const SATURDAY_MIDNIGHT = new Date(2027, 0, 9);
const SATURDAY_MORNING = new Date(2027, 0, 9, 8);

describe('Daily at midnight', () => {
  it('replaces a question that has no selection', async () => {
    const services = await renderDaily();

    await changeClock(services, SATURDAY_MIDNIGHT);

    expect(screen.getByText('Saturday question')).toBeVisible();
  });

  it('keeps an open result with a notice of the new date', async () => {
    const services = await renderDaily();
    await answerDaily('A: Right');

    await changeClock(services, SATURDAY_MIDNIGHT);

    expect(screen.getByText('Friday explanation')).toBeVisible();
    expect(screen.getByText('A new day has started')).toBeVisible();
  });

  it('shows the new question without the selection on request', async () => {
    const services = await renderDaily();
    await pressByRole('radio', 'B: Wrong');
    await changeClock(services, SATURDAY_MIDNIGHT);

    await pressButton(/Show today’s question$/);

    expect(screen.getByText('Saturday question')).toBeVisible();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('replaces a result while another tab is selected', async () => {
    const services = await renderDailyInApp();
    await answerDaily('A: Right');
    await pressByRole('tab', 'Learn');
    await changeClock(services, SATURDAY_MIDNIGHT);

    await pressByRole('tab', 'Daily');

    expect(screen.getByText('Saturday question')).toBeVisible();
  });

  it('stores an earlier selection against the date and the question on screen', async () => {
    const services = await renderDailyInApp();
    await pressByRole('radio', 'A: Right');
    await changeClock(services, SATURDAY_MIDNIGHT);

    await pressButton('Check answer');
    await pressButton('History');

    expect(
      screen.getByRole('button', {
        name: 'Yesterday, Correct, Friday question, Your answer: Right',
      }),
    ).toBeVisible();
  });
});

describe('Daily when the date changes', () => {
  it('reports a selection that it discards the next morning', async () => {
    const services = await renderDaily();
    await pressByRole('radio', 'B: Wrong');

    await changeClock(services, SATURDAY_MORNING);

    expect(screen.getByText(/^Your earlier choice was not checked/)).toBeVisible();
  });

  it('unlocks the next question on return from the background', async () => {
    const { clock } = await renderDaily();
    await answerDaily('A: Right');
    await emitAppState('background');

    clock.setNow(SATURDAY_MORNING);
    await emitAppState('active');

    expect(screen.getByText('Saturday question')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'A: Right' })).toBeEnabled();
  });

  it('keeps an answered date locked when the clock is set back', async () => {
    const services = await renderDaily('activeStreak');

    await changeClock(services, new Date(2027, 0, 6, 12));

    expect(screen.getByText('Wednesday explanation')).toBeVisible();
    expect(screen.getByRole('radio', { checked: true })).toBeDisabled();
  });

  it('keeps an answered date locked when the app starts with the clock set back by weeks', async () => {
    const services = await renderDaily('activeStreak');

    services.clock.setNow(new Date(2026, 11, 22, 12));
    await restartScreen(DailyScreen, { services });

    expect(screen.getByRole('radio', { checked: true })).toBeDisabled();
  });
});
