import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { createBundle } from '@/scripts/content/bundle/createBundle';
import { hashText } from '@/scripts/content/bundle/hashText';
import { GENERATED_HEADER, writeLines } from '@/scripts/content/bundle/outputFiles';
import { writeCovers } from '@/scripts/content/bundle/writeCovers';
import { renderDiagramAsync } from '@/scripts/content/diagrams/renderDiagram';
import { applyTheme, THEME_NAMES, type ThemeName } from '@/scripts/content/diagrams/stylesheet';
import { getErrorMessage } from '@/scripts/content/problems';
import type { ContentSource, SourceDiagram } from '@/scripts/content/source/types';

const IMAGE_WIDTH = 960;
const CACHE_FILE_NAME = 'cache-keys.txt';

async function readOptionalFile(file: string): Promise<string> {
  return existsSync(file) ? readFile(file, 'utf8') : '';
}

function getImageName({ lessonId }: SourceDiagram, themeName: ThemeName): string {
  return `${lessonId}-${themeName}.webp`;
}

/** Returns lossless WebP, which is a quarter of the size of resvg's PNG. */
async function renderImage(
  { svg, location }: SourceDiagram,
  themeName: ThemeName,
): Promise<Buffer> {
  try {
    const image = await renderDiagramAsync(svg, themeName, IMAGE_WIDTH);
    return await sharp(image.asPng()).webp({ lossless: true, effort: 1 }).toBuffer();
  } catch (error) {
    throw new Error(`${location.file}: ${getErrorMessage(error)}`, { cause: error });
  }
}

/** Renders each image whose themed SVG changed, and deletes the images of removed diagrams. */
async function writeDiagramImages(diagrams: SourceDiagram[], directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  const cacheFile = path.join(directory, CACHE_FILE_NAME);
  const previousKeys = (await readOptionalFile(cacheFile)).split('\n');
  const staleNames = new Set((await readdir(directory)).filter((name) => name !== CACHE_FILE_NAME));
  const keys = await Promise.all(
    diagrams.flatMap((diagram) =>
      THEME_NAMES.map(async (themeName) => {
        const name = getImageName(diagram, themeName);
        const file = path.join(directory, name);
        const key = `${name} ${IMAGE_WIDTH} ${hashText(applyTheme(diagram.svg, themeName))}`;
        const isCurrent = previousKeys.includes(key) && existsSync(file);
        if (!isCurrent) await writeFile(file, await renderImage(diagram, themeName));
        staleNames.delete(name);
        return key;
      }),
    ),
  );
  for (const name of staleNames) await rm(path.join(directory, name));
  await writeLines(cacheFile, keys);
}

function generateDiagramModule(diagrams: SourceDiagram[]): string[] {
  const entries = diagrams.map((diagram) => {
    const fields = THEME_NAMES.map(
      (name) => `${name}: require('./diagrams/${getImageName(diagram, name)}')`,
    );
    return `  '${diagram.lessonId}': { ${fields.join(', ')} },`;
  });
  return [
    GENERATED_HEADER,
    'export const DIAGRAM_IMAGES: Record<string, { light: number; dark: number }> = {',
    ...entries,
    '};',
  ];
}

/** Each icon is imported by its own path, because Metro would bundle all of the package's index. */
function generateIconModule({ projects }: ContentSource): string[] {
  const icons = [...new Set(projects.map(({ icon }) => icon))].sort();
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
  ];
}

export async function writeBundle(source: ContentSource, outputDirectory: string): Promise<void> {
  const bundleJson = JSON.stringify(createBundle(source));
  await writeDiagramImages(source.diagrams, path.join(outputDirectory, 'diagrams'));
  await writeLines(
    path.join(outputDirectory, 'diagrams.ts'),
    generateDiagramModule(source.diagrams),
  );
  await writeCovers(source.covers, outputDirectory);
  await writeLines(path.join(outputDirectory, 'contentIcons.ts'), generateIconModule(source));
  await writeLines(path.join(outputDirectory, 'content.json'), [bundleJson]);
}
