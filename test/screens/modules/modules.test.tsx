import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const route = { name: 'Modules' } as const;

describe('Modules', () => {
  it('lists 18 modules', async () => {
    await renderApp({ route });

    expect(screen.getAllByText(/^Module \d+ · \d lessons$/)).toHaveLength(18);
  });

  it('starts with only the current module expanded', async () => {
    await renderApp({ route, scenario: 'learner' });

    expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(/^Lists,/);
  });

  it('states which lessons are completed', async () => {
    await renderApp({ route, scenario: 'learner' });

    expect(screen.getAllByLabelText(/min, completed/)).toHaveLength(2);
  });

  it('opens a lesson of a module that the learner expands', async () => {
    await renderApp({ route });

    await pressButton(/^Strings,/);
    await pressButton(/^Slicing,/);

    expect(screen.getByRole('heading', { name: 'Slicing' })).toBeVisible();
  });

  it('collapses an expanded module', async () => {
    await renderApp({ route });

    await pressButton(/^Getting started,/);

    expect(screen.queryByText('Printing output')).toBeNull();
  });
});
