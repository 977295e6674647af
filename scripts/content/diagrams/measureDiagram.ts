/** Measurements of rendered pixels, which include strokes, arrowheads and real glyph widths. */
import { Resvg } from '@resvg/resvg-js';

import {
  createRenderOptions,
  DIAGRAM_WIDTH,
  FONT_FILES,
  renderDiagram,
} from '@/scripts/content/diagrams/renderDiagram';

const OVERFLOW_MARGIN = 160;
const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;
/** Lower values are anti-aliasing of a shape that touches the edge. */
const MIN_VISIBLE_ALPHA = 64;

/** resvg draws nothing for a character that the loaded font lacks. */
export function hasGlyph(fontName: keyof typeof FONT_FILES, character: string): boolean {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32"><text x="8" y="20">${character}</text></svg>`;
  const { pixels } = new Resvg(svg, createRenderOptions(32, FONT_FILES[fontName])).render();
  return pixels.some((value) => value > 0);
}

/** Returns the edges of the viewBox that the content overflows. */
export function findOverflowingEdges(svg: string, height: number): string[] {
  const paddedWidth = DIAGRAM_WIDTH + 2 * OVERFLOW_MARGIN;
  const viewBox = [-OVERFLOW_MARGIN, -OVERFLOW_MARGIN, paddedWidth, height + 2 * OVERFLOW_MARGIN];
  const paddedSvg = svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox.join(' ')}"`);
  const { pixels } = renderDiagram(paddedSvg, 'light', paddedWidth);

  const edges = new Set<string>();
  for (let index = 0; index < pixels.length / BYTES_PER_PIXEL; index += 1) {
    if (pixels.readUInt8(index * BYTES_PER_PIXEL + ALPHA_OFFSET) < MIN_VISIBLE_ALPHA) continue;
    const x = (index % paddedWidth) - OVERFLOW_MARGIN;
    const y = Math.floor(index / paddedWidth) - OVERFLOW_MARGIN;
    if (x < 0) edges.add('left');
    if (x >= DIAGRAM_WIDTH) edges.add('right');
    if (y < 0) edges.add('top');
    if (y >= height) edges.add('bottom');
  }
  return [...edges];
}
