import { fireEvent, screen, within } from '@testing-library/react-native';

import { TraceScreen } from '@/components/features/trace/TraceScreen';
import type { StubRunResult } from '@/dev/fakes/fakePythonRunner';
import { updateSettings } from '@/src/database/repositories/settings';
import type { TraceStep } from '@/src/python/trace/types';
import { pressButton } from '@/test/support/interactions';
import { createTestServices, flushUpdates, renderApp } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';
import { getLastScrollOffset } from '@/test/support/scrolling';
import { advanceTime } from '@/test/support/time';

const CODE = 'x = 1\nprint(x)';
const params = { code: CODE, stdin: 'Ada' };
const route = { name: 'Trace', params } as const;

function createStep(event: TraceStep['event'], lineNumber: number, outputLength = 0): TraceStep {
  const entries = lineNumber === 1 ? [] : [{ label: 'x', value: { typeName: 'int', text: '1' } }];
  return {
    event,
    frames: [{ id: 1, kind: 'module', name: 'module', lineNumber }],
    objects: { 1: { kind: 'record', typeName: 'frame', entries } },
    outputLength,
  };
}

const STEPS = [createStep('line', 1), createStep('line', 2), createStep('end', 2, 2)];

function createServices(result: StubRunResult = { stdout: '1\n', steps: STEPS }) {
  const services = createTestServices();
  services.pythonRunner.setResult(CODE, result);
  return services;
}

function moveSlider(stepNumber: number) {
  fireEvent(screen.getByLabelText('Step'), 'valueChange', stepNumber);
}

describe('Step through', () => {
  it('records the program with its input', async () => {
    const { pythonRunner } = await renderScreen(TraceScreen, {
      services: createServices(),
      params,
    });

    expect(pythonRunner.requests).toEqual([
      { code: CODE, stdin: 'Ada', isInteractive: true, maxStepCount: 1000 },
    ]);
  });

  it('records a case without live input', async () => {
    const caseRun = { exerciseCase: { testCode: 'x' } };
    const { pythonRunner } = await renderScreen(TraceScreen, { params: { code: CODE, caseRun } });

    expect(pythonRunner.requests).toMatchObject([{ tracedCase: caseRun, isInteractive: false }]);
  });

  it('shows the listing of a case in place of the code', async () => {
    const services = createServices({ steps: STEPS, listing: 'x = 5\nprint(x)' });
    await renderScreen(TraceScreen, { services, params });

    expect(screen.getByLabelText('Next line: x = 5')).toBeOnTheScreen();
  });

  it('opens before the first line', async () => {
    await renderScreen(TraceScreen, { services: createServices(), params });

    expect(screen.getByLabelText('Next line: x = 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back one step' })).toBeDisabled();
  });

  it('shows what the next step changed', async () => {
    await renderScreen(TraceScreen, { services: createServices(), params });

    await pressButton('Next step');

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('x refers to int 1, changed')).toBeOnTheScreen();
  });

  it('sizes the memory diagram by the stored codeFontSize', async () => {
    await renderScreen(TraceScreen, {
      services: createServices(),
      scenario: {
        seedDatabase: (transaction) => updateSettings(transaction, { codeFontSize: 20 }),
      },
      params,
    });

    await pressButton('Next step');

    expect(screen.getByText('int')).toHaveStyle({ fontSize: expect.closeTo(18.6, 1) });
  });

  it('moves to the end with the slider', async () => {
    await renderScreen(TraceScreen, { services: createServices(), params });

    moveSlider(3);

    expect(within(screen.getByTestId('program-output')).getByText('1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next step' })).toBeDisabled();
  });

  it('removes later output on a step back', async () => {
    await renderScreen(TraceScreen, { services: createServices(), params });
    moveSlider(3);

    await pressButton('Back one step');

    expect(screen.getByText('Nothing printed yet')).toBeOnTheScreen();
  });

  it('offers the steps before a timeout', async () => {
    await renderScreen(TraceScreen, {
      services: createServices({ steps: STEPS.slice(0, 2), neverReturns: true }),
      params,
    });
    await advanceTime(5000);

    await pressButton('Next step');

    expect(screen.getByText('Stopped: time limit')).toBeOnTheScreen();
  });

  it('scrolls no further than the heading of an error whose hint does not fit', async () => {
    const error = { type: 'ZeroDivisionError', message: 'division by zero', lineNumber: 2 };
    const services = createServices({ status: 'error', error, steps: STEPS });
    await renderScreen(TraceScreen, { services, params });
    fireEvent(screen.getByText('Ready to start'), 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });
    moveSlider(3);

    fireEvent(screen.getByText('Stopped by an error'), 'layout', {
      nativeEvent: { layout: { y: 150, height: 900 } },
    });

    expect(getLastScrollOffset()).toBe(138);
  });

  it('stops recording when the screen closes', async () => {
    const { pythonRunner } = await renderApp({
      services: createServices({ neverReturns: true }),
      route,
    });
    expect(await screen.findByText('Recording your program…')).toBeOnTheScreen();

    await pressButton('Back');

    expect(pythonRunner.getState()).toBe('ready');
  });

  it('records after a retry of a failed start', async () => {
    const services = createServices();
    services.pythonRunner.setStartBehavior('fail');
    await renderScreen(TraceScreen, { services, params });
    services.pythonRunner.setStartBehavior('succeed');

    await pressButton('Retry');
    await flushUpdates();

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });
});
