import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { restoreWork } from '@/src/domain/exercises';
import { listRemainingLines, moveLine, shuffleLines } from '@/src/domain/lineOrdering';

describe('line ordering', () => {
  it('offers no bundled solution in its own order', () => {
    const solvedExercises = contentBundle.exercises.filter(
      (exercise) =>
        exercise.kind === 'lesson' &&
        listRemainingLines(shuffleLines(exercise), exercise.distractorLines).join('\n') ===
          exercise.solutionCode.replace(/\n+/g, '\n'),
    );

    expect(solvedExercises).toEqual([]);
  });

  it('removes one occurrence for each used line', () => {
    expect(listRemainingLines(['a', 'b', 'a'], ['a'])).toEqual(['b', 'a']);
  });

  it('moves a line to toIndex', () => {
    expect(moveLine(['a', 'b', 'c'], 0, 1)).toEqual(['b', 'a', 'c']);
  });

  it('drops saved lines that the exercise no longer offers', () => {
    const exercise = createCatalog(contentBundle).getExercise('start-the-race');
    const work = {
      ...restoreWork(exercise, { work: undefined, lastMode: undefined }),
      orderedLines: ['print("Go!")', 'print("Set")', 'print("Ready")'],
    };

    expect(restoreWork(exercise, { work, lastMode: undefined }).orderedLines).toEqual([
      'print("Go!")',
      'print("Ready")',
    ]);
  });
});
