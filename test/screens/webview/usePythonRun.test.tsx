import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { usePythonRun } from '@/components/python/usePythonRun';
import { createFakePythonRunner } from '@/dev/fakes/fakePythonRunner';
import type { Services } from '@/src/services/services';
import { ServicesContext } from '@/src/services/ServicesContext';

/** Starts a run that asks for a password, and then keeps running. */
async function renderRunAtPrompt() {
  const pythonRunner = createFakePythonRunner();
  pythonRunner.setResult('ask()', {
    prompts: [{ text: '? ', isMasked: true }],
    neverReturns: true,
  });
  const services: Partial<Services> = { pythonRunner };
  const { result } = renderHook(usePythonRun, {
    wrapper: ({ children }) => (
      <ServicesContext value={services as Services}>
        <NavigationContainer>{children}</NavigationContainer>
      </ServicesContext>
    ),
  });
  await act(async () => {
    void result.current.startRun({ code: 'ask()', stdin: '', isInteractive: true });
    await jest.advanceTimersByTimeAsync(1);
  });
  return result;
}

it('exposes the input request of a run', async () => {
  const result = await renderRunAtPrompt();

  expect(result.current.run).toMatchObject({ phase: 'running', inputRequest: { isMasked: true } });
});

it('clears the input request when the input ends', async () => {
  const result = await renderRunAtPrompt();

  act(() => result.current.sendInput(null));

  expect(result.current.run).toMatchObject({ phase: 'running', inputRequest: undefined });
});
