import { act, screen } from '@testing-library/react-native';

import { TestAttemptScreen } from '@/components/features/tests/attempt/TestAttemptScreen';
import { replaceFirstQuestion } from '@/dev/scenarios/tests';
import { TESTS_TAB_ROUTE } from '@/dev/tabRoutes';
import { navigationRef } from '@/src/navigation/navigationRef';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { openRoute, renderApp } from '@/test/support/renderApp';
import { renderComponent, renderScreen, restartScreen } from '@/test/support/renderScreen';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

const params = { testId: 'first-steps' };
const route = { name: 'TestAttempt', params } as const;

describe('TestAttemptScreen', () => {
  it('keeps an answer after Next and Back', async () => {
    await renderScreen(TestAttemptScreen, { params });

    await pressByRole('radio', /^B:/);
    await pressButton('Next');
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: /^B:/ })).toBeChecked();
  });

  it('resumes at the same question after a restart', async () => {
    const services = await renderScreen(TestAttemptScreen, { params });
    await pressButton('Next');
    await pressByRole('radio', /^C:/);

    await restartScreen(TestAttemptScreen, { services, params });

    expect(screen.getByText('2/20')).toBeVisible();
    expect(screen.getByRole('radio', { name: /^C:/ })).toBeChecked();
  });

  it('disables Submit while questions are unanswered', async () => {
    await renderScreen(TestAttemptScreen, { scenario: 'skippedQuestions', params });

    expect(screen.getByRole('button', { name: 'Submit · 3 left' })).toBeDisabled();
  });

  it('links from the last question to the first skipped one', async () => {
    await renderScreen(TestAttemptScreen, { scenario: 'skippedQuestions', params });

    await pressButton('Go to question 18');

    expect(screen.getByText('18/20')).toBeVisible();
  });

  it('jumps to an unanswered question from the grid', async () => {
    await renderScreen(TestAttemptScreen, { scenario: 'skippedQuestions', params });

    await pressButton('20/20, show all questions');
    await pressByRole('radio', 'Question 19, not answered');

    expect(screen.getByText('19/20')).toBeVisible();
  });

  it('offers Submit on an earlier question once all are answered', async () => {
    await renderScreen(TestAttemptScreen, { scenario: 'passingAnswers', params });

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  });

  it('asks only the question that a newer bundle replaced', async () => {
    const services = await renderComponent(null, { scenario: 'passingAnswers' });
    const catalog = replaceFirstQuestion(services.catalog);

    await restartScreen(TestAttemptScreen, { services: { ...services, catalog }, params });

    expect(screen.getByRole('button', { name: 'Submit · 1 left' })).toBeDisabled();
  });
});

describe('a failed write in an attempt', () => {
  it('leaves the option unselected', async () => {
    const { databaseDriver } = await renderScreen(TestAttemptScreen, { params });
    databaseDriver.shouldFail = isWriteStatement;

    await pressByRole('radio', /^B:/);

    expect(await screen.findByRole('alert', { name: /^That was not saved/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^B:/ })).not.toBeChecked();
  });

  it('keeps the answers for another Submit', async () => {
    const { databaseDriver } = await renderApp({ scenario: 'passingAnswers', route });
    databaseDriver.shouldFail = isWriteStatement;
    await pressButton('Submit');

    databaseDriver.shouldFail = () => false;
    await pressButton('Submit');

    expect(screen.getByRole('img', { name: 'Score 15/20, 75%' })).toBeVisible();
  });

  it('reports a failed start without a toast', async () => {
    const { databaseDriver } = await renderApp();
    databaseDriver.shouldFail = isWriteStatement;

    await openRoute(route);

    expect(screen.getByText('This test could not be opened')).toBeVisible();
    expect(screen.queryByText(/^That was not saved/)).toBeNull();
  });

  it('offers to retry the start', async () => {
    const { databaseDriver } = await renderApp();
    databaseDriver.shouldFail = isWriteStatement;
    await openRoute(route);

    databaseDriver.shouldFail = () => false;
    await pressButton('Try again');

    expect(screen.getByText('1/20')).toBeVisible();
  });
});

describe('leaving an attempt', () => {
  beforeEach(async () => {
    await renderApp({ scenario: 'learner', route: TESTS_TAB_ROUTE });
    await pressButton(/^Resume Test 3/);
  });

  it("asks for confirmation on the system's back action", async () => {
    await act(async () => navigationRef.goBack());

    expect(screen.getByRole('heading', { name: 'Discard attempt?' })).toBeVisible();
  });

  it('opens no dialog over the question grid', async () => {
    await pressButton(/show all questions/);

    await act(async () => navigationRef.goBack());

    expect(screen.queryByText('Discard attempt?')).toBeNull();
  });

  it('keeps the screen open on Cancel', async () => {
    await pressButton('Close');
    await pressButton('Cancel');

    expect(screen.getByText('8/20')).toBeVisible();
  });

  it('keeps the attempt on Keep and leave', async () => {
    await pressButton('Close');
    await pressButton('Keep and leave');

    expect(screen.getByRole('button', { name: /^Resume Test 3/ })).toBeVisible();
  });

  it('deletes the attempt on Discard', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: /^Start Test 3/ })).toBeVisible();
  });
});
