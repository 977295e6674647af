import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { FlatList } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';

import { ScoreCard } from '@/components/features/tests/result/ScoreCard';
import { TestResultScreen } from '@/components/features/tests/result/TestResultScreen';
import { createLastQuestionScenario } from '@/dev/scenarios/tests';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { flushUpdates, openRoute, renderApp } from '@/test/support/renderApp';
import { onNavigate, renderComponent, renderScreen } from '@/test/support/renderScreen';
import { createSampleLessonServices } from '@/test/support/sampleLesson';

const params = { attemptId: 'attempt-0' };

async function submitWithScore(score: number) {
  await renderApp({
    scenario: createLastQuestionScenario(score),
    route: { name: 'TestAttempt', params: { testId: 'first-steps' } },
  });
  await pressButton('Submit');
}

function listReviewItems() {
  return screen.UNSAFE_getByType(FlatList).props.data.filter((item) => item !== 'summary');
}

describe('Result', () => {
  it('shows a failing score without the Passed badge', async () => {
    await submitWithScore(13);

    expect(screen.getByRole('img', { name: 'Score 13/20, 65%' })).toBeVisible();
    expect(screen.queryByText('Passed')).toBeNull();
  });

  it('shows Passed only once the score has counted up', async () => {
    await submitWithScore(14);
    expect(screen.getByText('Passed')).not.toBeVisible();

    await act(() => jest.advanceTimersByTimeAsync(600));

    expect(screen.getByText('14/20')).toBeVisible();
    expect(screen.getByText('Passed')).toBeVisible();
  });

  it('renders nothing in React while the score counts up', async () => {
    const onRender = jest.fn();
    await renderComponent(
      <Profiler id="score" onRender={onRender}>
        <ScoreCard isNewResult attempt={{ testId: 'first-steps', score: 20 }} readingVerb="read" />
      </Profiler>,
    );
    onRender.mockClear();

    await act(() => jest.advanceTimersByTimeAsync(250));

    expect(onRender).not.toHaveBeenCalled();
  });

  it('mounts the confetti only once the score has counted up', async () => {
    await renderScreen(TestResultScreen, {
      scenario: 'perfectAttempt',
      params: { ...params, isNewResult: true },
    });
    expect(screen.UNSAFE_queryAllByType(ConfettiCannon).length).toBe(0);

    await act(() => jest.advanceTimersByTimeAsync(500));

    expect(screen.UNSAFE_queryAllByType(ConfettiCannon).length).toBe(1);
  });

  it('shows the number of correct answers that a pass needs', async () => {
    await renderScreen(TestResultScreen, { scenario: 'lowScore', params });

    expect(screen.getByText(/^8 more right answers and you pass/)).toBeVisible();
  });

  it('says "read" of lessons that were never opened', async () => {
    await renderScreen(TestResultScreen, { scenario: 'lowScore', params });

    expect(screen.getByText('Lessons to read')).toBeVisible();
    expect(screen.queryByText(/reread/i)).toBeNull();
  });

  it('says "reread" of lessons that were opened', async () => {
    await renderScreen(TestResultScreen, { scenario: 'learner', params });

    expect(screen.getByText('Lessons to reread')).toBeVisible();
  });

  it('lists four lessons to read for a failing score', async () => {
    await renderScreen(TestResultScreen, { scenario: 'lowScore', params });

    expect(screen.getAllByText(/\d mistakes?$/)).toHaveLength(4);
  });

  it('expands the lessons to read', async () => {
    await renderScreen(TestResultScreen, { scenario: 'lowScore', params });

    await pressButton('Show all 9 lessons');

    expect(screen.getAllByText(/\d mistakes?$/)).toHaveLength(9);
  });

  it('links to the next lesson after a test that was opened from the course', async () => {
    await renderApp({
      services: createSampleLessonServices(),
      scenario: 'passingAnswers',
      route: { name: 'Modules' },
    });
    await openRoute({ name: 'TestAttempt', params: { testId: 'first-steps' } });
    await pressButton('Submit');

    await pressButton('Back to the course, Next: Your first program');

    expect(screen.getByRole('heading', { name: 'Your first program' })).toBeVisible();
  });
});

describe('Retake', () => {
  it('starts a new attempt', async () => {
    await submitWithScore(14);

    await pressButton('Retake');

    expect(screen.getByRole('progressbar', { name: '0 of 20 answered' })).toBeVisible();
  });

  it('shuffles the options, and reviews them in the same order', async () => {
    await renderApp({
      scenario: 'answeredRetake',
      route: { name: 'TestAttempt', params: { testId: 'first-steps' } },
    });
    // In source order, the chosen option is D.
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^B\b/);

    await pressButton('Submit');

    expect(screen.getByRole('radio', { checked: true, disabled: true })).toHaveAccessibleName(
      /^B\b/,
    );
  });

  it.each([
    { choice: 'Resume', progress: '3 of 20 answered' },
    { choice: 'Start again', progress: '0 of 20 answered' },
  ])('offers $choice for an attempt in progress', async ({ choice, progress }) => {
    await renderApp({ scenario: 'unfinishedRetake', route: { name: 'TestResult', params } });

    await pressButton('Retake');
    await pressButton(choice);

    expect(screen.getByRole('progressbar', { name: progress })).toBeVisible();
  });
});

describe('Review', () => {
  it('mounts one card, with its lesson link, before any layout', async () => {
    await renderScreen(TestResultScreen, { scenario: 'oneAttempt', params });

    expect(screen.getAllByRole('link', { name: /^Lesson:/ })).toHaveLength(1);
  });

  it("opens a question's code in the playground", async () => {
    await renderScreen(TestResultScreen, { scenario: 'oneAttempt', params });

    fireEvent.press(screen.getAllByRole('button', { name: 'Try in playground' })[0]);
    await flushUpdates();

    expect(onNavigate.mock.lastCall).toMatchObject([{ name: 'Playground' }]);
  });

  it('can show only the incorrect answers', async () => {
    await renderScreen(TestResultScreen, { scenario: 'oneAttempt', params });

    await pressByRole('radio', 'Incorrect 5');

    expect(listReviewItems()).toHaveLength(5);
  });

  it('keeps the score when a newer bundle lacks a question', async () => {
    await renderScreen(TestResultScreen, { scenario: 'removedQuestion', params });

    expect(screen.getByText('15/20')).toBeVisible();
  });

  it('replaces a question that a newer bundle lacks with a notice', async () => {
    await renderScreen(TestResultScreen, { scenario: 'removedQuestion', params });

    expect(screen.getByText(/^One question from this attempt is no longer/)).toBeVisible();
    expect(listReviewItems()).toHaveLength(19);
  });
});
