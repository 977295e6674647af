/** Checks the output of `npm run build:release`: what it was built from, and how large it is. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import licenseBundle from '@/assets/generated/licenses.json';

const EXPORT_DIRECTORY = 'build/release';
const MAX_BYTECODE_MEGABYTES = 10;
const MAX_ASSET_MEGABYTES = 25;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|scripts)\/|\/node_modules\/(react-native-web|react-dom|sql\.js|zod)\//;

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string; assets: { path: string }[] }>;
}

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function checkTotalSize(label: string, relativePaths: string[], maxMegabytes: number): void {
  const byteCount = [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(EXPORT_DIRECTORY, relativePath)).size)
    .reduce((total, size) => total + size, 0);
  const summary = `${label}: ${(byteCount / 1e6).toFixed(1)} MB (limit ${maxMegabytes} MB)`;
  if (byteCount > maxMegabytes * 1e6) throw new Error(summary);
  console.log(summary);
}

function checkLicenseNotices(sources: string[]): void {
  const packageNames = new Set(
    sources.flatMap((source) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []),
  );
  for (const { name } of licenseBundle.notices) packageNames.delete(name);
  if (packageNames.size > 0) {
    throw new Error(`Bundled packages have no licence notice: ${[...packageNames].join(', ')}`);
  }
}

function checkSources(bundlePath: string): void {
  const { sources } = readExportedJson(`${bundlePath}.map`) as { sources: string[] };
  if (!sources.includes('/index.ts')) {
    throw new Error(`The source map of ${bundlePath} does not list /index.ts`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentSources.join(', ')}`);
  }
  checkLicenseNotices(sources);
}

const { fileMetadata } = readExportedJson('metadata.json') as ExportMetadata;
for (const platform of ['android', 'ios'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  checkSources(bundle);
  checkTotalSize(`${platform} bytecode`, [bundle], MAX_BYTECODE_MEGABYTES);
  checkTotalSize(
    `${platform} assets`,
    assets.map((asset) => asset.path),
    MAX_ASSET_MEGABYTES,
  );
}
