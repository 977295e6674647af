import { Resvg, type RenderedImage, type ResvgRenderOptions } from '@resvg/resvg-js';

import {
  applyTheme,
  TEXT_FONT_FAMILY,
  type ThemeName,
} from '@/scripts/content/diagrams/stylesheet';

export const DIAGRAM_WIDTH = 320;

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

/** Loads only the app's fonts. */
export function createRenderOptions(
  pixelWidth: number,
  fontFiles: string[] = [...FONT_FILES.text, ...FONT_FILES.code],
): ResvgRenderOptions {
  return {
    fitTo: { mode: 'width', value: pixelWidth },
    font: { loadSystemFonts: false, fontFiles, defaultFontFamily: TEXT_FONT_FAMILY },
    logLevel: 'off',
  };
}

/** Renders the diagram source `svg` on a transparent background. */
export function renderDiagram(
  svg: string,
  themeName: ThemeName,
  pixelWidth: number,
): RenderedImage {
  return new Resvg(applyTheme(svg, themeName), createRenderOptions(pixelWidth)).render();
}
