import { act, screen } from '@testing-library/react-native';

import { DrawingPlayer } from '@/components/code/drawing/DrawingPlayer';
import type { DrawingCommand } from '@/src/python/drawing/types';
import { pressButton } from '@/test/support/interactions';
import { renderComponent } from '@/test/support/renderScreen';

const SLOW_LINE: DrawingCommand[] = [
  ['turtle'],
  ['pen', 0, '#ff0000', null, 1],
  ['line', 0, 100, 0, 0, 60_000],
];

function listPaths() {
  return screen
    .getByRole('img')
    .findAll(({ type }) => String(type) === 'RNSVGPath')
    .map(({ props }) => props.d);
}

it('finishes a long animation after four seconds', async () => {
  await renderComponent(<DrawingPlayer commands={SLOW_LINE} />);
  expect(listPaths()).not.toEqual(['M0 0L100 0']);

  act(() => jest.advanceTimersByTime(4100));

  expect(listPaths()).toEqual(['M0 0L100 0']);
});

it('shows the finished drawing on Skip', async () => {
  await renderComponent(<DrawingPlayer commands={SLOW_LINE} />);

  await pressButton('Skip');

  expect(listPaths()).toEqual(['M0 0L100 0']);
});

it('restarts the animation on Draw again', async () => {
  await renderComponent(<DrawingPlayer commands={SLOW_LINE} />);
  await pressButton('Skip');

  await pressButton('Draw again');

  expect(listPaths()).not.toEqual(['M0 0L100 0']);
});

it('describes the finished drawing while it animates', async () => {
  await renderComponent(<DrawingPlayer commands={[...SLOW_LINE, ['dot', 0, 0, '#000000', 5]]} />);

  expect(screen.getByRole('img', { name: 'Turtle drawing: 1 line, 1 dot.' })).toBeVisible();
});

it('states the limit that truncated the drawing', async () => {
  await renderComponent(<DrawingPlayer commands={[['truncated', 'lines', 30_000]]} />);

  expect(screen.getByText('Drawing cut short: the limit is 30,000 lines and dots.')).toBeVisible();
});

it('enlarges the drawing under the title that the program set', async () => {
  await renderComponent(<DrawingPlayer commands={[['title', 'Race']]} />);

  await pressButton('Enlarge');

  expect(screen.getByRole('heading', { name: 'Race' })).toBeVisible();
});
