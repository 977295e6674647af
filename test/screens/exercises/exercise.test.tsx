import { screen } from '@testing-library/react-native';

import { ExerciseScreen } from '@/components/features/exercises/ExerciseScreen';
import { getEditor, typeCode, waitForAutosave } from '@/test/support/editor';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { openRoute, renderApp, type TestServices } from '@/test/support/renderApp';
import { renderScreen, restartScreen } from '@/test/support/renderScreen';
import { createSampleLessonServices } from '@/test/support/sampleLesson';
import { isWriteStatement } from '@/test/support/sqlJsDriver';
import { advanceTime } from '@/test/support/time';

const params = { exerciseId: 'start-the-race' };
const route = { name: 'Exercise', params } as const;

async function submitCode(code: string) {
  await pressByRole('radio', 'Type it');
  await typeCode(code);
  await pressButton('Check my code');
}

function submitPassingCode({ pythonRunner }: TestServices) {
  pythonRunner.setResult('solve()', { caseResults: [{ passed: true, actualOutput: '' }] });
  return submitCode('solve()');
}

describe('an exercise', () => {
  it('grades the lines in the order that adding, moving and removing leave', async () => {
    const { pythonRunner } = await renderScreen(ExerciseScreen, { params });
    await pressButton('Add Print("Steady")');
    await pressButton('Add print("Go!")');
    await pressButton('Add print("Ready")');
    await pressButton('Remove line 1');
    await pressButton('Line 2: print("Ready")');
    await pressButton('Move up');
    await pressButton('Check my code');

    expect(pythonRunner.requests).toEqual([
      {
        code: 'print("Ready")\nprint("Go!")',
        stdin: '',
        cases: [{ expectedOutput: 'Ready\nSteady\nGo!' }],
      },
    ]);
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

  it('is not marked solved when the write fails', async () => {
    const services = await renderScreen(ExerciseScreen, { params });
    services.databaseDriver.shouldFail = isWriteStatement;
    await submitPassingCode(services);

    expect(screen.getByRole('alert', { name: /^That was not saved/ })).toBeOnTheScreen();
    expect(screen.queryByText('Solved')).toBeNull();
  });

  it('reports no result for the cases after a timeout', async () => {
    await renderScreen(ExerciseScreen, { params: { exerciseId: 'tap-a-travel-card' } });
    await submitCode('while True: pass');
    await advanceTime(5000);

    expect(screen.getByText('Stopped: time limit')).toBeVisible();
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

  it('passes its edits back to the first screen', async () => {
    await typeCode('x = 2');

    await pressButton('Back');
    await pressButton('Back');

    expect(getEditor()).toHaveDisplayValue('x = 2');
  });
});
