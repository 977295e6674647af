import { screen } from '@testing-library/react-native';

import { StaticDrawing } from '@/components/code/drawing/StaticDrawing';
import { PLAYGROUND_TAB_ROUTE } from '@/dev/tabRoutes';
import { typeCode } from '@/test/support/editor';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

it.each([
  ['keeps its drawing after a run that fails', 'print(1 / 0)', '#ff0000'],
  ['is cleared by a run that finishes without one', 'pass', undefined],
])('a thumbnail in My programs %s', async (_name, lastCode, expectedBackground) => {
  const { pythonRunner } = await renderApp({ route: PLAYGROUND_TAB_ROUTE });
  pythonRunner.setResult('draw()', { drawing: [['background', '#ff0000']] });

  for (const code of ['draw()', lastCode]) {
    await typeCode(code);
    await pressButton('Run');
  }
  await pressButton('My programs');

  expect(screen.UNSAFE_queryByType(StaticDrawing.type)?.props.picture.background).toBe(
    expectedBackground,
  );
});
