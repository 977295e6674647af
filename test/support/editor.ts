import { act, fireEvent, screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS } from '@/components/editor/useDocument';

import { flushUpdates, type TestServices } from './renderApp';
import { advanceTime } from './time';

export function getEditor() {
  return screen.getByLabelText('Python code');
}

export async function typeCode(code: string) {
  fireEvent.changeText(getEditor(), code);
  await flushUpdates();
}

export function waitForAutosave() {
  return advanceTime(AUTOSAVE_DELAY_MS);
}

export async function openKeyboard(services: TestServices, keyboardHeight = 300) {
  fireEvent(getEditor(), 'focus');
  act(() => services.useKeyboardHeight.setState(keyboardHeight));
  await flushUpdates();
  return services;
}
