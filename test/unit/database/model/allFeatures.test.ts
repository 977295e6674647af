import { attemptModel } from './attempts';
import { dailyModel } from './daily';
import { draftModel } from './drafts';
import { exerciseModel } from './exercises';
import { lessonModel } from './lessons';
import { practiceModel } from './practice';
import { MODEL_TIMEOUT_MS, runModel } from './runModel';
import { settingsModel } from './settings';

jest.setTimeout(MODEL_TIMEOUT_MS);

describe('all features together', () => {
  it('agree with the model through at least 2,500 random actions', async () => {
    const actionCount = await runModel([
      attemptModel,
      dailyModel,
      draftModel,
      exerciseModel,
      lessonModel,
      practiceModel,
      settingsModel,
    ]);

    expect(actionCount).toBeGreaterThanOrEqual(2500);
  });
});
