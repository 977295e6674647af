import * as fc from 'fast-check';

import { openTestDatabase, type TestDatabase } from '@/test/support/testDatabase';

import { answerModel } from './answers';
import { APP_COMMANDS, CATALOGS } from './app';
import { attemptModel } from './attempts';
import { createExpectedProgress, type FeatureModel, type Model } from './command';
import { dailyModel } from './daily';
import { exerciseModel } from './exercises';
import { lessonModel } from './lessons';
import { placementModel } from './placements';
import { practiceModel } from './practice';
import { programModel } from './programs';
import { settingsModel } from './settings';
import { listWriteNames } from '../repositoryWrites';

const MIN_RUNS_PER_COMMAND = 20;

/** The app calls these only from other writes. */
const NESTED_WRITE_NAMES = [
  'addVersion',
  'insertAnswerEvents',
  'markExerciseSolved',
  'recordAnswers',
  'scheduleLessonReview',
  'updatePracticeCards',
];

const FEATURES = [
  answerModel,
  attemptModel,
  dailyModel,
  programModel,
  exerciseModel,
  lessonModel,
  placementModel,
  practiceModel,
  settingsModel,
];

const appModel: FeatureModel = {
  commands: APP_COMMANDS,
  async assertState(model, database) {
    for (const feature of FEATURES) await feature.assertState(model, database);
  },
};

function createModel(): Model {
  return {
    catalog: CATALOGS[0],
    // Two days before the leap day of 2024.
    dayIndex: 57,
    commandIndex: 0,
    expected: createExpectedProgress(),
    expectedSettings: {},
  };
}

/** Returns weighted arbitraries of the feature's commands, which count their runs in `runCounts`. */
function createArbitraries(
  { commands, assertState }: FeatureModel,
  runCounts: Record<string, number>,
) {
  return commands.map(({ name, weight, inputs, run, check = () => true }) => {
    runCounts[name] = 0;
    const arbitrary = inputs.map((input): fc.AsyncCommand<Model, TestDatabase> => ({
      check,
      async run(model, database) {
        await run(model, database, input);
        await assertState(model, database);
        model.commandIndex += 1;
        runCounts[name] += 1;
      },
      toString: () => `${name} ${fc.stringify(input)}`,
    }));
    return { weight, arbitrary };
  });
}

describe('the repositories', () => {
  it('agree with an in-memory model through random command sequences', async () => {
    const runCounts: Record<string, number> = {};
    const calledWriteNames = new Set(NESTED_WRITE_NAMES);
    const arbitraries = [...FEATURES, appModel].flatMap((feature) =>
      createArbitraries(feature, runCounts),
    );
    const sequences = fc.commands([fc.oneof(...arbitraries)], { maxCommands: 150, size: 'max' });

    await fc.assert(
      fc.asyncProperty(sequences, async (commands) => {
        const model = createModel();
        const database = await openTestDatabase();
        const writeSpy = jest.spyOn(database, 'write');
        await fc.asyncModelRun(() => ({ model, real: database }), commands);
        await appModel.assertState(model, database);
        await database.close();
        for (const [write] of writeSpy.mock.calls) calledWriteNames.add(write.name);
      }),
      { seed: 1, numRuns: 36 },
    );

    expect(Object.entries(runCounts).filter(([, count]) => count < MIN_RUNS_PER_COMMAND)).toEqual(
      [],
    );
    expect(listWriteNames().filter((name) => !calledWriteNames.has(name))).toEqual([]);
  });
});
