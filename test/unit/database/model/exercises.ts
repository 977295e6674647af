import * as fc from 'fast-check';

import {
  getSavedExerciseState,
  listSolvedExerciseIds,
  listUnsolvedWork,
  saveExerciseWork,
} from '@/src/database/repositories/exerciseProgress';
import { recordExerciseAnswer } from '@/src/database/repositories/lessonAnswers';
import { listVersions } from '@/src/database/repositories/programVersions';

import { addExpectedAnswer } from './answers';
import { defineCommand, getNow, versionCodeLists, type FeatureModel } from './command';
import { setExpectedLastOpened } from './lessons';

const EXERCISE_IDS = ['first', 'second', 'challenge'];

const workInputs = fc.record({
  exerciseId: fc.constantFrom(...EXERCISE_IDS),
  mode: fc.constantFrom('lineOrdering', 'editor'),
  code: fc.string(),
  orderedLines: fc.array(fc.string(), { maxLength: 3 }),
  revealedHintCount: fc.nat(3),
});
const editInputs = fc.record({ work: workInputs, versionCodes: versionCodeLists });
const checkInputs = fc.record({ work: workInputs, isCorrect: fc.boolean() });

export const exerciseModel: FeatureModel = {
  commands: [
    defineCommand(
      'edit exercise',
      3,
      editInputs,
      async (model, database, { work, versionCodes }) => {
        const { exerciseWork, exerciseVersionCodes } = model.expected;
        const versions = versionCodes.map((code) => ({ kind: 'run' as const, code }));
        await database.write(saveExerciseWork, { ...work, versions }, getNow(model));
        const startedAt = exerciseWork.get(work.exerciseId)?.startedAt ?? getNow(model);
        exerciseWork.set(work.exerciseId, { work, startedAt });
        const earlierCodes = exerciseVersionCodes.get(work.exerciseId) ?? [];
        exerciseVersionCodes.set(work.exerciseId, [...new Set([...versionCodes, ...earlierCodes])]);
      },
    ),
    defineCommand(
      'check exercise',
      2,
      checkInputs,
      async (model, database, { work, isCorrect }) => {
        const { exerciseWork, solvedExerciseIds } = model.expected;
        const id = work.exerciseId;
        const lessonId = model.catalog.lessons[0].id;
        const exercise = { id, lessonId, kind: id === 'challenge' ? 'challenge' : 'lesson' };
        await database.write(recordExerciseAnswer, { exercise, work, isCorrect }, getNow(model));
        addExpectedAnswer(model, { itemId: id, lessonId, source: 'exercise', isCorrect });
        if (id !== 'challenge') setExpectedLastOpened(model, lessonId);
        if (!isCorrect) return;
        if (!exerciseWork.has(id)) exerciseWork.set(id, { work, startedAt: getNow(model) });
        solvedExerciseIds.add(id);
      },
    ),
  ],

  async assertState({ expected }, database) {
    expect(new Set(await database.read(listSolvedExerciseIds))).toEqual(expected.solvedExerciseIds);
    const unsolvedWork = [...expected.exerciseWork.values()]
      .map(({ work }) => work)
      .filter(({ exerciseId }) => !expected.solvedExerciseIds.has(exerciseId));
    expect(new Set(await database.read(listUnsolvedWork))).toEqual(new Set(unsolvedWork));
    const [lastStarted] = [...expected.exerciseWork.values()]
      .filter(({ work }) => work.exerciseId !== 'challenge')
      .sort((left, right) => right.startedAt.getTime() - left.startedAt.getTime());
    for (const exerciseId of EXERCISE_IDS) {
      expect(await database.read(getSavedExerciseState, exerciseId, ['challenge'])).toEqual({
        work: expected.exerciseWork.get(exerciseId)?.work,
        lastMode: exerciseId === 'challenge' ? undefined : lastStarted?.work.mode,
      });
      const versions = await database.read(listVersions, `exercise/${exerciseId}`);
      expect(versions.map(({ code }) => code)).toEqual(
        expected.exerciseVersionCodes.get(exerciseId) ?? [],
      );
    }
  },
};
