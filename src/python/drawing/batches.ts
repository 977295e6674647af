import type { Line, Mark } from './types';

/** Levels of each colour channel, from exact to coarse. */
const LEVEL_COUNTS = [256, 64, 32, 16, 8, 5, 4];

/** Marks that one SVG element draws: a polygon, a label, or lines in the style of the first. */
export type Batch = [Mark, ...Mark[]];

interface LineStyle {
  /** 0xRRGGBB. */
  rgb: number;
  logWidth: number;
}

/** Undefined for a mark that cannot share an element. */
function parseStyle(mark: Mark): LineStyle | undefined {
  if (mark.kind !== 'line' || !mark.stroke) return undefined;
  return { rgb: parseInt(mark.stroke.slice(1), 16), logWidth: Math.log(mark.width) };
}

/** Equal for styles whose channels and widths are equal at the precision of `levelCount`. */
function quantizeStyle({ rgb, logWidth }: LineStyle, levelCount: number): number {
  const red = ((rgb >> 16) * levelCount) >> 8;
  const green = (((rgb >> 8) & 0xff) * levelCount) >> 8;
  const blue = ((rgb & 0xff) * levelCount) >> 8;
  const width = Math.round((logWidth * levelCount) / 2);
  return ((width * 256 + red) * 256 + green) * 256 + blue;
}

function hasSameStyle(line: Line, other: Mark): boolean {
  return other.kind === 'line' && other.stroke === line.stroke && other.width === line.width;
}

function batchConsecutiveLines(marks: Mark[]): Batch[] {
  const batches: Batch[] = [];
  for (const mark of marks) {
    const batch = batches.at(-1);
    if (batch && mark.kind === 'line' && hasSameStyle(mark, batch[0])) batch.push(mark);
    else batches.push([mark]);
  }
  return batches;
}

/** Changes which of two crossing lines is on top, but moves no line past a polygon or a label. */
function batchSimilarLines(
  marks: Mark[],
  styles: (LineStyle | undefined)[],
  levelCount: number,
): Batch[] {
  const batches: Batch[] = [];
  const openBatches = new Map<number, Batch>();
  marks.forEach((mark, index) => {
    const style = styles[index];
    const key = style && quantizeStyle(style, levelCount);
    const openBatch = key === undefined ? undefined : openBatches.get(key);
    if (openBatch) {
      openBatch.push(mark);
      return;
    }
    const batch: Batch = [mark];
    batches.push(batch);
    if (key === undefined) openBatches.clear();
    else openBatches.set(key, batch);
  });
  return batches;
}

/**
 * Groups `allMarks` into batches, from the bottom up. The result is exact if its lines need at most
 * `maxLineBatchCount` batches. Otherwise their styles are quantised more coarsely until they do.
 */
export function batchMarks(allMarks: Mark[], maxLineBatchCount: number): Batch[] {
  const marks = allMarks.filter((mark) => mark.kind !== 'line' || mark.stroke);
  // Each polygon or label has a batch, and starts another for the lines above it.
  const maxBatchCount = maxLineBatchCount + 2 * marks.filter(({ kind }) => kind !== 'line').length;
  let batches = batchConsecutiveLines(marks);
  if (batches.length <= maxBatchCount) return batches;
  const styles = marks.map(parseStyle);
  for (const levelCount of LEVEL_COUNTS) {
    batches = batchSimilarLines(marks, styles, levelCount);
    if (batches.length <= maxBatchCount) break;
  }
  return batches;
}
