import { screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { StatusBar } from 'react-native';

import { SettingsScreen } from '@/components/features/settings/SettingsScreen';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { restartApp } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const CODE_SAMPLE = 'print("Hello!")';

describe('theme', () => {
  it('applies at once', async () => {
    await renderScreen(SettingsScreen);

    await pressByRole('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FAFAFA' });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it('is restored before the root view is first coloured', async () => {
    const services = await renderScreen(SettingsScreen);
    await pressByRole('radio', 'Dark');
    jest.mocked(setBackgroundColorAsync).mockClear();

    await restartApp(services);

    expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([['#09090B']]);
  });

  it('stays unchanged when the write fails', async () => {
    const { databaseDriver } = await renderScreen(SettingsScreen);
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
    await renderScreen(SettingsScreen);

    for (let index = 0; index < pressCount; index++) await pressButton(name);

    expect(screen.getByText(CODE_SAMPLE)).toHaveStyle({ fontSize });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
