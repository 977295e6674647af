import { screen } from '@testing-library/react-native';

import { OutputComparison } from '@/components/code/OutputComparison';
import { renderComponent } from '@/test/support/renderScreen';

function renderComparison(expectedOutput, actualOutput) {
  return renderComponent(
    <OutputComparison
      expectedLabel="Expected"
      expectedOutput={expectedOutput}
      actualLabel="Actual"
      actualOutput={actualOutput}
    />,
  );
}

describe('OutputComparison', () => {
  it('draws an unexpected space as a symbol with a legend', async () => {
    await renderComparison('a!', 'a !');

    expect(screen.getByText('a·!')).toBeVisible();
    expect(
      screen.getByText('Each · is a space', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('names the difference for a screen reader', async () => {
    await renderComparison('a!', 'a !');

    expect(screen.getByLabelText('a !. Should not be there: 1 space')).toBeVisible();
  });

  it('states the line counts when they differ', async () => {
    await renderComparison('a\nb', 'a');

    expect(screen.getByText('Expected · 2 lines')).toBeVisible();
    expect(screen.getByText('Actual · 1 line')).toBeVisible();
  });

  it('shows a placeholder for empty output', async () => {
    await renderComparison('a', '');

    expect(screen.getByText('Nothing')).toBeVisible();
  });
});
