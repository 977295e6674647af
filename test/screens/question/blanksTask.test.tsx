import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, pressButtons } from '@/test/support/interactions';
import { flushUpdates } from '@/test/support/renderApp';
import { onNavigate } from '@/test/support/renderScreen';
import { blanksTask, renderTasks } from '@/test/support/sampleTasks';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

async function renderBlanksTask(storedAnswer?) {
  const services = await renderTasks([blanksTask], storedAnswer);
  services.pythonRunner.setResult('print(2 + 1)', { stdout: '3\n' });
  services.pythonRunner.setResult('print(2 + 5)', { stdout: '7\n' });
  return services;
}

describe('Fill the gaps', () => {
  it('accepts an unintended filling that reaches the goal', async () => {
    await renderBlanksTask();

    await pressButtons('2', '1');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeVisible();
  });

  it('animates a token that enters its gap', async () => {
    await renderBlanksTask();

    await pressButton('2');

    expect(screen.getByTestId('motion-insert')).toHaveTextContent('2');
  });

  it('animates the feedback on a new answer', async () => {
    await renderBlanksTask();

    await pressButtons('2', '5');

    expect(screen.getByTestId('motion-incorrect')).toBeVisible();
  });

  it('does not animate a stored answer', async () => {
    await renderBlanksTask({ response: ['1', '2'], isCorrect: true });

    expect(screen.queryByTestId(/^motion-/)).toBeNull();
  });

  it('shows the output of an incorrect filling', async () => {
    await renderBlanksTask();

    await pressButtons('2', '5');

    expect(screen.getByText('7')).toBeVisible();
  });

  it('explains the exception of an incorrect filling', async () => {
    const { pythonRunner } = await renderBlanksTask();
    const error = { type: 'ZeroDivisionError', message: 'division by zero', lineNumber: 1 };
    pythonRunner.setResult('print(5 + 1)', { status: 'error', error });

    await pressButtons('5', '1');

    expect(screen.getByText('ZeroDivisionError: division by zero')).toBeVisible();
    expect(screen.getByText('The error hint.')).toBeVisible();
  });

  it('omits an implausible suggestion from the exception', async () => {
    const { pythonRunner } = await renderBlanksTask();
    const message = "name 'Paris' is not defined. Did you mean: 'vars'?";
    const error = { type: 'NameError', message, lineNumber: 1 };
    pythonRunner.setResult('print(5 + 1)', { status: 'error', error });

    await pressButtons('5', '1');

    expect(screen.getByText("NameError: name 'Paris' is not defined.")).toBeVisible();
  });

  it('announces each incorrect answer', async () => {
    await renderBlanksTask();

    await pressButtons('5', '1', '2');

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ['Not yet. The hint.'],
      ['Not yet. The hint.'],
    ]);
  });

  it('fills in the intended tokens after Show me', async () => {
    await renderBlanksTask();

    await pressButtons('5', 'Show me');

    expect(screen.getByRole('button', { name: 'Gap 1: 1' })).toBeDisabled();
  });

  it('steps through the filling that the learner chose', async () => {
    await renderBlanksTask();

    await pressButtons('2', '1', 'Step through');

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Trace', params: { code: 'print(2 + 1)' } });
  });

  it('shows a token of indentation as dots', async () => {
    await renderTasks([{ ...blanksTask, tokens: ['    ', '2', '1'] }]);

    expect(screen.getByRole('button', { name: '4 spaces' })).toHaveTextContent('····');
  });
});

describe('a stored filling', () => {
  const storedAnswer = { response: ['2', '1'], isCorrect: true };

  it('is shown without a run', async () => {
    const { pythonRunner } = await renderBlanksTask(storedAnswer);

    expect(screen.getByRole('button', { name: 'Gap 1: 2' })).toBeVisible();
    expect(pythonRunner.requests).toEqual([]);
  });

  it('is cleared by Do it again', async () => {
    await renderBlanksTask(storedAnswer);

    await pressButton('Do it again');

    expect(screen.getByRole('button', { name: 'Gap 2, empty' })).toBeEnabled();
  });
});

describe('a filling that cannot be graded at once', () => {
  it('shows that Python is preparing', async () => {
    const { pythonRunner } = await renderBlanksTask();
    pythonRunner.setStartBehavior('hang');

    await pressButtons('2', '1');

    expect(screen.getByText('Preparing Python…')).toBeVisible();
  });

  it('is graded although another task is checked after it', async () => {
    const otherTask = { ...blanksTask, id: 'other', code: '____', tokens: ['x'], answers: ['x'] };
    const { pythonRunner } = await renderTasks([blanksTask, otherTask]);
    pythonRunner.setStartBehavior('hang');
    await pressButtons('2', '5', 'x');

    act(() => pythonRunner.setStartBehavior('succeed'));
    await flushUpdates();

    expect(screen.getAllByRole('heading', { name: 'Not yet' })).toHaveLength(2);
  });

  it('is discarded by Show me', async () => {
    const { pythonRunner } = await renderBlanksTask();
    pythonRunner.setStartBehavior('hang');
    await pressButtons('2', '5', 'Show me');

    act(() => pythonRunner.setStartBehavior('succeed'));
    await flushUpdates();

    expect(screen.getByText('The explanation.')).toBeVisible();
  });

  it('is graded by Retry after Python fails to start', async () => {
    const { pythonRunner } = await renderBlanksTask();
    pythonRunner.setStartBehavior('fail');
    await pressButtons('2', '1');

    pythonRunner.setStartBehavior('succeed');
    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeVisible();
  });

  it('is graded by Check after a failed write', async () => {
    const { databaseDriver } = await renderBlanksTask();
    databaseDriver.shouldFail = isWriteStatement;
    await pressButtons('2', '1');

    databaseDriver.shouldFail = () => false;
    await pressButton('Check');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeVisible();
  });
});
