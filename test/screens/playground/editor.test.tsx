import { act, screen, userEvent } from '@testing-library/react-native';

import { PlaygroundTabScreen } from '@/components/features/playground/PlaygroundScreen';
import { PLAYGROUND_TAB_ROUTE } from '@/dev/tabRoutes';
import { getEditor, openKeyboard, typeCode } from '@/test/support/editor';
import { FakeEditorWebView } from '@/test/support/FakeEditorWebView';
import { pressButton } from '@/test/support/interactions';
import { flushUpdates, renderApp } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';
import { advanceTime } from '@/test/support/time';

function getWebViewProps() {
  return screen.UNSAFE_getByType(FakeEditorWebView).props;
}

async function emitWebViewEvent(propName: string, ...args: unknown[]) {
  act(() => getWebViewProps()[propName](...args));
  await flushUpdates();
}

describe('the code editor', () => {
  it('inserts the text of a key', async () => {
    await openKeyboard(await renderScreen(PlaygroundTabScreen));
    await typeCode('else');
    await pressButton('Colon');

    expect(getEditor()).toHaveDisplayValue('else:');
  });

  it('offers Run above the keyboard, and then shows the output', async () => {
    await openKeyboard(await renderScreen(PlaygroundTabScreen));
    await typeCode('print(sum(range(5)))');
    expect(screen.queryByRole('heading', { name: 'Output' })).toBeNull();

    await pressButton('Run');

    expect(screen.getByText('10')).toBeVisible();
  });

  it('hides an empty stdin field while the keyboard is open', async () => {
    await openKeyboard(await renderScreen(PlaygroundTabScreen));
    await typeCode('input()');

    expect(screen.queryByLabelText('Input')).toBeNull();
  });

  it('hides the key row when the system closes the keyboard', async () => {
    const services = await openKeyboard(await renderScreen(PlaygroundTabScreen));
    act(() => services.useKeyboardHeight.setState(0));

    expect(screen.queryByRole('button', { name: 'Colon' })).toBeNull();
  });

  it('keeps the key row above a tab bar that is taller than the keyboard', async () => {
    await openKeyboard(await renderApp({ route: PLAYGROUND_TAB_ROUTE }), 30);

    expect(screen.getByTestId('editor-bottom-spacer')).toHaveStyle({ height: 49 });
  });

  it('lets a drag scroll the screen while the code fits', async () => {
    await renderScreen(PlaygroundTabScreen);

    expect(getWebViewProps().nestedScrollEnabled).toBe(false);
  });

  it('lets a drag scroll the code when it overflows', async () => {
    await renderScreen(PlaygroundTabScreen);
    await typeCode('pass\n'.repeat(40));

    expect(getWebViewProps().nestedScrollEnabled).toBe(true);
  });

  it('restores the code after its WebView process ends', async () => {
    await renderScreen(PlaygroundTabScreen);
    await typeCode('x = 1');
    await emitWebViewEvent('onProcessGone');

    expect(getEditor()).toHaveDisplayValue('x = 1');
  });

  it('restores the code on a retry after a load error', async () => {
    await renderScreen(PlaygroundTabScreen);
    await typeCode('x = 1');
    await emitWebViewEvent('onLoadError', new Error('Cannot load'));
    await pressButton('Try again');

    expect(getEditor()).toHaveDisplayValue('x = 1');
  });

  it('dismisses the toast of a refused paste at the next edit', async () => {
    await renderScreen(PlaygroundTabScreen);
    await emitWebViewEvent('onMessage', '{"type":"pasteRefused"}');
    expect(screen.getByRole('alert')).toHaveTextContent(/^That is too long to paste/);

    await typeCode('x');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('ignores a late change of the previous document', async () => {
    await renderScreen(PlaygroundTabScreen);
    await pressButton('Clear');
    await emitWebViewEvent('onMessage', '{"type":"change","code":"late","revision":0}');

    expect(screen.getByRole('button', { name: 'Clear' })).toBeDisabled();
  });
});

describe('a tap on a field', () => {
  function tapField(label: string) {
    const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
    return user.type(screen.getByLabelText(label), '');
  }

  beforeEach(async () => {
    const { pythonRunner, useKeyboardHeight } = await renderScreen(PlaygroundTabScreen);
    const error = { type: 'ZeroDivisionError', message: 'division by zero', lineNumber: 1 };
    pythonRunner.setResult('input(1 / 0)', { status: 'error', error });
    act(() => useKeyboardHeight.setState(300));
    await typeCode('input(1 / 0)');
    await pressButton('Run');
  });

  it.each(['Python code', 'Input'])('does not focus %s 300 ms after Go to line', async (label) => {
    await pressButton('Go to line 1');
    await advanceTime(300);

    await tapField(label);

    expect(screen.queryByRole('button', { name: 'Hide keyboard' })).toBeNull();
  });

  it('focuses it 400 ms after Go to line', async () => {
    await pressButton('Go to line 1');
    await advanceTime(400);

    await tapField('Input');

    expect(screen.getByRole('button', { name: 'Hide keyboard' })).toBeVisible();
  });

  it('does not focus it just after a sheet has closed', async () => {
    await pressButton('Files');
    await pressButton('Close');
    await advanceTime(300);

    await tapField('Python code');

    expect(screen.queryByRole('button', { name: 'Hide keyboard' })).toBeNull();
  });
});
