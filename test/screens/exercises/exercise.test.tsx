import { fireEvent, screen, within } from '@testing-library/react-native';

import { ExerciseScreen } from '@/components/features/exercises/ExerciseScreen';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { getEditor, typeCode, waitForAutosave } from '@/test/support/editor';
import { pressButton, pressButtons, pressByRole } from '@/test/support/interactions';
import {
  createTestServices,
  openRoute,
  renderApp,
  type TestServices,
} from '@/test/support/renderApp';
import { onNavigate, renderScreen, restartScreen } from '@/test/support/renderScreen';
import { createSampleLessonServices } from '@/test/support/sampleLesson';
import { isWriteStatement } from '@/test/support/sqlJsDriver';
import { advanceTime } from '@/test/support/time';

const params = { exerciseId: 'start-the-race' };
const route = { name: 'Exercise', params } as const;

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
    const services = await renderApp({ route });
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

describe('a challenge', () => {
  const CASES = [
    { testCode: 'double(2)', expectedValue: '4' },
    { testCode: 'double(3)', expectedValue: '6', isHidden: true },
  ];
  const FAILED = { ...PASSED, passed: false, actualValue: '9', actualOutput: 'n is 3\n' };
  const challenge = {
    ...contentBundle.exercises[0],
    id: 'double',
    kind: 'write',
    moduleId: contentBundle.modules[0].id,
    starterCode: '',
    solutionNote: 'It is short.',
    cases: CASES,
    wrongAnswers: [{ code: 'typical()', message: 'You are squaring it.' }],
  };
  const exercises = [contentBundle.exercises[0], challenge, { ...challenge, id: 'triple' }];
  const catalog = createCatalog({ ...contentBundle, exercises });

  async function renderChallenge(scenario?: string) {
    const services = { ...createTestServices(), catalog };
    services.pythonRunner.setResult('right()', { caseResults: [PASSED, PASSED] });
    services.pythonRunner.setResult('wrong()', { caseResults: [PASSED, FAILED] });
    services.pythonRunner.setResult('typical()', { caseResults: [PASSED, FAILED] });
    await renderScreen(ExerciseScreen, { services, scenario, params: { exerciseId: 'double' } });
    return services;
  }

  async function checkCode(code: string) {
    await typeCode(code);
    await pressButton('Check my code');
  }

  it('does not grade an empty editor', async () => {
    const { pythonRunner } = await renderChallenge();
    await pressButton('Check my code');

    expect(pythonRunner.requests).toEqual([]);
  });

  it('shows the first failed case with the message of its wrong answer', async () => {
    await renderChallenge();
    await checkCode('wrong()');

    expect(screen.getByLabelText('Not yet')).toHaveTextContent(
      /We tried ?double\(3\) ?Expected ?6 ?You gave ?9 ?You are squaring it/,
    );
  });

  it('shows what the failed case printed', async () => {
    await renderChallenge();
    await checkCode('wrong()');

    expect(screen.getByTestId('program-output')).toHaveTextContent('n is 3');
  });

  it('has no control under the message while the wrong answers run', async () => {
    const { pythonRunner } = await renderChallenge();
    pythonRunner.setResult('typical()', { neverReturns: true });
    await checkCode('wrong()');

    expect(within(screen.getByLabelText('Not yet')).queryByRole('button')).toBeNull();
  });

  it('does not stop a running wrong answer for Run', async () => {
    const { pythonRunner } = await renderChallenge();
    pythonRunner.setResult('typical()', { neverReturns: true });
    await checkCode('wrong()');

    await pressButton('Run');

    expect(pythonRunner.requests.map(({ code }) => code)).toEqual(['wrong()', 'typical()']);
  });

  it('steps through the failed case', async () => {
    await renderChallenge();
    await checkCode('wrong()');
    await pressButton('Step through this check');

    expect(onNavigate.mock.lastCall).toMatchObject([
      { name: 'Trace', params: { code: 'wrong()', caseRun: { exerciseCase: CASES[1] } } },
    ]);
  });

  it('offers no trace of code with a syntax error', async () => {
    const { pythonRunner } = await renderChallenge();
    const error = { type: 'TabError', baseTypes: ['SyntaxError'], message: '', lineNumber: 1 };
    pythonRunner.setResult('broken', { caseResults: [{ ...FAILED, error }] });
    await checkCode('broken');

    expect(screen.getByLabelText('Not yet')).toHaveTextContent(/TabError$/);
  });

  it('hides the result after an edit, and keeps the revealed case', async () => {
    await renderChallenge();
    await checkCode('wrong()');
    await typeCode('edited()');

    expect(screen.queryByText(/Not yet|Failed|Passed/)).toBeNull();
    expect(screen.getByText('Check 2')).toBeVisible();
  });

  it('discards the result on Start over', async () => {
    await renderChallenge();
    await checkCode('right()');
    await pressButtons('Start over', 'Replace my code');
    await typeCode('right()');

    expect(screen.queryByText('All checks passed')).toBeNull();
  });

  it('grades while a Run is in progress', async () => {
    await renderChallenge();
    await typeCode('while True: pass');
    await pressButton('Run');
    await checkCode('right()');

    expect(screen.getByText('All checks passed')).toBeVisible();
  });

  it('shows the solution note after a pass', async () => {
    await renderChallenge();
    await checkCode('right()');
    await pressButton('Compare with ours');

    expect(screen.getByText('It is short.')).toBeOnTheScreen();
  });

  it('opens the next unsolved challenge after a pass', async () => {
    await renderChallenge('lastLessonOfModule');
    await checkCode('right()');
    await pressButton('Next challenge');

    expect(onNavigate.mock.lastCall).toMatchObject([{ params: { exerciseId: 'triple' } }]);
  });

  it('does not change the mode in which an exercise opens', async () => {
    const services = await renderChallenge();
    await checkCode('wrong()');

    await restartScreen(ExerciseScreen, { services, params });

    expect(screen.getByRole('radio', { name: 'Arrange lines' })).toBeChecked();
  });
});

describe('an exercise that is opened again from its lesson', () => {
  beforeEach(async () => {
    await renderApp({ services: createSampleLessonServices(), route });
    await pressByRole('radio', 'Type it');
    await typeCode('x = 1');
    await openRoute({ name: 'Lesson', params: { lessonId: 'first-program' } });
    await openRoute(route);
  });

  it('shows the code from the first screen', () => {
    expect(getEditor()).toHaveDisplayValue('x = 1');
  });

  it('is in progress in Modules', async () => {
    await openRoute({ name: 'Modules' });

    expect(screen.getByRole('button', { name: /Exercise in progress$/ })).toBeOnTheScreen();
  });

  it('passes its edits back to the first screen', async () => {
    await typeCode('x = 2');

    await pressButton('Back');
    await pressButton('Back');

    expect(getEditor()).toHaveDisplayValue('x = 2');
  });
});
