import { act, screen } from '@testing-library/react-native';

import { CodeExample } from '@/components/lesson/CodeExample';
import { pressButton } from '@/test/support/interactions';
import { createTestServices, flushUpdates } from '@/test/support/renderApp';
import { renderComponent } from '@/test/support/renderScreen';

async function renderExamples(altTexts, startBehavior) {
  const services = createTestServices();
  services.pythonRunner.setStartBehavior(startBehavior);
  const examples = altTexts.map((drawingAltText) => (
    <CodeExample
      key={drawingAltText}
      block={{ type: 'code', language: 'python', code: 'import turtle', drawingAltText }}
    />
  ));
  return renderComponent(examples, { services });
}

describe('the drawing of an example', () => {
  it('loads for every example once Python has started', async () => {
    const { pythonRunner } = await renderExamples(['A square', 'A star'], 'hang');

    act(() => pythonRunner.setStartBehavior('succeed'));
    await flushUpdates();

    expect(screen.getAllByRole('img', { busy: false })).toHaveLength(2);
  });

  it('loads on Retry after Python fails to start', async () => {
    const { pythonRunner } = await renderExamples(['A square'], 'fail');

    pythonRunner.setStartBehavior('succeed');
    await pressButton('Retry');

    expect(screen.getByRole('img', { name: 'A square' })).not.toBeBusy();
  });
});
