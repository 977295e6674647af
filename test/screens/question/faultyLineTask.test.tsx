import { screen } from '@testing-library/react-native';

import { pressButton, pressByRole } from '@/test/support/interactions';
import { faultyLineTask, renderTasks } from '@/test/support/sampleTasks';

describe('Find the bug', () => {
  it('rejects a line that is not the faulty one', async () => {
    await renderTasks([faultyLineTask]);

    await pressButton(/^Line 2/);

    expect(screen.getByText('Line 2 doesn’t need to change.')).toBeVisible();
  });

  it('removes the feedback on a rejected line once the faulty line is selected', async () => {
    await renderTasks([faultyLineTask], { response: 2, isCorrect: false });

    await pressButton(/^Line 1/);

    expect(screen.queryByRole('heading', { name: 'Not yet' })).toBeNull();
  });

  it('shows the output of an incorrect repair', async () => {
    const { pythonRunner } = await renderTasks([faultyLineTask]);
    pythonRunner.setResult('x = 8\nprint(x)', { stdout: '8\n' });

    await pressButton(/^Line 1/);
    await pressByRole('radio', 'A: x equals 8');

    expect(screen.getByText('8')).toBeVisible();
  });

  it('shows the correct repair in the program', async () => {
    const { pythonRunner } = await renderTasks([faultyLineTask]);
    pythonRunner.setResult('x = 7\nprint(x)', { stdout: '7\n' });

    await pressButton(/^Line 1/);
    await pressByRole('radio', 'B: x equals 7');

    expect(screen.getByLabelText('Line 1, after the fix: x equals 7')).toBeVisible();
  });

  it('shows a stored incorrect repair', async () => {
    await renderTasks([faultyLineTask], { response: 'x = 8', isCorrect: false });

    expect(screen.getByRole('radio', { name: 'A: x equals 8, incorrect answer' })).toBeChecked();
  });

  it('shows indentation as dots when a repair changes it', async () => {
    await renderTasks([{ ...faultyLineTask, repairs: ['  x = 7', 'x = 7'] }]);

    await pressButton(/^Line 1/);

    expect(screen.getByText('··x = 7')).toBeVisible();
  });
});
