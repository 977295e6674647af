import { getFrameAfter, getFrameAtTime } from '@/src/python/drawing/frame';
import { createPicture, getLastChangeCount, splitIntoLayers } from '@/src/python/drawing/layers';
import { createThumbnail } from '@/src/python/drawing/thumbnail';
import { createTimeline } from '@/src/python/drawing/timeline';
import type { DrawingCommand } from '@/src/python/drawing/types';

const RED_TURTLE: DrawingCommand[] = [['turtle'], ['pen', 0, '#ff0000', '#ff0000', 2]];

function createSpiral(lineCount: number, getColor: (index: number) => string): DrawingCommand[] {
  const lines = Array.from({ length: lineCount }, (_, index): DrawingCommand[] => [
    ['pen', 0, getColor(index), null, 2],
    ['line', 0, (20 + index / 40) * Math.cos(index), (20 + index / 40) * Math.sin(index), 0, 1],
  ]);
  return [['turtle'], ...lines.flat()];
}

function getScatteredColor(index: number) {
  return `#${((index * 2654435761) % 0x1000000).toString(16).padStart(6, '0')}`;
}

function listPaths(commands: DrawingCommand[]) {
  const timeline = createTimeline(commands);
  const { elements } = createPicture(timeline, getFrameAfter(timeline));
  return elements.filter((element) => element.kind === 'path');
}

it('gives a polygon without points an empty path', () => {
  const polygon = { points: [], fill: '#ff0000', stroke: null, width: 1 };

  expect(listPaths([['polygon', polygon, 0]])).toMatchObject([{ pathData: '' }]);
});

describe('bounds', () => {
  it('fits a drawing with a margin, and pads its shorter dimension', () => {
    const { bounds } = createTimeline([...RED_TURTLE, ['line', 0, 998, 0, 0, 1]]);

    expect(bounds).toEqual({ left: -61, top: -110, right: 1059, bottom: 110 });
  });

  it('excludes what lies outside the window', () => {
    const { bounds } = createTimeline([
      ...RED_TURTLE,
      ['window', [-499, -499], [499, 499]],
      ['line', 0, 9000, 0, 0, 1],
    ]);

    expect(bounds.right).toBe(529);
  });

  it('includes a visible turtle that draws nothing', () => {
    const { bounds } = createTimeline([
      ...RED_TURTLE,
      ['shape', 0, [{ points: [[10, 0]], width: 1 }]],
      ['move', 0, 500, 0, 0, 1],
    ]);

    expect(bounds).toEqual({ left: 390, top: -110, right: 610, bottom: 110 });
  });
});

describe('frames', () => {
  it('positions the turtle at the end of an unfinished line', () => {
    const timeline = createTimeline([...RED_TURTLE, ['line', 0, 100, 0, 0, 400]]);

    expect(getFrameAtTime(timeline, 100)).toMatchObject({
      partialLine: { start: [0, 0], end: [25, 0] },
      turtles: [{ position: [25, 0] }],
    });
  });

  it('has a white background until the program sets another', () => {
    const timeline = createTimeline([['background', '#000000']]);

    expect([0, 1].map((count) => getFrameAfter(timeline, count).background)).toEqual([
      '#ffffff',
      '#000000',
    ]);
  });
});

describe('layers', () => {
  it('keeps the colour and order of each of 1,000 lines', () => {
    const colors = Array.from({ length: 1000 }, (_, index) => getScatteredColor(index));

    expect(listPaths(createSpiral(1000, getScatteredColor)).map(({ stroke }) => stroke)).toEqual(
      colors,
    );
  });

  it('draws 10,000 lines of one colour as eight elements', () => {
    expect(listPaths(createSpiral(10_000, () => '#000000'))).toHaveLength(8);
  });

  it('draws all of 10,000 lines with a colour each in at most 1,000 elements', () => {
    const paths = listPaths(createSpiral(10_000, getScatteredColor));

    expect(paths.length).toBeLessThanOrEqual(1000);
    expect(paths.flatMap(({ pathData }) => pathData.match(/L/g))).toHaveLength(10_000);
  });

  it('changes only the layer that is being drawn', () => {
    const layers = splitIntoLayers(createTimeline(createSpiral(750, () => '#000000')));

    expect(layers.map((layer) => getLastChangeCount(layer, 801))).toEqual([501, 801, 0]);
  });
});

describe('createThumbnail', () => {
  it('rounds and thickens the lines of a small drawing', () => {
    expect(createThumbnail([...RED_TURTLE, ['line', 0, 99.6, 0, 0, 1]]).elements).toEqual([
      { kind: 'path', pathData: 'M0 0L100 0', fill: null, stroke: '#ff0000', width: 3 },
    ]);
  });

  it('reduces 10,000 lines with a colour each to under 20 kB', () => {
    const thumbnail = createThumbnail(createSpiral(10_000, getScatteredColor));

    expect(JSON.stringify(thumbnail).length).toBeLessThan(20_000);
  });
});
