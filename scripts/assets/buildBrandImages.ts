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
  /** Moves the mascot up, as a fraction of its height. */
  verticalOffset?: number;
  backgroundSvg?: string;
}

const ICON_BACKGROUND_SVG = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="${COLORS.light.heroGradientStart}"/>
    <stop offset="1" stop-color="${COLORS.dark.heroGradientEnd}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>
  <circle cx="50" cy="50" r="42" fill="${COLORS.light.primarySoft}"/>`;

/** The mascot is widest at its base, so it clears a circle evenly only above the centre. */
const CIRCULAR_IMAGE = { pose: 'default', sizeInPixels: 1024, verticalOffset: 0.06 };

/** Android shows only the central 66/108 of an adaptive icon, which a launcher may mask as a circle. */
const ADAPTIVE_ICON = { ...CIRCULAR_IMAGE, scale: 0.52 };

const BRAND_IMAGES: BrandImage[] = [
  ...['default', 'empty', 'error', 'success'].map((pose) => ({
    name: `mascot-${pose}`,
    pose,
    sizeInPixels: 512,
    scale: 1,
  })),
  { ...CIRCULAR_IMAGE, name: 'icon', scale: 0.72, backgroundSvg: ICON_BACKGROUND_SVG },
  { ...ADAPTIVE_ICON, name: 'adaptive-foreground' },
  { ...ADAPTIVE_ICON, name: 'adaptive-monochrome', pose: 'monochrome' },
  { ...CIRCULAR_IMAGE, name: 'splash', scale: 0.8 },
  // Android draws only the alpha channel of a notification icon.
  { name: 'notification', pose: 'monochrome', sizeInPixels: 96, scale: 1.06 },
];

async function renderBrandImage({
  pose,
  sizeInPixels,
  scale,
  verticalOffset = 0,
  backgroundSvg = '',
}: BrandImage): Promise<Buffer> {
  const mascotSvg = await readFile(`assets/mascot/${pose}.svg`, 'utf8');
  const margin = 50 * (1 - scale);
  const top = margin - 100 * scale * verticalOffset;
  const image = await renderAsync(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      ${backgroundSvg}
      <g transform="translate(${margin} ${top}) scale(${scale})">${mascotSvg}</g>
    </svg>`,
    { fitTo: { mode: 'width', value: sizeInPixels }, font: { loadSystemFonts: false } },
  );
  return image.asPng();
}

/** Renders the mascot poses, the icons and the splash image into `outputDirectory`/brand. */
export async function buildBrandImages(outputDirectory: string): Promise<void> {
  const brandDirectory = path.join(outputDirectory, 'brand');
  await mkdir(brandDirectory, { recursive: true });
  for (const image of BRAND_IMAGES) {
    await writeFile(path.join(brandDirectory, `${image.name}.png`), await renderBrandImage(image));
  }
}
