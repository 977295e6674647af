import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { QuickCheck } from '@/components/lesson/QuickCheck';
import { recordItemAnswer } from '@/src/database/repositories/lessonAnswers';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { flushUpdates } from '@/test/support/renderApp';
import { renderComponent } from '@/test/support/renderScreen';
import { createSampleLessonServices } from '@/test/support/sampleLesson';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

const check = { source: 'check', itemId: 'sample-check', lessonId: 'first-program' };
const incorrectAnswerScenario = {
  seedDatabase: (transaction) =>
    recordItemAnswer(transaction, { ...check, response: 0, isCorrect: false }, new Date(0)),
};

function renderCheck(scenario?) {
  const services = createSampleLessonServices();
  return renderComponent(<QuickCheck questionId="sample-check" />, { services, scenario });
}

describe('QuickCheck', () => {
  it('announces the result of a new answer', async () => {
    await renderCheck();

    await pressByRole('radio', 'B: Two');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Correct. One and one make two.',
    );
  });

  it.each([
    ['B: Two', 'motion-correct'],
    ['A: One', 'motion-incorrect'],
  ])('animates only the chosen option after the answer "%s"', async (name, testId) => {
    await renderCheck();

    await pressByRole('radio', name);

    expect(screen.getByTestId(/^motion-/)).toHaveProp('testID', testId);
  });

  it('does not animate a stored answer', async () => {
    await renderCheck(incorrectAnswerScenario);

    expect(screen.queryByTestId(/^motion-/)).toBeNull();
  });

  it('reserves the space of its program actions before an answer', async () => {
    await renderCheck();

    expect(screen.getByRole('button', { name: 'Try in playground' })).toBeDisabled();
  });

  it('marks the correct option after an incorrect answer', async () => {
    await renderCheck();

    await pressByRole('radio', 'A: One');

    expect(screen.getByRole('radio', { name: 'B: Two, correct answer' })).toBeDisabled();
  });

  it('selects the pressed option before the answer is stored', async () => {
    await renderCheck();

    fireEvent.press(screen.getByRole('radio', { name: 'B: Two' }));

    expect(screen.getByRole('radio', { name: 'B: Two' })).toBeChecked();
    await flushUpdates();
  });

  it('clears the selection when the write fails', async () => {
    const { databaseDriver } = await renderCheck();
    databaseDriver.shouldFail = isWriteStatement;

    await pressByRole('radio', 'B: Two');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('shows no result when the write fails', async () => {
    const { databaseDriver } = await renderCheck();
    databaseDriver.shouldFail = isWriteStatement;

    await pressByRole('radio', 'B: Two');

    expect(screen.queryByText('One and one make two.')).toBeNull();
  });

  it('shows a stored answer', async () => {
    await renderCheck(incorrectAnswerScenario);

    expect(screen.getByRole('radio', { name: /^A: One/ })).toBeChecked();
  });

  it('does not announce a stored answer', async () => {
    await renderCheck(incorrectAnswerScenario);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('accepts another answer after Try again', async () => {
    await renderCheck(incorrectAnswerScenario);

    await pressButton('Try again');
    await pressByRole('radio', 'B: Two');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeVisible();
  });
});
