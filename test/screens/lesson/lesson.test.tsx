import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { updateSettings } from '@/src/database/repositories/settings';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { flushUpdates } from '@/test/support/renderApp';
import { renderLesson } from '@/test/support/sampleLesson';

async function copyFirstExample() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Copy' })[0]);
  await flushUpdates();
}

describe('Lesson', () => {
  it('shows the output under an example', async () => {
    await renderLesson();

    expect(screen.getByText('Hello, world!')).toBeVisible();
  });

  it('colours code for the stored theme', async () => {
    await renderLesson({
      scenario: { seedDatabase: (transaction) => updateSettings(transaction, { theme: 'dark' }) },
    });

    expect(screen.getByText('"Hello, world!"')).toHaveStyle({ color: '#86EFAC' });
  });

  it('sizes code by the stored codeFontSize', async () => {
    await renderLesson({
      scenario: {
        seedDatabase: (transaction) => updateSettings(transaction, { codeFontSize: 20 }),
      },
    });

    expect(screen.getByText('Hello, world!')).toHaveStyle({ fontSize: 20 });
  });

  it('copies an example to the clipboard', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync');
    await renderLesson();

    await copyFirstExample();

    expect(setString).toHaveBeenCalledWith('print("Hello, world!")');
  });

  it.each([
    ['Copied', true],
    ['The code could not be copied.', false],
  ])('shows "%s" when the clipboard returns %s', async (message, isCopied) => {
    jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValueOnce(isCopied);
    await renderLesson();

    await copyFirstExample();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('starts Python when it opens', async () => {
    const { pythonRunner } = await renderLesson();

    expect(pythonRunner.getState()).toBe('ready');
  });

  it('counts its activities on the cover', async () => {
    await renderLesson();

    expect(screen.getByText('5 min · 2 things to do')).toBeVisible();
  });

  it('counts an answered quick check in the header', async () => {
    await renderLesson();

    await pressByRole('radio', 'A: One');

    expect(screen.getByText('1 of 2 done')).toBeVisible();
  });

  it('keeps its answers after a visit to the next lesson', async () => {
    await renderLesson();
    await pressByRole('radio', 'A: One');

    await pressButton('Next');
    await pressButton('Previous');

    expect(screen.getByRole('radio', { name: /^A: One/ })).toBeChecked();
  });

  it('enlarges the diagram on a press', async () => {
    await renderLesson();

    await pressButton(/^Enlarge diagram/);

    expect(screen.getByRole('heading', { name: 'Diagram' })).toBeVisible();
  });

  it('disables Previous on the first lesson', async () => {
    await renderLesson();

    expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
  });

  it('crosses a module boundary with Next', async () => {
    await renderLesson({ params: { lessonId: 'reading-error-messages' } });

    await pressButton('Next');

    expect(screen.getByRole('heading', { name: 'Variables' })).toBeVisible();
  });

  it('crosses a module boundary with Previous', async () => {
    await renderLesson({ params: { lessonId: 'variables' } });

    await pressButton('Previous');

    expect(screen.getByRole('heading', { name: 'Reading error messages' })).toBeVisible();
  });

  it('opens another lesson from the contents sheet', async () => {
    await renderLesson();

    await pressButton('Contents');
    await pressButton(/^Comments,/);

    expect(screen.getByText('Lesson 3 of 5')).toBeVisible();
  });
});
