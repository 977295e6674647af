import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaygroundScreen } from '@/components/features/playground/PlaygroundScreen';
import { PLAYGROUND_TAB_ROUTE } from '@/dev/tabRoutes';
import { getEditor, typeCode } from '@/test/support/editor';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';
import { getLastScrollOffset, mockNextMeasurement } from '@/test/support/scrolling';
import { advanceTime } from '@/test/support/time';

/** The event bubbles to the nearest ancestor of `element` that has an `onLayout`. */
function emitLayout(element: ReturnType<typeof getEditor>, layout: { y: number; height: number }) {
  fireEvent(element, 'layout', { nativeEvent: { layout } });
}

/** Runs a program in a scroll view of 700 pt, with the result section at y = 400. */
async function runWithLayout(heights: { output: number; result: number }) {
  await typeCode('print(sum(range(5)))');
  emitLayout(getEditor(), { y: 0, height: 700 });
  emitLayout(screen.getByRole('button', { name: 'Run' }), { y: 400, height: heights.result });
  emitLayout(screen.getByRole('heading', { name: 'Output' }), { y: 56, height: heights.output });
  await pressButton('Run');
}

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

beforeEach(() => {
  setFontScale(1);
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, right: 0, bottom: 34, left: 0 });
});

it('scrolls the end of long output above the tab bar', async () => {
  await renderApp({ route: PLAYGROUND_TAB_ROUTE });

  await runWithLayout({ output: 364, result: 420 });

  expect(getLastScrollOffset()).toBe(181);
});

it('scrolls the end of long output above the home indicator', async () => {
  await renderScreen(PlaygroundScreen, { params: { code: 'pass' } });

  await runWithLayout({ output: 364, result: 420 });

  expect(getLastScrollOffset()).toBe(166);
});

it('keeps the code in view when the result section is tall', async () => {
  await renderScreen(PlaygroundScreen, { params: { code: 'pass' } });

  await runWithLayout({ output: 100, result: 900 });

  expect(getLastScrollOffset()).toBe(134);
});

it('fills the viewport with a tall result section at 200% text', async () => {
  setFontScale(2);
  await renderScreen(PlaygroundScreen, { params: { code: 'pass' } });

  await runWithLayout({ output: 100, result: 900 });

  expect(getLastScrollOffset()).toBe(388);
});

describe('after an error', () => {
  beforeEach(async () => {
    await renderScreen(PlaygroundScreen, { params: { code: 'print(1 / 0)' } });
    await pressButton('Run');
  });

  it('shows the hint before the traceback', () => {
    const [firstHeading] = screen.getAllByRole('heading', { name: /^(Output|What went wrong)$/ });

    expect(firstHeading).toHaveTextContent('What went wrong');
  });

  it('repeats the line of the error in the hint', () => {
    expect(screen.getByRole('button', { name: 'Go to line 1' })).toHaveTextContent(
      /print\(1 \/ 0\)$/,
    );
  });

  it('scrolls back to the editor from the hint', async () => {
    emitLayout(getEditor(), { y: 0, height: 700 });
    fireEvent.scroll(screen.getByText('What went wrong'), {
      nativeEvent: { contentOffset: { y: 444 } },
    });
    mockNextMeasurement({ top: 100, height: 200 });

    await pressButton('Go to line 1');
    await advanceTime(16);

    expect(getLastScrollOffset()).toBe(88);
  });

  it('removes the line from the hint after an edit', async () => {
    await typeCode('pass\nprint(1 / 0)');

    expect(screen.queryByText('Go to line 1')).toBeNull();
  });

  it.each([
    ["scrolls no further than the run's status under a short hint", 170, 24],
    ["scrolls the run's status under a long hint into view", 364, 218],
    ['scrolls to the start of a hint that is taller than the viewport', 800, 444],
  ])('%s', async (_title, height, expectedOffset) => {
    emitLayout(getEditor(), { y: 0, height: 700 });
    emitLayout(screen.getByRole('button', { name: 'Run' }), { y: 400, height: 1200 });
    emitLayout(screen.getByRole('heading', { name: 'What went wrong' }), { y: 56, height });

    await pressButton('Run');

    expect(getLastScrollOffset()).toBe(expectedOffset);
  });
});
