import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  createBatchElement,
  createLineElement,
  listTurtleElements,
} from '@/src/python/drawing/elements';
import type { Frame } from '@/src/python/drawing/frame';
import {
  getLastChangeCount,
  getMinLineWidth,
  type Layer,
  splitIntoLayers,
} from '@/src/python/drawing/layers';
import type { Timeline } from '@/src/python/drawing/timeline';
import type { Bounds } from '@/src/python/drawing/types';

import { DrawingSvg } from './DrawingSvg';

interface MarkLayerProps {
  layer: Layer;
  bounds: Bounds;
  commandCount: number;
}

const MarkLayer = memo(function MarkLayer({
  layer,
  bounds,
  commandCount,
}: MarkLayerProps): ReactNode {
  if (commandCount === 0) return null;
  const elements = layer
    .getBatches()
    .map((batch) => createBatchElement(batch, commandCount, getMinLineWidth(bounds)));
  return <DrawingSvg bounds={bounds} elements={elements} />;
});

/** Fills its parent with `frame`. A change of frame renders only the layers that differ. */
export function LayeredDrawing({
  timeline,
  frame,
}: {
  timeline: Timeline;
  frame: Frame;
}): ReactNode {
  const layers = useMemo(() => splitIntoLayers(timeline), [timeline]);
  const { bounds } = timeline;
  const { commandCount, background, partialLine, turtles } = frame;
  const movingElements = [
    partialLine && createLineElement([partialLine], partialLine, getMinLineWidth(bounds)),
    ...turtles.flatMap(listTurtleElements),
  ];
  return (
    <View aria-hidden className="flex-1" style={{ backgroundColor: background }}>
      {layers.map((layer, index) => (
        <MarkLayer
          key={index}
          layer={layer}
          bounds={bounds}
          commandCount={getLastChangeCount(layer, commandCount)}
        />
      ))}
      <DrawingSvg bounds={bounds} elements={movingElements} />
    </View>
  );
}
