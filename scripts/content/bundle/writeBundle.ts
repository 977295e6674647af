import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createBundle } from '@/scripts/content/bundle/createBundle';
import { createImage, writeImages, type SvgImage } from '@/scripts/content/bundle/writeImages';
import { applyTheme, THEME_NAMES } from '@/scripts/content/diagrams/stylesheet';
import type { ContentSource } from '@/scripts/content/source/types';

const GENERATED_HEADER = '// Generated from content/ by `npm run build:assets`. Do not edit.';
const DIAGRAM_PIXEL_WIDTH = 960;
/** The widest motif on screen is 128 pt, and the densest screens have about 3.5 pixels a point. */
const COVER_PIXEL_WIDTH = 480;

function listImages({ diagrams, covers }: ContentSource): SvgImage[] {
  return [
    ...diagrams.flatMap(({ lessonId, svg }) =>
      THEME_NAMES.map((themeName) =>
        createImage(`${lessonId}-${themeName}`, applyTheme(svg, themeName), DIAGRAM_PIXEL_WIDTH),
      ),
    ),
    ...covers.map(({ id, svg }) => createImage(`${id}-cover`, svg, COVER_PIXEL_WIDTH)),
  ];
}

function generateImageModule(images: SvgImage[]): string {
  return [
    GENERATED_HEADER,
    'export const CONTENT_IMAGES: Record<string, number> = {',
    ...images.map(({ name, fileName }) => `  '${name}': require('./images/${fileName}'),`),
    '};',
  ].join('\n');
}

/** Each icon is imported by its own path, because Metro would bundle all of the package's index. */
function generateIconModule({ guides }: ContentSource): string {
  const icons = [...new Set(guides.map(({ icon }) => icon))].sort();
  const getIdentifier = (icon: string): string =>
    `${icon}-icon`.replace(/(?:^|-)(\w)/g, (_, initial: string) => initial.toUpperCase());
  return [
    GENERATED_HEADER,
    "import type { LucideIcon } from 'lucide-react-native';",
    ...icons.map(
      (icon) => `import ${getIdentifier(icon)} from 'lucide-react-native/icons/${icon}';`,
    ),
    '',
    'export const CONTENT_ICONS: Record<string, LucideIcon> = {',
    ...icons.map((icon) => `  '${icon}': ${getIdentifier(icon)},`),
    '};',
  ].join('\n');
}

export async function writeBundle(source: ContentSource, outputDirectory: string): Promise<void> {
  const bundleJson = JSON.stringify(createBundle(source));
  const images = listImages(source);
  await writeImages(images, path.join(outputDirectory, 'images'));
  await writeFile(path.join(outputDirectory, 'contentImages.ts'), generateImageModule(images));
  await writeFile(path.join(outputDirectory, 'contentIcons.ts'), generateIconModule(source));
  await writeFile(path.join(outputDirectory, 'content.json'), bundleJson);
}
