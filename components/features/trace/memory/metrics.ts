import type { NameNode } from '@/src/python/trace/memoryDiagram';
import type { EntryNode, ValueNode } from '@/src/python/trace/valueNodes';

import { formatEntryLabel, hasItems } from './objectNodes';

export const FONT_SIZE = 13;
export const LINE_HEIGHT = 18;
export const STROKE_WIDTH = 2;
export const ARROW_LENGTH = 26;
export const ARROWHEAD_LENGTH = 10;
export const NAME_GAP = 6;
export const TYPE_LABEL_GAP = 8;
export const WRAP_TOLERANCE = 1;

/** The width of the margin for each connector. */
export const CONNECTOR_SPACING = 10;

const MIN_CELLS_PER_LINE = 5;

/** Roboto Mono advances 0.6 em for each character. */
const CHARACTER_WIDTH = 0.6 * FONT_SIZE;

/** The horizontal padding and border of a pill, cell or box, on both sides together. */
const BOX_INSET = 20;

const RESERVED_VALUE_WIDTH = 220;
const MAX_UNUSED_WIDTH = 140;

/** Returns the part of `rowWidth` that values do not need, which lengthens the arrows. */
export function getUnusedWidth(rowWidth: number, textScale: number): number {
  return Math.min(rowWidth - RESERVED_VALUE_WIDTH * textScale, MAX_UNUSED_WIDTH);
}

export function getNameHeight(textScale: number): number {
  return Math.ceil((LINE_HEIGHT * textScale) / 2) * 2 + 12;
}

export function estimateTextWidth(text: string, textScale: number): number {
  return Math.ceil(text.length * CHARACTER_WIDTH * textScale);
}

export function estimateNamesWidth(names: NameNode[], textScale: number): number {
  return Math.max(24, ...names.map(({ text }) => estimateTextWidth(text, textScale))) + BOX_INSET;
}

function estimateEntryWidth({ value }: EntryNode, textScale: number): number {
  return value.type === 'scalar'
    ? estimateTextWidth(value.text.padEnd(2), textScale) + BOX_INSET
    : estimateValueWidth(value, textScale);
}

/** Returns the minimum legible width of `node`. Its box wraps to fit any width. */
export function estimateValueWidth(node: ValueNode, textScale: number): number {
  // None is drawn without its type.
  if (node.typeName === 'NoneType') return estimateTextWidth('None', textScale) + BOX_INSET;
  if (node.type !== 'object') {
    const text = node.type === 'scalar' ? node.text : 'same';
    const textWidth =
      estimateTextWidth(node.typeName, textScale) + estimateTextWidth(text, textScale);
    return textWidth + TYPE_LABEL_GAP + WRAP_TOLERANCE + BOX_INSET;
  }
  const texts = [node.typeName, node.text ?? '', ...(node.methodNames ?? [])];
  const widths = texts.map((text) => estimateTextWidth(text, textScale));
  const entryWidths = node.entries.map((entry) => estimateEntryWidth(entry, textScale));
  if (hasItems(node)) {
    const cellWidths = entryWidths.filter(
      (_, index) => node.entries[index]?.value.type !== 'object',
    );
    widths.push(
      ...entryWidths,
      cellWidths.slice(0, MIN_CELLS_PER_LINE).reduce((sum, width) => sum + width, 0),
    );
  } else {
    const labelWidths = node.entries.map((entry) =>
      estimateTextWidth(`${formatEntryLabel(entry)} `, textScale),
    );
    widths.push(Math.max(0, ...labelWidths) + Math.max(0, ...entryWidths));
  }
  return Math.max(...widths) + BOX_INSET;
}
