import { screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { StatusBar } from 'react-native';

import { pressButton, pressByRole } from '@/test/support/interactions';
import { renderApp, restartApp } from '@/test/support/renderApp';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const route = { name: 'Settings' } as const;
const CODE_SAMPLE = 'print("Hello, world!")';

describe('Settings', () => {
  it('opens from the header of a tab', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

describe('theme', () => {
  it('applies at once', async () => {
    await renderApp({ route });

    await pressByRole('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FAFAFA' });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it('is restored before the root view is first coloured', async () => {
    const services = await renderApp({ route });
    await pressByRole('radio', 'Dark');
    jest.mocked(setBackgroundColorAsync).mockClear();

    await restartApp(services);

    expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([['#09090B']]);
  });

  it('stays unchanged when the write fails', async () => {
    const { databaseDriver } = await renderApp({ route });
    databaseDriver.shouldFail = isWriteStatement;

    await pressByRole('radio', 'Dark');

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/That was not saved/);
  });
});

describe('code font size', () => {
  it.each([
    { name: 'Increase code font size', pressCount: 6, fontSize: 20 },
    { name: 'Decrease code font size', pressCount: 2, fontSize: 12 },
  ])('resizes the sample up to the limit of $fontSize', async ({ name, pressCount, fontSize }) => {
    await renderApp({ route });

    for (let index = 0; index < pressCount; index++) await pressButton(name);

    expect(screen.getByText(CODE_SAMPLE)).toHaveStyle({ fontSize });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
