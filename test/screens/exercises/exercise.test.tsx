import { fireEvent, screen } from '@testing-library/react-native';

import { ExerciseScreen } from '@/components/features/exercises/ExerciseScreen';
import { getEditor, typeCode, waitForAutosave } from '@/test/support/editor';
import { pressButton, pressButtons, pressByRole } from '@/test/support/interactions';
import { renderApp, type TestServices } from '@/test/support/renderApp';
import { renderScreen, restartScreen } from '@/test/support/renderScreen';
import { getLastScrollOffset, mockNextMeasurement } from '@/test/support/scrolling';
import { isWriteStatement } from '@/test/support/sqlJsDriver';
import { advanceTime } from '@/test/support/time';

const params = { exerciseId: 'start-the-race' };

const PASSED = { passed: true, actualOutput: '', programOutput: '' };

async function submitCode(code: string) {
  await pressByRole('radio', 'Type it');
  await typeCode(code);
  await pressButton('Check my code');
}

function submitPassingCode({ pythonRunner }: TestServices) {
  pythonRunner.setResult('solve()', { caseResults: [PASSED] });
  return submitCode('solve()');
}

describe('an exercise', () => {
  it('grades the lines in the order that adding, moving and removing leave', async () => {
    const { pythonRunner } = await renderScreen(ExerciseScreen, { params });
    await pressButton('Add Print("Steady")');
    await pressButton('Add print("Go!")');
    await pressButton('Add print("Ready")');
    await pressButtons(/^Line 1/, 'Remove line');
    await pressButton('Line 2: print("Ready")');
    await pressButton('Move up');
    await pressButton('Check my code');

    expect(pythonRunner.requests[0]).toEqual({
      code: 'print("Ready")\nprint("Go!")',
      stdin: '',
      cases: [{ expectedOutput: 'Ready\nSteady\nGo!' }],
    });
  });

  it('hides the ordering hint of a Run when the lines change', async () => {
    const { pythonRunner } = await renderScreen(ExerciseScreen, { params });
    const error = { type: 'NameError', message: '', lineNumber: 1 };
    pythonRunner.setResult('Print("Steady")', { status: 'error', error });
    await pressButtons('Add Print("Steady")', 'Run');
    expect(screen.getByText(/^Look closely at line 1/)).toBeVisible();

    await pressButtons(/^Line 1/, 'Remove line');

    expect(screen.queryByText(/^Look closely at line 1/)).toBeNull();
  });

  it('scrolls the unused lines into view under an added line', async () => {
    await renderScreen(ExerciseScreen, { params });
    fireEvent(screen.getByText('Tap the first line'), 'layout', {
      nativeEvent: { layout: { height: 350 } },
    });
    mockNextMeasurement({ top: 250, height: 50 });

    await pressButton('Add print("Go!")');
    await advanceTime(16);

    expect(getLastScrollOffset()).toBe(170);
  });

  it('selects the line that the feedback names', async () => {
    const { pythonRunner } = await renderScreen(ExerciseScreen, { params });
    const caseResults = [{ passed: false, actualOutput: '', programOutput: '' }];
    pythonRunner.setResult('Print("Steady")', { caseResults });
    await pressButtons('Add Print("Steady")', 'Check my code');

    await pressButton('Go to line 1');

    expect(screen.getByRole('button', { name: /^Line 1/ })).toBeExpanded();
  });

  it('shows the hint for an error before the failed case', async () => {
    const { pythonRunner } = await renderScreen(ExerciseScreen, { params });
    const error = { type: 'ZeroDivisionError', message: 'division by zero', lineNumber: 1 };
    const caseResults = [{ passed: false, actualOutput: '', programOutput: '', error }];
    pythonRunner.setResult('1 / 0', { caseResults });

    await submitCode('1 / 0');

    const [firstHeading] = screen.getAllByRole('heading', { name: /^(Not yet|What went wrong)$/ });
    expect(firstHeading).toHaveTextContent('What went wrong');
  });

  it('dismisses the empty-code message when code is submitted', async () => {
    await renderScreen(ExerciseScreen, { params });
    await pressButton('Check my code');
    expect(screen.getByText('There is no code to run yet.')).toBeVisible();

    await pressButton('Add print("Go!")');
    await pressButton('Check my code');

    expect(screen.queryByText('There is no code to run yet.')).toBeNull();
  });

  it('keeps the work of both modes after a restart', async () => {
    const services = await renderScreen(ExerciseScreen, { params });
    await pressButton('Add print("Go!")');
    await pressByRole('radio', 'Type it');
    await typeCode('x = 1');
    await waitForAutosave();

    await restartScreen(ExerciseScreen, { services, params });

    expect(getEditor()).toHaveDisplayValue('x = 1');
    await pressByRole('radio', 'Arrange lines');
    expect(screen.getByRole('button', { name: 'Line 1: print("Go!")' })).toBeVisible();
  });

  it('autosaves with one statement and no refetch once it is started', async () => {
    const { databaseDriver } = await renderScreen(ExerciseScreen, { params });
    await pressButton('Add print("Ready")');
    await waitForAutosave();
    const statementSpy = jest.spyOn(databaseDriver, 'shouldFail');

    await pressButton('Add print("Go!")');
    await waitForAutosave();

    expect(statementSpy.mock.calls.map(([sql]) => sql.split(' ')[0])).toEqual([
      'begin',
      'insert',
      'commit',
    ]);
  });

  it('opens in the mode of the previous exercise', async () => {
    const services = await renderApp({ route: { name: 'Exercise', params } });
    await pressByRole('radio', 'Type it');
    await pressButton('Back');

    await restartScreen(ExerciseScreen, { services, params: { exerciseId: 'rank-the-hotels' } });

    expect(screen.getByRole('radio', { name: 'Type it' })).toBeChecked();
  });

  it('is marked solved when every case passes', async () => {
    const services = await renderScreen(ExerciseScreen, { params });

    await submitPassingCode(services);

    expect(screen.getByText('Solved')).toBeVisible();
  });

  it('shows no result when the write fails', async () => {
    const services = await renderScreen(ExerciseScreen, { params });
    services.databaseDriver.shouldFail = isWriteStatement;
    await submitPassingCode(services);

    expect(screen.getByRole('alert', { name: /^That was not saved/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Solved|All checks passed/)).toBeNull();
  });

  it('reports no result for the cases after a timeout', async () => {
    await renderScreen(ExerciseScreen, { params: { exerciseId: 'tap-a-travel-card' } });
    await submitCode('while True: pass');
    await advanceTime(5000);

    expect(screen.getByLabelText('Check 1')).toHaveTextContent(/Stopped: time limit/);
    expect(screen.queryByText('Failed')).toBeNull();
  });

  it('reveals the hints one at a time, and then the solution', async () => {
    await renderScreen(ExerciseScreen, { params });
    await pressButton('Hints');
    expect(screen.getAllByRole('heading', { name: /^Hint \d/ })).toHaveLength(1);

    await pressButton('Next hint');
    expect(screen.queryByText('One way to solve it')).toBeNull();

    await pressButton('Show solution');
    expect(screen.getByText('One way to solve it')).toBeVisible();
  });

  it('restores the starter code after a confirmation', async () => {
    await renderScreen(ExerciseScreen, { params });
    await pressByRole('radio', 'Type it');
    await typeCode('x = 1');
    await pressButton('Start over');
    await pressButton('Replace my code');

    expect(getEditor()).toHaveDisplayValue('print("Ready")');
  });

  it('clears the arranged lines on Start over', async () => {
    await renderScreen(ExerciseScreen, { params });
    await pressButtons('Add print("Go!")', 'Start over', 'Clear my lines');

    expect(screen.getByText('Tap the first line')).toBeVisible();
  });

  it('hides the hints again on Start over', async () => {
    const services = await renderScreen(ExerciseScreen, { params });
    await pressButtons('Hints', 'Next hint');
    await waitForAutosave();
    await restartScreen(ExerciseScreen, { services, params });

    await pressButtons('Start over', 'Clear my lines', 'Hints');

    expect(screen.getAllByRole('heading', { name: /^Hint \d/ })).toHaveLength(1);
  });

  it('indents a line through its accessibility action', async () => {
    await renderScreen(ExerciseScreen, { params: { exerciseId: 'tap-a-travel-card' } });
    await pressButton('Add balance -= 3');

    fireEvent(screen.getByRole('button', { name: /^Line 1/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'indent' },
    });

    expect(screen.getByRole('button', { name: /^Line 1.*indented 1 level/ })).toBeVisible();
  });

  it('restores the code from before Start over', async () => {
    await renderScreen(ExerciseScreen, { params });
    await pressByRole('radio', 'Type it');
    await typeCode('print("Ready")\nx');
    await pressButton('Start over');
    await pressButton('Replace my code');

    await pressButton('Earlier versions');
    await pressButton(/^Before a big change/);
    await pressButton('Restore');

    expect(getEditor()).toHaveDisplayValue('print("Ready")\nx');
  });
});
