import { render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { WrappedCode } from '@/components/code/WrappedCode';
import { MarkdownText } from '@/components/markdown/MarkdownText';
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
