import { draftModel } from './drafts';
import { exerciseModel } from './exercises';
import { lessonModel } from './lessons';
import { MODEL_TIMEOUT_MS, runModel } from './runModel';

jest.setTimeout(MODEL_TIMEOUT_MS);

describe('lessons, exercises and drafts', () => {
  it('agree with the model through at least 2,500 random actions', async () => {
    const actionCount = await runModel([draftModel, exerciseModel, lessonModel]);

    expect(actionCount).toBeGreaterThanOrEqual(2500);
  });
});
