import { screen } from '@testing-library/react-native';

import { AboutScreen } from '@/components/features/settings/about/AboutScreen';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

describe('About', () => {
  it('shows the content and Python versions', async () => {
    const { catalog } = await renderApp({ route: { name: 'Settings' } });

    await pressButton('About/licences');

    expect(screen.getByText(catalog.version)).toBeVisible();
    expect(screen.getByText('3.14.2')).toBeVisible();
  });

  it('opens the text of a licence', async () => {
    await renderScreen(AboutScreen);

    await pressButton('Emscripten, MIT');

    expect(screen.getByText(/^Permission is hereby granted/)).toBeVisible();
  });
});
