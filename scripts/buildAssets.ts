import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { buildBrandImages } from './assets/buildBrandImages';
import { buildMigrations } from './assets/buildMigrations';
import { runStepIfStale, type BuildStep } from './assets/runStepIfStale';
import { buildContent } from './content/buildContent';
import { TARGET_INPUT_PATHS } from './content/python/targetDrawings';
import { buildEditorPage } from './editor/buildEditorPage';
import { buildLicenses } from './licenses/buildLicenses';
import { buildRunnerPage } from './runner/buildRunnerPage';
import { buildSearchIndex } from './search/buildSearchIndex';

const OUTPUT_DIRECTORY = path.resolve('assets/generated');
const CONTENT_INPUT_PATHS = [
  'content',
  'scripts/content',
  'src/content',
  'src/domain/shuffle.ts',
  'src/theme',
  ...TARGET_INPUT_PATHS,
];

const STEPS: BuildStep[] = [
  {
    name: 'brand',
    inputPaths: ['assets/mascot', 'scripts/assets', 'src/theme'],
    buildOutput: buildBrandImages,
  },
  {
    name: 'licenses',
    inputPaths: ['assets/licenses', 'scripts/licenses'],
    buildOutput: buildLicenses,
  },
  {
    name: 'migrations',
    inputPaths: ['src/database/migrations', 'scripts/assets'],
    buildOutput: buildMigrations,
  },
  {
    name: 'python-runner',
    inputPaths: ['webview', 'scripts/python', 'scripts/runner', 'scripts/webview', 'src/python'],
    buildOutput: buildRunnerPage,
  },
  {
    name: 'code-editor',
    inputPaths: [
      'webview',
      'scripts/editor',
      'scripts/webview',
      'src/editor',
      'src/python',
      'src/theme',
    ],
    buildOutput: buildEditorPage,
  },
  {
    name: 'content',
    inputPaths: CONTENT_INPUT_PATHS,
    buildOutput: buildContent,
  },
];

/** Reads the output of the content step. */
const SEARCH_STEP: BuildStep = {
  name: 'search-index',
  inputPaths: [...CONTENT_INPUT_PATHS, 'scripts/search', 'src/search', 'src/i18n'],
  buildOutput: buildSearchIndex,
};

async function buildAssets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(STEPS.map((step) => runStepIfStale(step, OUTPUT_DIRECTORY)));
  await runStepIfStale(SEARCH_STEP, OUTPUT_DIRECTORY);
}

void buildAssets();
