import * as fc from 'fast-check';

import { openTestDatabase } from '@/test/support/testDatabase';

import { createExpectedProgress, type FeatureModel, type ModelContext } from './action';
import { APP_ACTIONS, CATALOGS } from './app';

export const MODEL_TIMEOUT_MS = 300_000;

type Step = [name: string, input: unknown];

function createSteps(actions: FeatureModel['actions']): fc.Arbitrary<Step> {
  return fc.oneof(
    ...actions.map(({ name, weight, inputs }) => ({
      weight,
      arbitrary: fc.tuple(fc.constant(name), inputs),
    })),
  );
}

/** Runs `steps` on a new database, and returns the names of the actions that were applied. */
async function runSteps(models: FeatureModel[], steps: Step[]) {
  const context: ModelContext = {
    database: await openTestDatabase(),
    catalog: CATALOGS[0],
    // Two days before the leap day of 2024.
    dayIndex: 57,
    actionIndex: 0,
    expected: createExpectedProgress(),
    expectedSettings: {},
  };
  const appliedNames: string[] = [];
  for (const [name, input] of steps) {
    const owner = models.find(({ actions }) => actions.some((action) => action.name === name));
    const { applyAction } = (owner?.actions ?? APP_ACTIONS).find((action) => action.name === name);
    if ((await applyAction(context, input)) === 'skipped') continue;
    for (const model of owner ? [owner] : models) await model.assertState(context);
    appliedNames.push(name);
    context.actionIndex += 1;
  }
  for (const model of models) await model.assertState(context);
  await context.database.close();
  return appliedNames;
}

/**
 * Checks random sequences of the actions of `models` and APP_ACTIONS, and that every kind of action
 * occurred. Returns the number of applied actions.
 */
export async function runModel(models: FeatureModel[]) {
  const actions = models.flatMap((model) => model.actions);
  const steps = fc.oneof(
    { weight: 7, arbitrary: createSteps(actions) },
    { weight: 1, arbitrary: createSteps(APP_ACTIONS) },
  );
  const appliedNames: string[] = [];
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { maxLength: 100, size: 'max' }), async (sequence) => {
      appliedNames.push(...(await runSteps(models, sequence)));
    }),
    { seed: 1, numRuns: 65, unbiased: true },
  );
  expect(new Set(appliedNames)).toEqual(
    new Set([...actions, ...APP_ACTIONS].map(({ name }) => name)),
  );
  return appliedNames.length;
}
