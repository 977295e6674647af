import { screen, waitFor } from '@testing-library/react-native';

import { ModulesScreen } from '@/components/features/modules/ModulesScreen';
import { pressButton } from '@/test/support/interactions';
import { getMarkedView } from '@/test/support/markedView';
import { onNavigate, renderScreen } from '@/test/support/renderScreen';
import { getLastScrollOffset, mockNextMeasurement } from '@/test/support/scrolling';

describe('Modules', () => {
  it('starts with only the current module expanded', async () => {
    await renderScreen(ModulesScreen, { scenario: 'learner' });

    expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(/^Lists,/);
  });

  it('starts with the module of moduleId expanded and marked', async () => {
    await renderScreen(ModulesScreen, { params: { moduleId: 'advanced-python' } });

    const header = screen.getByRole('button', { expanded: true });

    expect(header).toHaveAccessibleName(/^Advanced Python,/);
    expect(getMarkedView()).toContainElement(header);
  });

  it('states which lessons are completed', async () => {
    await renderScreen(ModulesScreen, { scenario: 'learner' });

    expect(screen.getAllByLabelText(/min, completed/)).toHaveLength(2);
  });

  it('opens a lesson of a module that the learner expands', async () => {
    await renderScreen(ModulesScreen);

    await pressButton(/^Strings,/);
    await pressButton(/^Slicing,/);

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Lesson', params: { lessonId: 'slicing' } });
  });

  it.each([
    [
      'PracticeRound',
      'Practise',
      { lessonIds: expect.arrayContaining(['first-program', 'comments']) },
    ],
    ['Challenges', /^Challenges, 0\/\d+ solved/, { moduleId: 'getting-started' }],
    ['CheatSheet', 'Cheat sheet', { moduleId: 'getting-started' }],
  ])('opens %s for the expanded module', async (name, buttonName, params) => {
    await renderScreen(ModulesScreen);

    await pressButton(buttonName);

    expect(onNavigate.mock.lastCall).toMatchObject([{ name, params }]);
  });

  it('scrolls a module into view when the learner expands it', async () => {
    await renderScreen(ModulesScreen);
    mockNextMeasurement({ top: 700, height: 2000 });

    await pressButton(/^Strings,/);

    await waitFor(() => expect(getLastScrollOffset()).toBe(700));
  });

  it('collapses an expanded module', async () => {
    await renderScreen(ModulesScreen);

    await pressButton(/^Getting started,/);

    expect(screen.queryByText('Printing output')).toBeNull();
  });
});
