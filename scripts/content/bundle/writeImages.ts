import { renderAsync } from '@resvg/resvg-js';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { hashText } from '@/scripts/content/bundle/hashText';
import { createRenderOptions } from '@/scripts/content/diagrams/renderDiagram';

export interface SvgImage {
  name: string;
  /** Includes a hash of `svg` and `pixelWidth`, so an existing file is never stale. */
  fileName: string;
  svg: string;
  pixelWidth: number;
}

export function createImage(name: string, svg: string, pixelWidth: number): SvgImage {
  return { name, fileName: `${name}-${hashText(`${pixelWidth} ${svg}`)}.webp`, svg, pixelWidth };
}

/** Writes lossless WebP, which is a quarter of the size of resvg's PNG. */
async function renderImage({ svg, pixelWidth }: SvgImage, file: string): Promise<void> {
  try {
    const image = await renderAsync(svg, createRenderOptions(pixelWidth));
    const webp = await sharp(image.asPng()).webp({ lossless: true, effort: 1 }).toBuffer();
    await writeFile(file, webp);
  } catch (error) {
    throw new Error(`Cannot render ${file}`, { cause: error });
  }
}

/** Renders each of `images` that `directory` lacks, and deletes every other file there. */
export async function writeImages(images: SvgImage[], directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  const existingNames = await readdir(directory);
  const staleNames = existingNames.filter(
    (name) => !images.some(({ fileName }) => fileName === name),
  );
  const missingImages = images.filter(({ fileName }) => !existingNames.includes(fileName));
  await Promise.all([
    ...staleNames.map((name) => rm(path.join(directory, name))),
    ...missingImages.map((image) => renderImage(image, path.join(directory, image.fileName))),
  ]);
}
