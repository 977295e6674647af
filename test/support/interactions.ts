import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

/** Presses the control with this role and accessible name, and renders what follows from it. */
export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}
