import { fireEvent, screen } from '@testing-library/react-native';

import { PracticeHomeCard } from '@/components/features/practice/PracticeHomeCard';
import { PracticeScreen } from '@/components/features/practice/PracticeScreen';
import type { ScenarioName } from '@/dev/scenarios/applyScenario';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { flushUpdates, openRoute, renderApp } from '@/test/support/renderApp';
import { answerDaily, renderDailyInApp } from '@/test/support/renderDaily';
import { renderScreen, restartScreen } from '@/test/support/renderScreen';
import { createSampleLessonServices } from '@/test/support/sampleLesson';
import { isWriteStatement } from '@/test/support/sqlJsDriver';
import { changeClock } from '@/test/support/time';

function renderRound(scenario: ScenarioName = 'twoMistakes') {
  return renderScreen(PracticeScreen, { services: createSampleLessonServices(), scenario });
}

describe('the practice card on Home', () => {
  it('counts a wrong quick check', async () => {
    const route = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;
    await renderApp({ services: createSampleLessonServices(), route });

    await pressByRole('radio', 'A: One');
    await pressButton('Back');

    expect(screen.getByText('1 question is due')).toBeVisible();
  });

  it('counts a wrong daily answer only once its lesson is complete', async () => {
    await renderDailyInApp();
    await answerDaily('B: Wrong');
    await pressByRole('tab', 'Learn');
    expect(screen.queryByText('Practise your mistakes')).toBeNull();

    await openRoute({ name: 'Lesson', params: { lessonId: 'comments' } });
    await pressButton('Mark complete');
    await pressButton('Back');

    expect(screen.getByText('1 question is due')).toBeVisible();
  });

  it('counts a card from midnight of its due date', async () => {
    const services = await renderScreen(PracticeHomeCard, { scenario: 'mistakeDueTomorrow' });
    expect(screen.getByText('All caught up · more tomorrow')).toBeVisible();

    await changeClock(services, new Date(2027, 0, 9));

    expect(screen.getByText('1 question is due')).toBeVisible();
  });
});

describe('a practice round', () => {
  it('shows the feedback after one tap', async () => {
    await renderRound();

    await pressByRole('radio', 'B: Two');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeVisible();
    expect(screen.getByRole('link', { name: 'Lesson: Your first program' })).toBeVisible();
  });

  it('ends after 10 questions and offers the rest as another round', async () => {
    await renderRound('twelveMistakes');

    for (let position = 1; position <= 10; position++) {
      await pressByRole('radio', /^A: /);
      await pressButton(position < 10 ? 'Next' : 'See summary');
    }
    await pressButton('Start another round');

    expect(screen.getByText('1/2')).toBeVisible();
  });

  it('keeps the answers of a round that is left early', async () => {
    const services = await renderRound();
    await pressByRole('radio', 'B: Two');

    await restartScreen(PracticeHomeCard, { services });

    expect(screen.getByText('1 question is due')).toBeVisible();
  });

  it('counts only the first of two quick taps', async () => {
    await renderRound();

    fireEvent.press(screen.getByRole('radio', { name: 'A: One' }));
    fireEvent.press(screen.getByRole('radio', { name: 'B: Two' }));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Not quite' })).toBeVisible();
  });

  it('keeps the question unanswered when the write fails', async () => {
    const { databaseDriver } = await renderRound();
    databaseDriver.shouldFail = isWriteStatement;

    await pressByRole('radio', 'B: Two');

    expect(screen.getByText(/^That was not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'B: Two', checked: false })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('starts when a card becomes due on the empty screen', async () => {
    const services = await renderRound('mistakeDueTomorrow');
    expect(screen.getByText('Your next review is tomorrow.')).toBeVisible();

    await changeClock(services, new Date(2027, 0, 9));

    expect(screen.getByText('1/1')).toBeVisible();
  });
});

describe('a practice round that is opened from Home', () => {
  beforeEach(async () => {
    await renderApp({ services: createSampleLessonServices(), scenario: 'twoMistakes' });
    await pressButton('Practise your mistakes, 2 questions are due');
    await pressByRole('radio', 'B: Two');
  });

  async function failSecondQuestion() {
    await pressButton('Next');
    await pressByRole('radio', 'A: One');
    await pressButton('See summary');
  }

  it('keeps its score across a visit to the lesson', async () => {
    await pressByRole('link', 'Lesson: Your first program');
    await pressButton('Back');
    await failSecondQuestion();

    expect(screen.getByText(/1 of 2 correct\./)).toBeVisible();
  });

  it('returns to Home with nothing due', async () => {
    await failSecondQuestion();

    await pressButton('Done');

    expect(screen.getByText('All caught up · more tomorrow')).toBeVisible();
  });
});
