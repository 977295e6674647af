import { screen } from '@testing-library/react-native';

import { ExerciseCard } from '@/components/features/lesson/ExerciseCard';
import { ModulesScreen } from '@/components/features/modules/ModulesScreen';
import { seedSolvedExercises } from '@/dev/scenarios/exercises';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { getEditor, typeCode } from '@/test/support/editor';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { createTestServices, openRoute, renderApp } from '@/test/support/renderApp';
import { renderComponent, renderScreen } from '@/test/support/renderScreen';
import { createSampleLessonServices } from '@/test/support/sampleLesson';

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

describe('an exercise that is opened again from its lesson', () => {
  const route = { name: 'Exercise', params: { exerciseId: 'start-the-race' } } as const;

  beforeEach(async () => {
    await renderApp({ services: createSampleLessonServices(), route });
    await pressByRole('radio', 'Type it');
    await typeCode('x = 1');
    await openRoute({ name: 'Lesson', params: { lessonId: 'first-program' } });
    await openRoute(route);
  });

  it('shows the code from the first screen', () => {
    expect(getEditor()).toHaveDisplayValue('x = 1');
  });

  it('is in progress in Modules', async () => {
    await openRoute({ name: 'Modules' });

    expect(screen.getByRole('button', { name: /Exercise in progress$/ })).toBeOnTheScreen();
  });

  it('passes its edits back to the first screen', async () => {
    await typeCode('x = 2');

    await pressButton('Back');
    await pressButton('Back');

    expect(getEditor()).toHaveDisplayValue('x = 2');
  });
});
