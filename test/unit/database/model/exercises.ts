import * as fc from 'fast-check';

import {
  getSavedExerciseState,
  listSolvedExerciseIds,
  listUnsolvedWork,
  markExerciseSolved,
  saveExerciseWork,
} from '@/src/database/repositories/exerciseProgress';

import { defineCommand, getNow, type FeatureModel } from './command';

const EXERCISE_IDS = ['first', 'second'];

const workInputs = fc.record({
  exerciseId: fc.constantFrom(...EXERCISE_IDS),
  mode: fc.constantFrom('lineOrdering', 'editor'),
  code: fc.string(),
  orderedLines: fc.array(fc.string(), { maxLength: 3 }),
  revealedHintCount: fc.nat(3),
});

export const exerciseModel: FeatureModel = {
  commands: [
    defineCommand('edit exercise', 3, workInputs, async (model, database, work) => {
      const { exerciseWork } = model.expected;
      await database.write(saveExerciseWork, work, getNow(model));
      const startedAt = exerciseWork.get(work.exerciseId)?.startedAt ?? getNow(model);
      exerciseWork.set(work.exerciseId, { work, startedAt });
    }),
    defineCommand('solve exercise', 1, workInputs, async (model, database, work) => {
      const { exerciseWork, solvedExerciseIds } = model.expected;
      await database.write(markExerciseSolved, work, getNow(model));
      if (!exerciseWork.has(work.exerciseId)) {
        exerciseWork.set(work.exerciseId, { work, startedAt: getNow(model) });
      }
      solvedExerciseIds.add(work.exerciseId);
    }),
  ],

  async assertState({ expected }, database) {
    expect(new Set(await database.read(listSolvedExerciseIds))).toEqual(expected.solvedExerciseIds);
    const unsolvedWork = [...expected.exerciseWork.values()]
      .map(({ work }) => work)
      .filter(({ exerciseId }) => !expected.solvedExerciseIds.has(exerciseId));
    expect(new Set(await database.read(listUnsolvedWork))).toEqual(new Set(unsolvedWork));
    const [lastStarted] = [...expected.exerciseWork.values()].sort(
      (left, right) => right.startedAt.getTime() - left.startedAt.getTime(),
    );
    for (const exerciseId of EXERCISE_IDS) {
      expect(await database.read(getSavedExerciseState, exerciseId)).toEqual({
        work: expected.exerciseWork.get(exerciseId)?.work,
        lastMode: lastStarted?.work.mode,
      });
    }
  },
};
