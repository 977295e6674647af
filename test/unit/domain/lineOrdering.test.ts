import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { isStarted, restoreWork } from '@/src/domain/exercises';
import {
  findExtraLineIndex,
  findOrderingProblem,
  listRemainingLines,
  listUnusedLines,
  moveLine,
  shuffleLines,
} from '@/src/domain/lineOrdering';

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

const loopExercise = {
  id: 'loop',
  kind: 'lesson',
  starterCode: 'x = 0',
  solutionCode: 'for x in y:\n    a()\nb()',
  distractorLines: ['    b()', 'c()'],
};

describe('editable indentation', () => {
  it('offers each text once, without its indentation', () => {
    expect(listUnusedLines(loopExercise, ['    for x in y:'], true).sort()).toEqual([
      'a()',
      'b()',
      'c()',
    ]);
  });

  it('is restored as it was saved', () => {
    const work = { orderedLines: ['for x in y:', '        a()'] };

    expect(restoreWork(loopExercise, { work }).orderedLines).toEqual([
      'for x in y:',
      '        a()',
    ]);
  });
});

describe('findOrderingProblem', () => {
  it.each([
    [['for x in y:', 'c()'], { kind: 'distractor', lineIndex: 1 }],
    [['for x in y:', '    a()', 'b()', 'b()'], { kind: 'distractor', lineIndex: 3 }],
    [['for x in y:'], { kind: 'missing', lineCount: 2 }],
    [['for x in y:', '    a()', '    b()'], { kind: 'indentation', lineIndex: 2 }],
    [['b()', 'for x in y:', '    a()'], { kind: 'order', lineIndex: 0 }],
    [['for x in y:', '    a()', 'b()'], undefined],
  ])('explains %j as %j', (lines, problem) => {
    expect(findOrderingProblem(loopExercise, lines, true)).toEqual(problem);
  });

  it('reports a line with fixed, wrong indentation as a distractor', () => {
    expect(findOrderingProblem(loopExercise, ['for x in y:', '    a()', '    b()'], false)).toEqual(
      { kind: 'distractor', lineIndex: 2 },
    );
  });

  it('ignores the indentation inside brackets', () => {
    const exercise = { solutionCode: 'x = [1,\n     2]\na()\nb()' };

    expect(findOrderingProblem(exercise, ['x = [1,', '2]', 'b()', 'a()'], true)).toEqual({
      kind: 'order',
      lineIndex: 2,
    });
  });
});

describe('findExtraLineIndex', () => {
  it('finds a distractor beside the whole solution', () => {
    expect(findExtraLineIndex(loopExercise, ['for x in y:', '    a()', 'c()', 'b()'])).toBe(2);
  });

  it('ignores a distractor that replaces a line of the solution', () => {
    expect(findExtraLineIndex(loopExercise, ['for x in y:', '    a()', 'c()'])).toBeUndefined();
  });
});

describe('isStarted', () => {
  it.each([
    [{ code: 'x = 0\n', orderedLines: [], revealedHintCount: 2 }, false],
    [{ code: 'x = 1\n', orderedLines: [] }, true],
    [{ code: 'x = 0\n', orderedLines: ['b()'] }, true],
  ])('for %j is %j', (work, expected) => {
    expect(isStarted(loopExercise, work)).toBe(expected);
  });
});
