import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { DrawingComparison } from '@/components/code/drawing/DrawingComparison';
import { FailedCase } from '@/components/features/exercises/results/FailedCase';
import { decodeDrawing } from '@/src/python/drawing/encoding';
import { pressButton } from '@/test/support/interactions';
import { renderComponent } from '@/test/support/renderScreen';

const EXPECTED_DRAWING = { altText: 'A flat line.', encodedDrawing: 'line #000000 0 0,0 100,0' };

it('asks for a run before there is a drawing', async () => {
  await renderComponent(<DrawingComparison expectedDrawing={EXPECTED_DRAWING} />);

  expect(screen.getByText('Run your code to see your picture.')).toBeVisible();
});

it('centres both pictures at the scale of the larger', async () => {
  const drawing = decodeDrawing('line #000000 0 1,0 499,0');

  await renderComponent(<DrawingComparison expectedDrawing={EXPECTED_DRAWING} drawing={drawing} />);

  const viewBoxes = screen.root
    .findAll(({ type }) => String(type).startsWith('RNSVGSvgView'))
    .map(({ props }) => [props.minX, props.vbWidth]);
  expect(viewBoxes).toContainEqual([-230, 560]);
  expect(viewBoxes).toContainEqual([-30, 560]);
});

it('enlarges a picture on a tap', async () => {
  await renderComponent(<DrawingComparison expectedDrawing={EXPECTED_DRAWING} />);

  await pressButton('Target: A flat line.');

  expect(screen.getByRole('img', { name: 'A flat line.' })).toBeOnTheScreen();
});

it.each([
  ['repeats the pictures of a failed first case in a short window', 568, 1],
  ['omits the pictures of a failed first case in a tall window', 844, 0],
])('%s', async (_title, height, expectedCount) => {
  Dimensions.set({ window: { width: 320, height, scale: 2, fontScale: 1 } });

  await renderComponent(
    <FailedCase
      failure={{
        caseIndex: 0,
        exerciseCase: { expectedDrawing: EXPECTED_DRAWING },
        caseResult: { passed: false, actualOutput: '', programOutput: '' },
      }}
    />,
  );

  expect(screen.queryAllByRole('button', { name: /^Target/ })).toHaveLength(expectedCount);
});
