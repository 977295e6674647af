import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from '@/scripts/assets/listFiles';
import type { Problem } from '@/scripts/content/problems';
import { getFileLoader } from '@/scripts/content/source/fileLoaders';
import type { ContentSource } from '@/scripts/content/source/types';

const LESSON_FILE_NAMES = ['lesson.md', 'diagram.svg'];
const SOURCE_EXTENSION_PATTERN = /\.(ya?ml|md|svg|py)$/;

export interface LoadedContent {
  source: ContentSource;
  problems: Problem[];
}

export function createEmptySource(): ContentSource {
  return {
    modules: [],
    lessons: [],
    diagrams: [],
    covers: [],
    exercises: [],
    glossary: [],
    cheatSheets: [],
    guides: [],
    tests: [],
    dailyQuestions: [],
    projects: [],
    playgroundExamples: [],
    errorHints: [],
  };
}

function loadFile(absolutePath: string, contentDirectory: string, content: LoadedContent): void {
  const location = { file: path.relative(path.dirname(contentDirectory), absolutePath), field: '' };
  try {
    const loader = getFileLoader(path.relative(contentDirectory, absolutePath));
    loader({ absolutePath, location, ...content });
  } catch (error) {
    const message = existsSync(absolutePath) ? String(error) : 'File is missing';
    content.problems.push({ ...location, message });
  }
}

function listModuleFiles(modulesDirectory: string): string[] {
  return readdirSync(modulesDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => path.join(modulesDirectory, name, 'module.yaml'));
}

function isUnderPaths(file: string, paths: string[]): boolean {
  return paths.some((parent) => !path.relative(parent, file).startsWith('..'));
}

/** Orders exercise.yaml before exercise-2.yaml, and that before exercise-10.yaml. */
function compareFileNames(first: string, second: string): number {
  return path.parse(first).name.localeCompare(path.parse(second).name, 'en', { numeric: true });
}

/** Loads the files under `paths`, plus every module.yaml. */
export function loadContent(
  contentDirectory: string,
  paths: string[] = [contentDirectory],
): LoadedContent {
  const source = createEmptySource();
  const content: LoadedContent = { source, problems: [] };
  const modulesDirectory = path.join(contentDirectory, 'modules');

  const moduleFiles = listModuleFiles(modulesDirectory);
  for (const file of moduleFiles) loadFile(file, contentDirectory, content);
  source.modules.sort((first, second) => first.order - second.order);

  const lessonDirectories = source.modules.flatMap((module) =>
    module.lessons.map((lesson) => path.join(modulesDirectory, module.id, lesson.id)),
  );

  const existingFiles = listFiles(paths)
    .filter((file) => SOURCE_EXTENSION_PATTERN.test(file) && !moduleFiles.includes(file))
    .map((file) => file.replace(/\b(starter|solution)\.py$/, 'project.yaml'));
  // These load first, which puts lessons and exercises in course order.
  const lessonFiles = lessonDirectories
    .flatMap((directory) => [
      ...LESSON_FILE_NAMES.map((name) => path.join(directory, name)),
      ...existingFiles.filter((file) => path.dirname(file) === directory).sort(compareFileNames),
    ])
    .filter((file) => isUnderPaths(file, paths));
  const projectFiles = existingFiles.filter((file) => path.basename(file) === 'project.yaml');
  const coverFiles = [...moduleFiles, ...projectFiles]
    .map((file) => path.join(path.dirname(file), 'cover.svg'))
    .filter((file) => isUnderPaths(file, paths));
  for (const file of new Set([...lessonFiles, ...coverFiles, ...existingFiles])) {
    loadFile(file, contentDirectory, content);
  }
  return content;
}
