import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { GENERATED_HEADER, writeIfChanged, writeLines } from '@/scripts/content/bundle/outputFiles';
import { createRenderer } from '@/scripts/content/diagrams/renderDiagram';
import { getErrorMessage } from '@/scripts/content/problems';
import type { SourceCover } from '@/scripts/content/source/types';

/** The widest motif on screen is 128 pt, and the densest screens have about 3.5 pixels a point. */
const IMAGE_WIDTH = 480;

function renderCover({ svg, location }: SourceCover): Buffer {
  try {
    return createRenderer(svg, IMAGE_WIDTH, []).render().asPng();
  } catch (error) {
    throw new Error(`${location.file}: ${getErrorMessage(error)}`, { cause: error });
  }
}

/** Writes a transparent PNG of each motif to covers/, and their map to covers.ts. */
export async function writeCovers(covers: SourceCover[], outputDirectory: string): Promise<void> {
  const directory = path.join(outputDirectory, 'covers');
  await mkdir(directory, { recursive: true });
  for (const cover of covers) {
    await writeIfChanged(path.join(directory, `${cover.id}.png`), renderCover(cover));
  }
  await writeLines(path.join(outputDirectory, 'covers.ts'), [
    GENERATED_HEADER,
    'export const COVER_IMAGES: Record<string, number> = {',
    ...covers.map(({ id }) => `  '${id}': require('./covers/${id}.png'),`),
    '};',
  ]);
}
