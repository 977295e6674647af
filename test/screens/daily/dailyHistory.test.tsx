import { screen } from '@testing-library/react-native';

import { DailyHistoryScreen } from '@/components/features/daily/history/DailyHistoryScreen';
import type { ScenarioName } from '@/dev/scenarios/applyScenario';
import { pressButton, pressByRole } from '@/test/support/interactions';
import {
  answerDaily,
  createWeekdayServices,
  renderDaily,
  renderDailyInApp,
} from '@/test/support/renderDaily';
import { onNavigate, renderScreen, restartScreen } from '@/test/support/renderScreen';
import { changeClock } from '@/test/support/time';

function renderHistory(scenario?: ScenarioName) {
  return renderScreen(DailyHistoryScreen, { services: createWeekdayServices(), scenario });
}

function listCalendarLabels() {
  return screen.queryAllByLabelText(/January: /).map((cell) => cell.props.accessibilityLabel);
}

describe('Daily History', () => {
  it('navigates to Daily when empty', async () => {
    await renderHistory();
    expect(screen.getByText("Answer today's question to start")).toBeVisible();

    await pressButton('Go to today’s question');

    expect(onNavigate.mock.lastCall).toMatchObject([{ params: { screen: 'DailyTab' } }]);
  });

  it('labels each date from the first answer to yesterday with its result', async () => {
    const services = await renderDaily();
    await answerDaily('B: Wrong');
    await changeClock(services, new Date(2027, 0, 10, 12));

    await restartScreen(DailyHistoryScreen, { services });

    expect(listCalendarLabels()).toEqual([
      'Friday, 8 January: Incorrect',
      'Saturday, 9 January: Not answered',
    ]);
    expect(screen.getByText('Not answered')).toBeVisible();
  });

  it.each([
    ['Yesterday, Incorrect, Thursday question, Your answer: Wrong', 'Thursday explanation'],
    ['Sunday, 3 January: Not answered', 'Sunday explanation'],
  ])('shows the explanation after a tap on "%s"', async (name, explanation) => {
    await renderHistory('activeStreak');

    await pressButton(name);

    expect(screen.getByText(explanation)).toBeVisible();
  });

  it('hides the explanation while its lesson is open', async () => {
    await renderDailyInApp('activeStreak');
    await pressButton('History');
    await pressButton(/^Yesterday/);

    await pressByRole('link', 'Lesson: Comments');

    expect(screen.queryByText('Thursday explanation', { includeHiddenElements: true })).toBeNull();
  });

  it('does not step past the current month', async () => {
    await renderHistory('activeStreak');

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('steps back only to the month of the first answer', async () => {
    await renderHistory('activeStreak');

    await pressButton('Show December 2026');

    expect(screen.getByRole('button', { name: 'Tuesday, 22 December: Correct' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  it('steps by a year through a long history', async () => {
    await renderHistory('tenYearStreak');

    await pressButton('Previous year');

    expect(screen.getByRole('heading', { name: 'January 2026' })).toBeVisible();
    expect(listCalendarLabels()).toHaveLength(31);
  });

  it('retries a failed read', async () => {
    const { databaseDriver } = await renderDailyInApp('activeStreak');
    databaseDriver.shouldFail = () => true;
    await pressButton('History');

    databaseDriver.shouldFail = () => false;
    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeVisible();
  });
});
