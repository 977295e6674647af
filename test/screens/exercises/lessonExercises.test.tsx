import { screen } from '@testing-library/react-native';

import { seedSolvedExercises } from '@/dev/scenarios/exercises';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { createTestServices, renderApp } from '@/test/support/renderApp';

const [firstExercise] = contentBundle.exercises;
const catalog = createCatalog({
  ...contentBundle,
  exercises: [
    firstExercise,
    { ...firstExercise, id: 'second', title: 'Second lap', estMinutes: 7 },
  ],
});

function renderRoute(route) {
  return renderApp({
    services: { ...createTestServices(), catalog },
    scenario: {
      seedDatabase: (transaction, services) => seedSolvedExercises(transaction, services, 1),
    },
    route,
  });
}

describe('a lesson with two exercises', () => {
  it('lists each with its own progress', async () => {
    await renderRoute({ name: 'Lesson', params: { lessonId: 'first-program' } });

    expect(screen.getByRole('button', { name: /^Start the race.*Exercise solved/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Second lap.*7 min/ })).toBeVisible();
  });

  it('counts the solved ones in its row', async () => {
    await renderRoute({ name: 'Modules' });

    expect(screen.getByText('1 of 2 exercises solved')).toBeOnTheScreen();
  });
});
