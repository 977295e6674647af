import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressByRole } from '@/test/support/interactions';
import { flushUpdates, openRoute, renderApp, restartApp } from '@/test/support/renderApp';
import { answerDaily, renderDaily } from '@/test/support/renderDaily';
import { isWriteStatement } from '@/test/support/sqlJsDriver';
import { changeClock } from '@/test/support/time';

const route = { name: 'Practice' } as const;
const FIRST_LESSON_ROUTE = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;

describe('the practice card on Home', () => {
  it('counts a wrong quick check', async () => {
    await renderApp({ route: FIRST_LESSON_ROUTE });

    await pressByRole('radio', 'D: (Mind the gap)');
    await pressButton('Back');

    expect(screen.getByText('1 question is due')).toBeVisible();
  });

  it('stays hidden after a correct quick check', async () => {
    await renderApp({ route: FIRST_LESSON_ROUTE });

    await pressByRole('radio', 'C: Mind the gap');
    await pressButton('Back');

    expect(screen.queryByText('Practise your mistakes')).toBeNull();
  });

  it('counts a wrong daily answer only once its lesson is complete', async () => {
    await renderDaily();
    await answerDaily('B: Wrong');
    await pressByRole('tab', 'Learn');
    expect(screen.queryByText('Practise your mistakes')).toBeNull();

    await openRoute({ name: 'Lesson', params: { lessonId: 'comments' } });
    await pressButton('Mark complete');
    await pressButton('Back');

    expect(screen.getByText('1 question is due')).toBeVisible();
  });

  it('counts a card from midnight of its due date', async () => {
    const services = await renderApp({ scenario: 'mistakeDueTomorrow' });
    expect(screen.getByText('All caught up · more tomorrow')).toBeVisible();

    await changeClock(services, new Date(2027, 0, 9));

    expect(screen.getByText('1 question is due')).toBeVisible();
  });
});

describe('a practice round', () => {
  it('shows the feedback after one tap', async () => {
    await renderApp({ scenario: 'twoMistakes', route });

    await pressByRole('radio', 'C: Mind the gap');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeVisible();
    expect(screen.getByRole('link', { name: 'Lesson: Your first program' })).toBeVisible();
  });

  it('ends after 10 questions and offers the rest as another round', async () => {
    await renderApp({ scenario: 'twelveMistakes', route });

    for (let position = 1; position <= 10; position++) {
      await pressByRole('radio', /^A: /);
      await pressButton(position < 10 ? 'Next' : 'See summary');
    }
    await pressButton('Start another round');

    expect(screen.getByText('1/2')).toBeVisible();
  });

  it('keeps the answers of a round that is left early', async () => {
    const services = await renderApp({ scenario: 'twoMistakes', route });
    await pressByRole('radio', 'C: Mind the gap');

    await restartApp(services);

    expect(screen.getByText('1 question is due')).toBeVisible();
  });

  it('counts only the first of two quick taps', async () => {
    await renderApp({ scenario: 'twoMistakes', route });

    fireEvent.press(screen.getByRole('radio', { name: 'D: (Mind the gap)' }));
    fireEvent.press(screen.getByRole('radio', { name: 'C: Mind the gap' }));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Not quite' })).toBeVisible();
  });

  it('keeps the question unanswered when the write fails', async () => {
    const { databaseDriver } = await renderApp({ scenario: 'twoMistakes', route });
    databaseDriver.shouldFail = isWriteStatement;

    await pressByRole('radio', 'C: Mind the gap');

    expect(screen.getByText(/^That was not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'C: Mind the gap', checked: false })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('starts when a card becomes due on the empty screen', async () => {
    const services = await renderApp({ scenario: 'mistakeDueTomorrow', route });
    expect(screen.getByText('Your next review is tomorrow.')).toBeVisible();

    await changeClock(services, new Date(2027, 0, 9));

    expect(screen.getByText('1/1')).toBeVisible();
  });
});
