import { screen } from '@testing-library/react-native';

import { ExerciseCard } from '@/components/features/lesson/ExerciseCard';
import { ModulesScreen } from '@/components/features/modules/ModulesScreen';
import { seedSolvedExercises } from '@/dev/scenarios/exercises';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { createTestServices } from '@/test/support/renderApp';
import { renderComponent, renderScreen } from '@/test/support/renderScreen';

const [firstExercise] = contentBundle.exercises;
const catalog = createCatalog({
  ...contentBundle,
  exercises: [
    firstExercise,
    { ...firstExercise, id: 'second', title: 'Second lap', estMinutes: 7 },
  ],
});

function createOptions() {
  const seedDatabase = (transaction, services) => seedSolvedExercises(transaction, services, 1);
  return { services: { ...createTestServices(), catalog }, scenario: { seedDatabase } };
}

describe('a lesson with two exercises', () => {
  it('lists each with its own progress', async () => {
    await renderComponent(<ExerciseCard lessonId="first-program" />, createOptions());

    expect(screen.getByRole('button', { name: /^Start the race.*Exercise solved/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Second lap.*7 min/ })).toBeVisible();
  });

  it('counts the solved ones in its row', async () => {
    await renderScreen(ModulesScreen, createOptions());

    expect(screen.getByText('1 of 2 exercises solved')).toBeOnTheScreen();
  });
});
