import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import { predictionTask, renderTasks } from '@/test/support/sampleTasks';

async function submitPrediction(text) {
  fireEvent.changeText(screen.getByLabelText('Type the output'), text);
  await pressButton('Check');
}

describe('Predict', () => {
  it('says what Python writes after an inexact correct prediction', async () => {
    await renderTasks([predictionTask]);

    await submitPrediction('[1,2]');

    expect(screen.getByText('Python writes it like this: [1, 2]')).toBeVisible();
  });

  it('shows the hint instead of the output after an incorrect prediction', async () => {
    await renderTasks([predictionTask]);

    await submitPrediction('[3]');

    expect(screen.getByText('The hint.')).toBeVisible();
    expect(screen.queryByText('[1, 2]')).toBeNull();
  });

  it('does not grade a blank prediction', async () => {
    await renderTasks([predictionTask]);

    await submitPrediction(' ');

    expect(screen.queryByText('The hint.')).toBeNull();
  });

  it('restores a stored incorrect prediction to the field', async () => {
    await renderTasks([predictionTask], { response: '[3]', isCorrect: false });

    expect(screen.getByLabelText('Type the output')).toHaveDisplayValue('[3]');
  });

  it('shows the output for a stored Show me', async () => {
    await renderTasks([predictionTask], { response: null, isCorrect: false });

    expect(screen.getByText('[1, 2]')).toBeVisible();
  });
});
