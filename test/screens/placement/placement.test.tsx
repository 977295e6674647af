import { screen } from '@testing-library/react-native';

import { ContinueCard } from '@/components/features/home/ContinueCard';
import { PlacementScreen } from '@/components/features/placement/PlacementScreen';
import { pressButton, pressByRole } from '@/test/support/interactions';
import {
  onNavigate,
  renderComponent,
  renderScreen,
  restartScreen,
} from '@/test/support/renderScreen';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

describe('Placement', () => {
  it('disables Next until an option is chosen', async () => {
    await renderScreen(PlacementScreen);

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('resumes after a restart', async () => {
    const services = await renderScreen(PlacementScreen);
    await pressButton('I don’t know');

    await restartScreen(PlacementScreen, { services });

    expect(screen.getByText('Question 2 of up to 12')).toBeVisible();
  });

  it('keeps the question and the choice when the write fails', async () => {
    const { databaseDriver } = await renderScreen(PlacementScreen);
    databaseDriver.shouldFail = isWriteStatement;

    await pressByRole('radio', /^B: /);
    await pressButton('Next');

    expect(screen.getByText('Question 1 of up to 12')).toBeVisible();
    expect(screen.getByRole('radio', { name: /^B: / })).toBeChecked();
  });

  it.each([
    { action: 'Start Module 7', lessonId: 'creating-lists' },
    { action: 'Start from the beginning', lessonId: 'first-program' },
  ])('opens $lessonId for study on $action', async ({ action, lessonId }) => {
    await renderScreen(PlacementScreen, { scenario: 'listsPlacement' });
    await pressByRole('radio', /^A: /);
    await pressButton('Next');

    await pressButton(action);

    expect(onNavigate).toHaveBeenLastCalledWith({ name: 'Lesson', params: { lessonId } });
  });
});

describe('the Continue card', () => {
  it('offers the placed module', async () => {
    await renderComponent(<ContinueCard />, { scenario: 'placedAtLists' });

    expect(screen.getByText('Start Module 7')).toBeVisible();
  });

  it('offers the projects after a perfect final test', async () => {
    await renderComponent(<ContinueCard />, { scenario: 'perfectFinalTest' });

    expect(screen.getByText('See projects')).toBeVisible();
  });
});
