import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { updateSettings } from '@/src/database/repositories/settings';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { flushUpdates, renderApp } from '@/test/support/renderApp';

const route = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;

describe('Lesson', () => {
  it('shows the output under an example', async () => {
    await renderApp({ route });

    expect(screen.getByText('Hello, world!')).toBeVisible();
  });

  it('colours code for the stored theme', async () => {
    await renderApp({
      route,
      scenario: { seedDatabase: (transaction) => updateSettings(transaction, { theme: 'dark' }) },
    });

    expect(screen.getByText('"Hello, world!"')).toHaveStyle({ color: '#86EFAC' });
  });

  it('sizes code by the stored codeFontSize', async () => {
    await renderApp({
      route,
      scenario: {
        seedDatabase: (transaction) => updateSettings(transaction, { codeFontSize: 20 }),
      },
    });

    expect(screen.getByText('Hello, world!')).toHaveStyle({ fontSize: 20 });
  });

  it('copies an example to the clipboard', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync');
    await renderApp({ route });

    fireEvent.press(screen.getAllByRole('button', { name: 'Copy' })[0]);
    await flushUpdates();

    expect(setString).toHaveBeenCalledWith('print("Hello, world!")');
  });

  it.each([
    ['Copied', true],
    ['The code could not be copied.', false],
  ])('shows "%s" when the clipboard returns %s', async (message, isCopied) => {
    jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValueOnce(isCopied);
    await renderApp({ route });

    fireEvent.press(screen.getAllByRole('button', { name: 'Copy' })[0]);
    await flushUpdates();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('starts Python when it opens', async () => {
    const { pythonRunner } = await renderApp({ route });

    expect(pythonRunner.getState()).toBe('ready');
  });

  it('confirms a correct quick check at once', async () => {
    await renderApp({ route });

    await pressByRole('radio', 'C: Mind the gap');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeVisible();
  });

  it('marks the correct option after a wrong answer', async () => {
    await renderApp({ route });

    await pressByRole('radio', 'A: "Mind the gap"');

    expect(screen.getByRole('radio', { name: 'C: Mind the gap, correct answer' })).toBeDisabled();
  });

  it('enlarges the diagram on a press', async () => {
    await renderApp({ route });

    await pressButton(/^Enlarge diagram/);

    expect(screen.getByRole('heading', { name: 'Diagram' })).toBeVisible();
  });

  it('disables Previous on the first lesson', async () => {
    await renderApp({ route });

    expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
  });

  it('crosses a module boundary with Next', async () => {
    await renderApp({ route: { name: 'Lesson', params: { lessonId: 'reading-error-messages' } } });

    await pressButton('Next');

    expect(screen.getByRole('heading', { name: 'Variables' })).toBeVisible();
  });

  it('crosses a module boundary with Previous', async () => {
    await renderApp({ route: { name: 'Lesson', params: { lessonId: 'variables' } } });

    await pressButton('Previous');

    expect(screen.getByRole('heading', { name: 'Reading error messages' })).toBeVisible();
  });

  it('opens another lesson from the contents sheet', async () => {
    await renderApp({ route });

    await pressButton('Contents');
    await pressButton(/^Comments,/);

    expect(screen.getByText('Lesson 3 of 5')).toBeVisible();
  });
});
