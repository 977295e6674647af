import { readdirSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import pyodideLock from 'pyodide/pyodide-lock.json';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import type { LicenseBundle } from '@/src/content/licenses';

import { listRuntimePackages, type PackageManifest } from './listRuntimePackages';

const SOURCE_DIRECTORY = 'assets/licenses';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

const componentSchema = z.strictObject({
  name: z.string(),
  license: z.string(),
  sources: z.string().array(),
  attributions: z.string().array().optional(),
  textNames: z.string().array().optional(),
});

interface NoticeSource {
  name: string;
  license: string;
  texts: string[];
}

function createStandardNotice({
  name,
  license,
  attributions = [],
  textNames = [license],
}: Omit<z.infer<typeof componentSchema>, 'sources'>): NoticeSource {
  const texts = textNames.map((textName) =>
    readFileSync(path.join(SOURCE_DIRECTORY, 'texts', `${textName}.txt`), 'utf8'),
  );
  return { name, license, texts: [attributions.join('\n\n'), ...texts].filter(Boolean) };
}

function readComponentNotices(): NoticeSource[] {
  const source = readFileSync(path.join(SOURCE_DIRECTORY, 'components.yaml'), 'utf8');
  return componentSchema.array().parse(parseYaml(source)).map(createStandardNotice);
}

/** A package without a licence file gets the standard text of the licence that it declares. */
function readPackageNotice(
  directory: string,
  { name, license = 'See the licence text', author }: PackageManifest,
): NoticeSource {
  const texts = readdirSync(directory)
    .filter((filename) => LICENSE_FILE_PATTERN.test(filename))
    .map((filename) => readFileSync(path.join(directory, filename), 'utf8'));
  if (texts.length > 0) return { name, license, texts };
  const authorName = typeof author === 'string' ? author : author?.name;
  const copyrightHolder = authorName || `the authors of ${name}`;
  return createStandardNotice({
    name,
    license,
    attributions: [`Copyright (c) ${copyrightHolder}`],
  });
}

/**
 * Splits at blank lines and before list items.
 * Drops hard line breaks and horizontal rules, which do not fit a phone's width.
 */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\*(.*)\*$/gm, '$1')
    .replace(/^[ \t]*[-=*]{4,}[ \t]*$/gm, '')
    .split(/\n\s*\n|\n(?= *(?:[*-]|\d\.) +[A-Z])/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Two installed versions of one package become one notice, with each distinct text. */
function mergeNotices(sources: NoticeSource[]): NoticeSource[] {
  const noticesByName = new Map<string, NoticeSource>();
  for (const source of sources) {
    const notice = noticesByName.get(source.name) ?? source;
    const texts = [...new Set([...notice.texts, ...source.texts])];
    noticesByName.set(source.name, { ...notice, texts });
  }
  return [...noticesByName.values()];
}

/** Writes licenses.json, which holds the notices of everything that ships, to `outputDirectory`. */
export async function buildLicenses(outputDirectory: string): Promise<void> {
  const packageNotices = [...listRuntimePackages()]
    .map(([directory, manifest]) => readPackageNotice(directory, manifest))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const sources = mergeNotices([...readComponentNotices(), ...packageNotices]);
  const distinctTexts = [...new Set(sources.flatMap(({ texts }) => texts))];
  const paragraphs = [...new Set(distinctTexts.flatMap(splitParagraphs))];
  const bundle: LicenseBundle = {
    pythonVersion: pyodideLock.info.python,
    paragraphs,
    texts: distinctTexts.map((text) =>
      splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
    ),
    notices: sources.map(({ name, license, texts }) => ({
      name,
      license,
      textIndexes: texts.map((text) => distinctTexts.indexOf(text)),
    })),
  };
  await writeFile(path.join(outputDirectory, 'licenses.json'), JSON.stringify(bundle));
}
