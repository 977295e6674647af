import { fireEvent, screen } from '@testing-library/react-native';

import { PLAYGROUND_TAB_ROUTE } from '@/dev/tabRoutes';
import { getEditor, typeCode, waitForAutosave } from '@/test/support/editor';
import { pressButton } from '@/test/support/interactions';
import { emitAppState, openRoute, renderApp, restartApp } from '@/test/support/renderApp';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

const route = PLAYGROUND_TAB_ROUTE;

function listRecentTitles() {
  return screen
    .queryAllByRole('button', { name: /^Delete ./ })
    .map((button) => button.props.accessibilityLabel.replace('Delete ', ''))
    .sort();
}

describe('Playground drafts', () => {
  it('saves at once when the app leaves the foreground', async () => {
    await renderApp({ route });
    await typeCode('x = 1');
    await emitAppState('background');

    expect(screen.getByText('Python is ready · draft saved')).toBeVisible();
  });

  it('keeps one Recent entry for each edited program, and none for an example', async () => {
    await renderApp({ route });
    await typeCode('x');
    await waitForAutosave();
    await typeCode('x = 1');
    await pressButton('Clear');
    await typeCode('y = 2');
    await pressButton('Examples');
    await pressButton(/^Snail race/);
    await waitForAutosave();
    await pressButton('Examples');

    expect(listRecentTitles()).toEqual(['x = 1', 'y = 2']);
  });

  it('keeps a program whose text is deleted all at once', async () => {
    await renderApp({ route });
    await typeCode('x = 1');
    await typeCode('');
    await typeCode('y = 2');
    await waitForAutosave();
    await pressButton('Examples');

    expect(listRecentTitles()).toEqual(['x = 1', 'y = 2']);
  });

  it('stays cleared after a restart', async () => {
    const services = await renderApp({ route });
    await typeCode('x = 1');
    await pressButton('Clear');

    await restartApp(services, route);

    expect(getEditor()).toHaveDisplayValue('');
  });

  it('hides the stdin field once the code reads no input', async () => {
    await renderApp({ route });
    await typeCode('input()');

    await pressButton('Clear');

    expect(screen.queryByLabelText('Input')).toBeNull();
  });

  it('pre-fills stdin with the last input used', async () => {
    await renderApp({ route });
    await typeCode('input()');
    fireEvent.changeText(screen.getByLabelText('Input'), 'Ada');
    await pressButton('Clear');

    await typeCode('name = input()');

    expect(screen.getByLabelText('Input')).toHaveDisplayValue('Ada');
  });

  it("keeps both versions when a pushed screen edits the tab's entry", async () => {
    const services = await renderApp({ route });
    await typeCode('tab = 1');
    await openRoute({ name: 'Playground', params: { code: 'example = 1' } });
    await pressButton('Examples');
    await pressButton(/^tab = 1/);
    await typeCode('pushed = 1');
    await pressButton('Back');

    await restartApp(services, route);
    expect(getEditor()).toHaveDisplayValue('tab = 1');
    await pressButton('Examples');
    expect(listRecentTitles()).toEqual(['pushed = 1', 'tab = 1']);
  });

  it('does not clear code that could not be saved', async () => {
    const { databaseDriver } = await renderApp({ route });
    databaseDriver.shouldFail = isWriteStatement;
    await typeCode('x = 1');
    await pressButton('Clear');

    expect(getEditor()).toHaveDisplayValue('x = 1');
    expect(screen.getByText('Python is ready · draft not saved')).toBeVisible();
  });

  it('lists older entries on request', async () => {
    await renderApp({ route, scenario: 'fourDrafts' });
    await pressButton('Examples');
    expect(listRecentTitles()).toHaveLength(2);

    await pressButton('Show older');

    expect(listRecentTitles()).toHaveLength(4);
  });

  it('deletes an entry after a confirmation', async () => {
    await renderApp({ route });
    await typeCode('x = 1');
    await pressButton('Clear');
    await pressButton('Examples');
    await pressButton('Delete x = 1');
    await pressButton('Delete');

    expect(listRecentTitles()).toEqual([]);
  });
});
