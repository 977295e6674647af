import { fireEvent, screen } from '@testing-library/react-native';

import {
  PlaygroundScreen,
  PlaygroundTabScreen,
} from '@/components/features/playground/PlaygroundScreen';
import { PLAYGROUND_TAB_ROUTE } from '@/dev/tabRoutes';
import { getEditor, typeCode, waitForAutosave } from '@/test/support/editor';
import { pressButton, pressButtons } from '@/test/support/interactions';
import { emitAppState, flushUpdates, renderApp } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';
import { isWriteStatement } from '@/test/support/sqlJsDriver';
import { advanceTime } from '@/test/support/time';

function getCaption() {
  return screen.getByTestId('program-caption');
}

describe("the Playground's program", () => {
  it('is saved under its name as soon as the app leaves the foreground', async () => {
    await renderScreen(PlaygroundScreen, { params: { name: 'Lists', code: 'x' } });
    await typeCode('x = 1');
    await emitAppState('background');

    expect(getCaption()).toHaveTextContent('Lists · saved');
  });

  it('is a new, numbered one after Clear', async () => {
    await renderScreen(PlaygroundTabScreen, { scenario: 'fourPrograms' });
    await pressButton('Clear');
    await typeCode('x = 1');
    await waitForAutosave();

    expect(getCaption()).toHaveTextContent('Program 2 · saved');
  });

  it('is cleared before the previous program has been saved', async () => {
    await renderScreen(PlaygroundTabScreen);
    await typeCode('x = 1');

    fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

    expect(getEditor()).toHaveDisplayValue('');
    await flushUpdates();
  });

  it('is not cleared when it could not be saved', async () => {
    const { databaseDriver } = await renderScreen(PlaygroundScreen, { params: { code: '' } });
    databaseDriver.shouldFail = isWriteStatement;
    await typeCode('x = 1');
    await pressButton('Clear');

    expect(getEditor()).toHaveDisplayValue('x = 1');
    expect(getCaption()).toHaveTextContent('New program · not saved');
  });

  it('hides the stdin field once the code reads no input', async () => {
    await renderScreen(PlaygroundTabScreen);
    await typeCode('input()');

    await pressButton('Clear');

    expect(screen.queryByLabelText('Input')).toBeNull();
  });
});

describe('after the toast of a failed autosave has timed out', () => {
  beforeEach(async () => {
    const { databaseDriver } = await renderScreen(PlaygroundScreen, { params: { code: '' } });
    databaseDriver.shouldFail = isWriteStatement;
    await typeCode('x = 1');
    await waitForAutosave();
    await advanceTime(6000);
  });

  it('shows no toast when the next autosave fails', async () => {
    await typeCode('x = 12');
    await waitForAutosave();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows the toast again when Clear cannot save', async () => {
    await pressButton('Clear');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That was not saved/);
  });
});

describe('Earlier versions', () => {
  function restoreVersion(name: RegExp) {
    return pressButtons('Earlier versions', name, 'Restore');
  }

  it('restores text that was replaced before its autosave', async () => {
    await renderScreen(PlaygroundScreen, { params: { code: '' } });
    await typeCode('first = 1');
    await typeCode('other = 2');

    await restoreVersion(/^Before a big change/);

    expect(getEditor()).toHaveDisplayValue('first = 1');
  });

  it('keeps the text that a restore replaces', async () => {
    await renderScreen(PlaygroundScreen, { params: { code: '' } });
    await typeCode('x = 1');
    await pressButton('Run');
    await typeCode('x = 12');
    await restoreVersion(/^When you ran it/);

    await restoreVersion(/^Before a big change/);

    expect(getEditor()).toHaveDisplayValue('x = 12');
  });
});

describe('the Playground tab under My programs', () => {
  beforeEach(async () => {
    await renderApp({ route: PLAYGROUND_TAB_ROUTE, scenario: 'fourPrograms' });
    await typeCode('edited = 1');
    await pressButton('My programs');
  });

  it.each([
    ['the opened program', [/^Program 1,/], 'print("Hello!")'],
    ['a blank program after its own is deleted', ['Options for Quiz scores', 'Delete', 'Back'], ''],
    [
      'its own program again after Undo',
      ['Options for Quiz scores', 'Delete', 'Undo', 'Back'],
      'edited = 1',
    ],
  ])('shows %s', async (_name, buttonNames, expectedCode) => {
    await pressButtons(...buttonNames);

    expect(getEditor()).toHaveDisplayValue(expectedCode);
  });
});
