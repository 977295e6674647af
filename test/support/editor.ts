import { act, fireEvent, screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS } from '@/src/hooks/useAutosave';

import { flushUpdates } from './renderApp';

export const PLAYGROUND_TAB_ROUTE = { name: 'Tabs', params: { screen: 'PlaygroundTab' } } as const;

export function getEditor() {
  return screen.getByLabelText('Python code');
}

export async function typeCode(code: string) {
  fireEvent.changeText(getEditor(), code);
  await flushUpdates();
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export function waitForAutosave() {
  return advanceTime(AUTOSAVE_DELAY_MS);
}
