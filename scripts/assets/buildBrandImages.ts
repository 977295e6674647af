import { renderAsync } from '@resvg/resvg-js';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { COLORS } from '@/src/theme/colors';

interface BrandImage {
  name: string;
  /** File name in assets/mascot, without the extension. */
  pose: string;
  sizeInPixels: number;
  /** The mascot's width as a fraction of the image's. */
  scale: number;
  backgroundSvg?: string;
}

const ICON_BACKGROUND_SVG = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="${COLORS.light.heroGradientStart}"/>
    <stop offset="1" stop-color="${COLORS.dark.heroGradientEnd}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>
  <circle cx="50" cy="50" r="42" fill="${COLORS.light.primarySoft}"/>`;

/** Android shows only the central 66/108 of an adaptive icon, which a launcher may mask as a circle. */
const CIRCULAR_MASK_SCALE = 0.5;

const BRAND_IMAGES: BrandImage[] = [
  ...['default', 'empty', 'error', 'success'].map((pose) => ({
    name: `mascot-${pose}`,
    pose,
    sizeInPixels: 512,
    scale: 1,
  })),
  {
    name: 'icon',
    pose: 'default',
    sizeInPixels: 1024,
    scale: 0.66,
    backgroundSvg: ICON_BACKGROUND_SVG,
  },
  { name: 'adaptive-foreground', pose: 'default', sizeInPixels: 1024, scale: CIRCULAR_MASK_SCALE },
  {
    name: 'adaptive-monochrome',
    pose: 'monochrome',
    sizeInPixels: 1024,
    scale: CIRCULAR_MASK_SCALE,
  },
  { name: 'splash', pose: 'default', sizeInPixels: 1024, scale: 0.8 },
];

async function renderBrandImage({
  pose,
  sizeInPixels,
  scale,
  backgroundSvg = '',
}: BrandImage): Promise<Buffer> {
  const mascotSvg = await readFile(`assets/mascot/${pose}.svg`, 'utf8');
  const margin = 50 * (1 - scale);
  const image = await renderAsync(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      ${backgroundSvg}
      <g transform="translate(${margin} ${margin}) scale(${scale})">${mascotSvg}</g>
    </svg>`,
    { fitTo: { mode: 'width', value: sizeInPixels }, font: { loadSystemFonts: false } },
  );
  return image.asPng();
}

/** Renders the mascot poses, the app icons and the splash image into `outputDirectory`/brand. */
export async function buildBrandImages(outputDirectory: string): Promise<void> {
  const brandDirectory = path.join(outputDirectory, 'brand');
  await mkdir(brandDirectory, { recursive: true });
  for (const image of BRAND_IMAGES) {
    await writeFile(path.join(brandDirectory, `${image.name}.png`), await renderBrandImage(image));
  }
}
