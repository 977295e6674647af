import { dailyModel } from './daily';
import { practiceModel } from './practice';
import { MODEL_TIMEOUT_MS, runModel } from './runModel';

jest.setTimeout(MODEL_TIMEOUT_MS);

describe('daily answers, streaks and practice', () => {
  it('agree with the model through at least 2,500 random actions', async () => {
    const actionCount = await runModel([dailyModel, practiceModel]);

    expect(actionCount).toBeGreaterThanOrEqual(2500);
  });
});
