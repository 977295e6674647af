import { renderAsync, Resvg, type RenderedImage, type ResvgRenderOptions } from '@resvg/resvg-js';

import {
  applyTheme,
  TEXT_FONT_FAMILY,
  THEME_NAMES,
  type ThemeName,
} from '@/scripts/content/diagrams/stylesheet';
import tokens from '@/src/theme/tokens.json';

export const DIAGRAM_WIDTH = 320;
const PREVIEW_WIDTH = DIAGRAM_WIDTH * 2;
const PREVIEW_PADDING = 32;

export const FONT_FILES = {
  text: [
    require.resolve('@expo-google-fonts/be-vietnam-pro/500Medium/BeVietnamPro_500Medium.ttf'),
    require.resolve('@expo-google-fonts/be-vietnam-pro/700Bold/BeVietnamPro_700Bold.ttf'),
  ],
  code: [
    require.resolve('@expo-google-fonts/roboto-mono/500Medium/RobotoMono_500Medium.ttf'),
    require.resolve('@expo-google-fonts/roboto-mono/700Bold/RobotoMono_700Bold.ttf'),
  ],
};

function createRenderOptions(
  pixelWidth: number,
  fontFiles: string[] = [...FONT_FILES.text, ...FONT_FILES.code],
): ResvgRenderOptions {
  return {
    fitTo: { mode: 'width', value: pixelWidth },
    font: { loadSystemFonts: false, fontFiles, defaultFontFamily: TEXT_FONT_FAMILY },
    logLevel: 'off',
  };
}

/** Returns a renderer of `svg`, `pixelWidth` wide, that has only the app's fonts. */
export function createRenderer(svg: string, pixelWidth: number, fontFiles?: string[]): Resvg {
  return new Resvg(svg, createRenderOptions(pixelWidth, fontFiles));
}

/** Renders the diagram source `svg` on a transparent background. */
export function renderDiagram(
  svg: string,
  themeName: ThemeName,
  pixelWidth: number,
): RenderedImage {
  return createRenderer(applyTheme(svg, themeName), pixelWidth).render();
}

/** As renderDiagram, on a thread of Node's pool. */
export function renderDiagramAsync(
  svg: string,
  themeName: ThemeName,
  pixelWidth: number,
): Promise<RenderedImage> {
  return renderAsync(applyTheme(svg, themeName), createRenderOptions(pixelWidth));
}

/** Returns a PNG of both themes side by side, each on its card's surface colour. */
export function renderDiagramPreview(svg: string): Buffer {
  const images = THEME_NAMES.map((themeName) => ({
    image: renderDiagram(svg, themeName, PREVIEW_WIDTH),
    surface: tokens[themeName].surface,
  }));
  const cardWidth = PREVIEW_WIDTH + 2 * PREVIEW_PADDING;
  const height = Math.max(...images.map(({ image }) => image.height)) + 2 * PREVIEW_PADDING;
  const cards = images.map(
    ({ image, surface }, index) =>
      `<g transform="translate(${index * cardWidth})">` +
      `<rect width="${cardWidth}" height="${height}" fill="${surface}"/>` +
      `<image x="${PREVIEW_PADDING}" y="${PREVIEW_PADDING}" width="${image.width}" ` +
      `height="${image.height}" href="data:image/png;base64,${image.asPng().toString('base64')}"/></g>`,
  );
  const width = cardWidth * cards.length;
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${cards.join('')}</svg>`;
  return createRenderer(sheet, width).render().asPng();
}
