import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ExerciseScreen } from '@/components/features/exercises/ExerciseScreen';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { getEditor, openKeyboard, typeCode } from '@/test/support/editor';
import { pressButton, pressButtons } from '@/test/support/interactions';
import { createTestServices } from '@/test/support/renderApp';
import { onNavigate, renderScreen, restartScreen } from '@/test/support/renderScreen';
import { getLastScrollOffset, mockNextMeasurement } from '@/test/support/scrolling';
import { advanceTime } from '@/test/support/time';

const CASES = [
  { testCode: 'double(2)', expectedValue: '4' },
  { testCode: 'double(3)', expectedValue: '6', isHidden: true },
];
const PASSED = { passed: true, actualOutput: '', programOutput: '' };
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

describe('a challenge', () => {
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

  it('repeats the pictures under a pass in a short window', async () => {
    const { pythonRunner } = await renderScreen(ExerciseScreen, {
      params: { exerciseId: 'five-pointed-star' },
    });
    pythonRunner.setResult('star()', { caseResults: [PASSED] });

    await checkCode('star()');

    expect(screen.getAllByText('Yours')).toHaveLength(2);
  });

  it('hides the key row while the task covers the editor', async () => {
    await openKeyboard(await renderChallenge());

    await pressButton('Task');

    expect(screen.queryByLabelText('Python keys')).toBeNull();
  });

  it('scrolls to the editor when the keyboard closes', async () => {
    await openKeyboard(await renderChallenge());
    mockNextMeasurement({ top: 500, height: 200 });
    fireEvent(getEditor(), 'layout', { nativeEvent: { layout: { height: 400 } } });

    await pressButton('Hide keyboard');
    await advanceTime(16);

    expect(getLastScrollOffset()).toBe(312);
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

    await restartScreen(ExerciseScreen, { services, params: { exerciseId: 'start-the-race' } });

    expect(screen.getByRole('radio', { name: 'Arrange lines' })).toBeChecked();
  });
});

it.each([
  [1, 'Check my code'],
  [2, 'Check'],
])('at 320 pt and font scale %i, labels the main button "%s"', async (fontScale, expectedLabel) => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });

  await renderChallenge();

  expect(screen.getByRole('button', { name: 'Check my code' })).toHaveTextContent(expectedLabel);
});
