import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import { listLoggedErrors } from '@/test/support/loggedErrors';
import { renderApp } from '@/test/support/renderApp';

const failingRoute = { name: 'Lesson', params: { lessonId: 'unknown-lesson' } } as const;

describe('root error boundary', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

  it('replaces a screen that throws', async () => {
    await renderApp({ route: failingRoute });

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  });

  it('logs the error', async () => {
    await renderApp({ scenario: 'renderFails' });

    expect(listLoggedErrors()).toEqual([
      ['Cannot render the app', 'Error: PythonHost throws in the renderFails scenario'],
    ]);
  });

  it('returns to Home with the stored progress on Try again', async () => {
    await renderApp({ scenario: 'learner', route: failingRoute });

    await pressButton('Try again');

    expect(await screen.findByText('33/91 lessons')).toBeVisible();
  });
});
