import { screen } from '@testing-library/react-native';

import { pressButton, pressByRole } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

/** Fails both quick checks of lesson 1, opens their round and answers the first one correctly. */
async function startRound() {
  await renderApp({
    route: { name: 'Lesson', params: { lessonId: 'first-program' } },
  });
  await pressByRole('radio', 'D: (Mind the gap)');
  await pressByRole('radio', /^B: 1\. Boil/);
  await pressButton('Back');
  await pressButton('Practise your mistakes, 2 questions are due');
  await pressByRole('radio', 'C: Mind the gap');
}

async function failSecondQuestion() {
  await pressButton('Next');
  await pressByRole('radio', /^B: 1\. Boil/);
  await pressButton('See summary');
}

describe('a round of wrong quick checks', () => {
  it('keeps its score across a visit to the lesson', async () => {
    await startRound();

    await pressByRole('link', 'Lesson: Your first program');
    await pressButton('Back');
    await failSecondQuestion();

    expect(screen.getByText(/1 of 2 correct\./)).toBeVisible();
  });

  it('returns to Home with nothing due', async () => {
    await startRound();
    await failSecondQuestion();

    await pressButton('Done');

    expect(screen.getByText('All caught up · more tomorrow')).toBeVisible();
  });

  it('does not start a streak', async () => {
    await startRound();

    await pressButton('Back');

    expect(screen.getByText('0-day streak')).toBeVisible();
  });
});
