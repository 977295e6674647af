import { Resvg } from '@resvg/resvg-js';
import { readFileSync } from 'node:fs';

const SAMPLE_SIZE = 256;

/** Returns the diameter of the centred circle around the visible pixels, as a fraction of the width. */
function measureContentDiameter(imageName: string) {
  const base64 = readFileSync(`assets/generated/brand/${imageName}.png`, 'base64');
  const size = `width="${SAMPLE_SIZE}" height="${SAMPLE_SIZE}"`;
  const { pixels } = new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" ${size}><image ${size} href="data:image/png;base64,${base64}"/></svg>`,
    { font: { loadSystemFonts: false } },
  ).render();
  let maxRadius = 0;
  for (let y = 0; y < SAMPLE_SIZE; y++) {
    for (let x = 0; x < SAMPLE_SIZE; x++) {
      const alpha = pixels[(y * SAMPLE_SIZE + x) * 4 + 3];
      const radius = Math.hypot((x + 0.5) / SAMPLE_SIZE - 0.5, (y + 0.5) / SAMPLE_SIZE - 0.5);
      if (alpha) maxRadius = Math.max(maxRadius, radius);
    }
  }
  return 2 * maxRadius;
}

describe('brand images', () => {
  it.each([
    { imageName: 'adaptive-foreground', widthDp: 108, maskDp: 66 },
    { imageName: 'adaptive-monochrome', widthDp: 108, maskDp: 66 },
    { imageName: 'splash', widthDp: 200, maskDp: 192 },
  ])(
    "fills Android's $maskDp dp circle with $imageName, uncropped",
    ({ imageName, widthDp, maskDp }) => {
      const fillRatio = (measureContentDiameter(imageName) * widthDp) / maskDp;

      expect(fillRatio).toBeGreaterThan(0.75);
      expect(fillRatio).toBeLessThan(1);
    },
  );
});
