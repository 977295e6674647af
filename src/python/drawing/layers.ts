/**
 * On a phone, each SVG element is a native view, and any change redraws its whole `Svg` in software
 * into a bitmap. A drawing is therefore split into a few stacked layers of few elements each, so that
 * a frame of its animation redraws one layer.
 */
import { type Batch, batchMarks } from './batches';
import { getLongestSide } from './bounds';
import { createBatchElement, listTurtleElements } from './elements';
import type { Frame } from './frame';
import { countUpTo } from './history';
import type { Timeline } from './timeline';
import type { Bounds, Mark, Picture } from './types';

/** The bitmap of a layer takes about 4 MB. */
const MAX_LAYER_COUNT = 8;
const MIN_LAYER_MARK_COUNT = 250;

/** Shared by all layers. */
const MAX_LINE_ELEMENT_COUNT = 1_000;

/** A fraction of the drawing's size. Keeps the lines of a very large drawing visible. */
const MIN_LINE_WIDTH_RATIO = 1 / 600;

export interface Layer {
  /** Computed at the first call, which spreads the work over the animation. */
  getBatches: () => Batch[];
  /** The command counts at which a mark of the layer appears or is erased, in ascending order. */
  changeCounts: number[];
}

export function getMinLineWidth(bounds: Bounds): number {
  return getLongestSide(bounds) * MIN_LINE_WIDTH_RATIO;
}

function createLayer(marks: Mark[], maxLineBatchCount: number): Layer {
  let batches: Batch[] | undefined;
  return {
    getBatches: () => (batches ??= batchMarks(marks, maxLineBatchCount)),
    changeCounts: marks
      .map(({ shownAt }) => shownAt)
      .concat(marks.map(({ erasedAt }) => erasedAt).filter(Number.isFinite))
      .sort((first, second) => first - second),
  };
}

export function splitIntoLayers({ marks }: Timeline): Layer[] {
  const markCount = Math.max(MIN_LAYER_MARK_COUNT, Math.ceil(marks.length / MAX_LAYER_COUNT));
  const layerCount = Math.ceil(marks.length / markCount);
  return Array.from({ length: layerCount }, (_, index) =>
    createLayer(
      marks.slice(index * markCount, (index + 1) * markCount),
      MAX_LINE_ELEMENT_COUNT / layerCount,
    ),
  );
}

/** Returns the lowest command count at which `layer` looks as it does at `commandCount`, or 0. */
export function getLastChangeCount({ changeCounts }: Layer, commandCount: number): number {
  return changeCounts[countUpTo(changeCounts, commandCount) - 1] ?? 0;
}

/** Flattens the layers and turtles of `frame`. */
export function createPicture(timeline: Timeline, frame: Frame): Picture {
  const { bounds } = timeline;
  const markElements = splitIntoLayers(timeline)
    .flatMap((layer) => layer.getBatches())
    .flatMap(
      (batch) => createBatchElement(batch, frame.commandCount, getMinLineWidth(bounds)) ?? [],
    );
  const elements = markElements.concat(frame.turtles.flatMap(listTurtleElements));
  return { bounds, background: frame.background, elements };
}
