import { render, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import { Dimensions, Platform, StyleSheet } from 'react-native';

import { WrappedCode } from '@/components/code/WrappedCode';
import { MarkdownText } from '@/components/markdown/MarkdownText';
import { Badge } from '@/components/ui/Badge';
import { renderComponent } from '@/test/support/renderScreen';

function setDisplay(system: 'android' | 'ios', metrics: { scale: number; fontScale: number }) {
  jest.replaceProperty(Platform, 'OS', system);
  Dimensions.set({ window: { width: 390, height: 844, ...metrics } });
}

/** Renders a long line at code size 14 in 253 pt, and returns the length of its first row. */
async function getColumnCount() {
  await renderComponent(<WrappedCode code={'x'.repeat(40)} width={253} />);
  return screen.getByText(/^x/).props.children.indexOf('\n');
}

describe('WrappedCode', () => {
  it('fills the width at the default text size', async () => {
    setDisplay('ios', { scale: 3, fontScale: 1 });

    expect(await getColumnCount()).toBe(30);
  });

  it('counts columns at 200% when iOS reports a larger fontScale', async () => {
    setDisplay('ios', { scale: 3, fontScale: 3.57 });

    expect(await getColumnCount()).toBe(15);
  });

  it('allows for Android rounding the font size up to a whole pixel', async () => {
    setDisplay('android', { scale: 2.625, fontScale: 1 });

    expect(await getColumnCount()).toBe(29);
  });

  it('allows for Android scaling size 14 to 22 at 150%', async () => {
    setDisplay('android', { scale: 2, fontScale: 1.5 });

    expect(await getColumnCount()).toBe(19);
  });
});

describe('MarkdownTable', () => {
  it('sizes a column for 200% when iOS reports a larger fontScale', () => {
    setDisplay('ios', { scale: 3, fontScale: 3.57 });

    render(<MarkdownText source={'| Key |\n| - |\n| a |'} />);

    expect(screen.getByText('Key')).toHaveStyle({ flexBasis: 62.504 });
  });
});

describe('inline code at 200%', () => {
  it.each([
    { result: 'doubles a word that fits the line', wordLength: 10, expectedSize: 14.7 },
    {
      result: 'enlarges a longer word until it fills the line',
      wordLength: 20,
      expectedSize: 11.3,
    },
    { result: 'draws no word below its size at 100%', wordLength: 60, expectedSize: 7.4 },
  ])('$result', ({ wordLength, expectedSize }) => {
    setDisplay('ios', { scale: 3, fontScale: 2 });

    render(<MarkdownText source={`Call \`${'x'.repeat(wordLength)}\`.`} />);

    const { fontSize } = StyleSheet.flatten(screen.getByText(/^x+$/).props.style);
    expect(fontSize).toBeCloseTo(expectedSize, 1);
  });
});

describe('Badge', () => {
  it('scales its icon as far as its text', () => {
    setDisplay('ios', { scale: 3, fontScale: 3.57 });

    render(<Badge label="Passed" tone="primary" icon={Check} />);

    expect(screen.UNSAFE_getByType(Check).props.size).toBe(26);
  });
});
