/** Usage: npm run content:diagrams -- [PATH…] */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { DIAGRAM_WIDTH, renderDiagram } from '@/scripts/content/diagrams/renderDiagram';
import { THEME_NAMES, type ThemeName } from '@/scripts/content/diagrams/stylesheet';
import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import { formatProblem } from '@/scripts/content/problems';
import { loadContent } from '@/scripts/content/source/loadContent';
import tokens from '@/src/theme/tokens.json';

const OUTPUT_DIRECTORY = 'build/diagrams';
const PADDING = { top: 32, right: 32, bottom: 32, left: 32 };

/** Returns a PNG of the diagram on its card's surface colour. */
function renderCard(svg: string, themeName: ThemeName): Promise<Buffer> {
  const background = tokens[themeName].surface;
  return sharp(renderDiagram(svg, themeName, 2 * DIAGRAM_WIDTH).asPng())
    .flatten({ background })
    .extend({ ...PADDING, background })
    .toBuffer();
}

async function writePreviews(paths: string[]): Promise<void> {
  const { source, problems } = loadContent(CONTENT_DIRECTORY, paths.length > 0 ? paths : undefined);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { lessonId, svg } of source.diagrams) {
    const cards = await Promise.all(THEME_NAMES.map((themeName) => renderCard(svg, themeName)));
    const outputFile = path.join(OUTPUT_DIRECTORY, `${lessonId}.png`);
    await sharp(cards, { join: { across: cards.length } }).toFile(outputFile);
    console.log(outputFile);
  }
  if (problems.length > 0) throw new Error(problems.map(formatProblem).join('\n'));
}

void writePreviews(process.argv.slice(2));
