import { attemptModel } from './attempts';
import { MODEL_TIMEOUT_MS, runModel } from './runModel';

jest.setTimeout(MODEL_TIMEOUT_MS);

describe('test attempts', () => {
  it('agree with the model through at least 2,500 random actions', async () => {
    const actionCount = await runModel([attemptModel]);

    expect(actionCount).toBeGreaterThanOrEqual(2500);
  });
});
