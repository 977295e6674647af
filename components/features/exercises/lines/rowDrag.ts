/** A row that is being dragged, and its vertical distance from its resting position. */
export interface RowDrag {
  index: number;
  offset: number;
}

/** Limits `offset`, so that the row at `index` stays inside the list. */
export function clampDragOffset(rowHeights: number[], { index, offset }: RowDrag): number {
  'worklet';
  const heightAbove = rowHeights.slice(0, index).reduce((sum, height) => sum + height, 0);
  const heightBelow = rowHeights.slice(index + 1).reduce((sum, height) => sum + height, 0);
  return Math.min(Math.max(offset, -heightAbove), heightBelow);
}

/** The dragged row passes another once it has covered half of that row's height. */
export function findDropIndex(rowHeights: number[], { index, offset }: RowDrag): number {
  'worklet';
  const step = offset < 0 ? -1 : 1;
  let dropIndex = index;
  let distance = Math.abs(offset);
  let nextHeight = rowHeights[dropIndex + step];
  while (nextHeight !== undefined && distance > nextHeight / 2) {
    distance -= nextHeight;
    dropIndex += step;
    nextHeight = rowHeights[dropIndex + step];
  }
  return dropIndex;
}

/** Returns how far the row at `rowIndex` moves to leave a gap for the dragged row. */
export function getRowShift(rowHeights: number[], drag: RowDrag, rowIndex: number): number {
  'worklet';
  const dropIndex = findDropIndex(rowHeights, drag);
  const draggedHeight = rowHeights[drag.index] ?? 0;
  if (drag.index < rowIndex && rowIndex <= dropIndex) return -draggedHeight;
  return dropIndex <= rowIndex && rowIndex < drag.index ? draggedHeight : 0;
}
