import { act, fireEvent, screen } from '@testing-library/react-native';

import { PlaygroundTabScreen } from '@/components/features/playground/PlaygroundScreen';
import { PLAYGROUND_TAB_ROUTE } from '@/dev/tabRoutes';
import { getEditor, typeCode } from '@/test/support/editor';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { createTestServices, flushUpdates, renderApp } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';
import { advanceTime } from '@/test/support/time';

const route = PLAYGROUND_TAB_ROUTE;

async function runCode(code: string) {
  await typeCode(code);
  await pressButton('Run');
}

function renderWithStartBehavior(behavior: 'fail' | 'hang') {
  const services = createTestServices();
  services.pythonRunner.setStartBehavior(behavior);
  return renderScreen(PlaygroundTabScreen, { services });
}

describe('a run that raises an exception', () => {
  beforeEach(async () => {
    await renderScreen(PlaygroundTabScreen);
    await runCode('print(1 / 0)');
  });

  it('shows the traceback', () => {
    expect(screen.getByText('ZeroDivisionError: division by zero')).toBeVisible();
  });

  it('marks the failing line', () => {
    expect(getEditor()).toHaveProp('accessibilityHint', 'errorLine=1');
  });
});

describe('running in the Playground', () => {
  it('keeps truncated output after the time limit', async () => {
    const { pythonRunner } = await renderScreen(PlaygroundTabScreen);
    pythonRunner.setResult('loop()', { stdout: 'tick', isTruncated: true, neverReturns: true });
    await runCode('loop()');
    await advanceTime(5000);

    expect(screen.getByText('Stopped: time limit')).toBeVisible();
    expect(screen.getByTestId('program-output')).toHaveTextContent('tick …truncated');
  });

  it('marks the truncation before a traceback that follows it', async () => {
    const { pythonRunner } = await renderScreen(PlaygroundTabScreen);
    pythonRunner.setResult('fail()', {
      status: 'error',
      stdout: 'a',
      stderr: 'Traceback\nKeyError: 1\n',
      isTruncated: true,
      error: { type: 'KeyError', message: '1', lineNumber: 1 },
    });

    await runCode('fail()');

    expect(screen.getByTestId('program-output')).toHaveTextContent(
      'a …truncated TracebackKeyError: 1',
    );
  });

  it('ignores Run during a run', async () => {
    const { pythonRunner } = await renderScreen(PlaygroundTabScreen);
    await runCode('while True: pass');
    await pressButton('Run');

    expect(pythonRunner.requests).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Run' })).toBeBusy();
  });

  it('stops the run when the screen is left', async () => {
    const { pythonRunner } = await renderApp({ route });
    await runCode('while True: pass');
    await pressByRole('tab', 'Learn');

    expect(pythonRunner.getState()).toBe('ready');
  });

  it('shows Preparing Python until the interpreter has started', async () => {
    const { pythonRunner } = await renderWithStartBehavior('hang');
    await runCode('print(sum(range(5)))');
    expect(screen.getByText('Preparing Python…')).toBeVisible();

    act(() => pythonRunner.setStartBehavior('succeed'));
    await flushUpdates();

    expect(screen.getByText('10')).toBeVisible();
  });

  it('runs the code on Retry after a failed start', async () => {
    const { pythonRunner } = await renderWithStartBehavior('fail');
    await runCode('print(sum(range(5)))');
    pythonRunner.setStartBehavior('succeed');
    await pressButton('Retry');

    expect(screen.getByText('10')).toBeVisible();
  });

  it('runs code of 5,000 code points', async () => {
    const { pythonRunner } = await renderScreen(PlaygroundTabScreen);
    await runCode(`#${'🐍'.repeat(4999)}`);

    expect(pythonRunner.requests).toHaveLength(1);
  });

  it('counts code points near the length limit', async () => {
    await renderScreen(PlaygroundTabScreen);

    await typeCode('🐍'.repeat(5000));

    expect(screen.getByText('5,000 / 5,000 characters')).toBeVisible();
  });

  it('refuses code over 5,000 code points without truncating it', async () => {
    const { pythonRunner } = await renderScreen(PlaygroundTabScreen);
    await runCode('#'.repeat(5002));

    expect(
      screen.getByRole('alert', { name: /up to 5,000 characters. Remove 2/ }),
    ).toBeOnTheScreen();
    expect(getEditor()).toHaveDisplayValue('#'.repeat(5002));
    expect(pythonRunner.requests).toEqual([]);
  });
});

describe("while Run waits for the program's files", () => {
  async function startPendingRun() {
    const services = await renderScreen(PlaygroundTabScreen);
    await typeCode('first()');
    fireEvent.press(screen.getByRole('button', { name: 'Run' }));
    return services;
  }

  it('shows the button as busy', async () => {
    await startPendingRun();

    expect(screen.getByRole('button', { name: 'Run' })).toBeBusy();
    await flushUpdates();
  });

  it('runs only the newer code after another Run', async () => {
    const { pythonRunner } = await startPendingRun();

    fireEvent.changeText(getEditor(), 'second()');
    fireEvent.press(screen.getByRole('button', { name: 'Run' }));
    await flushUpdates();

    expect(pythonRunner.requests).toMatchObject([{ code: 'second()' }]);
  });

  it('runs nothing after Clear', async () => {
    const { pythonRunner } = await startPendingRun();

    fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
    await flushUpdates();

    expect(pythonRunner.requests).toEqual([]);
  });
});
