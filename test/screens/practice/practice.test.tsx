import { fireEvent, screen } from '@testing-library/react-native';

import { PracticeScreen } from '@/components/features/practice/PracticeScreen';
import { PracticeRoundScreen } from '@/components/features/practice/round/PracticeRoundScreen';
import { ProgressScreen } from '@/components/features/progress/ProgressScreen';
import type { ScenarioName } from '@/dev/scenarios/applyScenario';
import { pressButton, pressButtons, pressByRole } from '@/test/support/interactions';
import { flushUpdates, openRoute, renderApp } from '@/test/support/renderApp';
import { onNavigate, renderScreen, restartScreen } from '@/test/support/renderScreen';
import { createSampleLessonServices } from '@/test/support/sampleLesson';
import { isWriteStatement } from '@/test/support/sqlJsDriver';
import { changeClock } from '@/test/support/time';

function renderReview(scenario: ScenarioName = 'twoMistakes') {
  const services = createSampleLessonServices();
  return renderScreen(PracticeRoundScreen, { services, scenario, params: { type: 'review' } });
}

describe('Practice', () => {
  it('counts a quick check as soon as it is missed', async () => {
    const route = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;
    await renderApp({ services: createSampleLessonServices(), route });

    await pressByRole('radio', 'A: One');
    await openRoute({ name: 'Practice' });

    expect(screen.getByRole('button', { name: /^Start review: 1 to review/ })).toBeVisible();
  });

  it('counts a card from midnight of its due date', async () => {
    const services = await renderScreen(PracticeScreen, { scenario: 'mistakeDueTomorrow' });
    expect(screen.getByText('Your next review is tomorrow')).toBeVisible();

    await changeClock(services, new Date(2027, 0, 9));

    expect(screen.getByText('1 to review')).toBeVisible();
  });

  it('starts a round of a single chosen lesson', async () => {
    await renderScreen(PracticeScreen);
    await pressButtons(/^Choose topics/, 'Lessons of Loops');

    await pressByRole('checkbox', /^Nested loops/);
    await pressButton('Practise 1 lesson');

    expect(onNavigate.mock.lastCall).toMatchObject([
      { name: 'PracticeRound', params: { type: 'lessons', lessonIds: ['nested-loops'] } },
    ]);
  });
});

describe('a practice round', () => {
  it('keeps the answers of a round that is left early', async () => {
    const services = await renderReview();
    await pressByRole('radio', /: Two/);

    await restartScreen(PracticeScreen, { services });

    expect(screen.getByText('1 to review')).toBeVisible();
  });

  it('counts only the first of two quick taps', async () => {
    await renderReview();

    fireEvent.press(screen.getByRole('radio', { name: /: One/ }));
    fireEvent.press(screen.getByRole('radio', { name: /: Two/ }));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Not quite' })).toBeVisible();
  });

  it('keeps the question unanswered when the write fails', async () => {
    const { databaseDriver } = await renderReview();
    databaseDriver.shouldFail = isWriteStatement;

    await pressByRole('radio', /: Two/);

    expect(screen.getByText(/^That was not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /: Two/, checked: false })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('shows the score of a first mastery level in its summary', async () => {
    const params = { type: 'lessons', lessonIds: ['while-loops'], itemCount: 1 };
    await renderScreen(PracticeRoundScreen, { params });
    fireEvent.press(screen.getByRole(/^(radio|button)$/, { name: /^(A: |Show me$)/ }));
    await flushUpdates();

    await pressButton('See summary');

    expect(screen.getByText(/^[01] of 1 right$/)).toBeVisible();
  });

  it('scores a task by its first answer', async () => {
    await renderReview('missedTask');
    await pressButtons('Show me', 'Try again');
    fireEvent.changeText(screen.getByLabelText('Type the output'), '2 and 2 make 5');
    await pressButton('Check');
    expect(screen.getByRole('heading', { name: 'Correct' })).toBeVisible();

    await pressButton('See summary');

    expect(screen.getByText('You got 0 of 1 right')).toBeVisible();
  });

  it('explains a task as not answered after "Show me"', async () => {
    await renderReview('missedTask');

    await pressButtons('Show me', 'See summary', 'What will this print?');

    expect(screen.getByRole('heading', { name: 'Not answered' })).toBeOnTheScreen();
  });
});

describe('the summary of a round with one miss', () => {
  beforeEach(async () => {
    await renderReview();
    await pressByRole('radio', /: Two/);
    await pressButton('Next');
    await pressByRole('radio', /: One/);
    await pressButton('See summary');
  });

  it('shows the code of each item', () => {
    expect(screen.getAllByText('print(1 + 1)')).toHaveLength(2);
  });

  it('opens the explanation of a row', () => {
    fireEvent.press(screen.getAllByRole('button', { name: 'What is one plus one?' })[0]);

    expect(screen.getByText('One and one make two.')).toBeVisible();
  });

  it('retries only the missed item', async () => {
    await pressButton('Retry those I missed');
    await pressByRole('radio', /: Two/);
    await pressButton('See summary');

    expect(screen.getByRole('heading', { name: 'All put right' })).toBeVisible();
  });
});

describe('Your progress', () => {
  beforeEach(() => renderScreen(ProgressScreen, { scenario: 'practisedLearner' }));

  it('shows the totals', () => {
    expect(screen.root).toHaveTextContent(/33lessons32programs solved2tests passed/);
  });

  it('starts a round of a weak lesson', async () => {
    await pressButton('Practise Nested loops');

    expect(onNavigate.mock.lastCall).toMatchObject([
      { name: 'PracticeRound', params: { type: 'lessons', lessonIds: ['nested-loops'] } },
    ]);
  });
});
