import { cpSync, mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { CheckContext } from '@/scripts/content/checks/teachingOrder';
import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import type { Violation } from '@/scripts/content/problems';
import type { Interpreter } from '@/scripts/content/python/interpreter';
import { createEmptySource } from '@/scripts/content/source/loadContent';
import type { ContentSource, SourceModule, SourceQuestion } from '@/scripts/content/source/types';
import type { RunRequest, RunResult } from '@/src/python/types';

export const LOCATION = { file: 'sample.yaml', field: '' };
export const COVER_PATH = 'modules/getting-started/cover.svg';
export const LESSON_PATH = 'modules/getting-started/first-program';
export const SAMPLE_LESSON = readFileSync(path.join(__dirname, 'sampleLesson.md'), 'utf8');

export function formatViolations(violations: Violation[]): string {
  return violations.map(({ field, message }) => `${field}: ${message}`).join('\n');
}

export function createFakeInterpreter(
  getResult: (request: RunRequest) => Partial<RunResult> = () => ({}),
  features: string[] = [],
): Interpreter {
  return {
    runCode: (request) =>
      Promise.resolve({
        status: 'ok',
        stdout: '',
        stderr: '',
        isTruncated: false,
        ...getResult(request),
      }),
    listFeatures: () => Promise.resolve(features),
    dependsOnSetOrder: () => Promise.resolve(features.includes('set')),
    listMutatedNames: () => Promise.resolve([]),
  };
}

export function createErrorResult(type: string, message = ''): Partial<RunResult> {
  return {
    status: 'error',
    stderr: `${type}: ${message}`,
    error: { type, message, lineNumber: 1 },
  };
}

/** Returns a module whose only lesson has the module's id. */
export function createModule(id: string, introduces: string[] = []): SourceModule {
  const description = { title: id, summary: id, location: LOCATION };
  return { ...description, id, order: 1, level: 'beginner', lessons: [{ id, introduces }] };
}

export function createContext(
  interpreter = createFakeInterpreter(),
  overrides: Partial<ContentSource> = {},
): CheckContext {
  const modules = [
    createModule('printing', ['print()']),
    createModule('input', ['input()', '.strip()']),
  ];
  return { interpreter, source: { ...createEmptySource(), modules, ...overrides } };
}

export function createQuestion(overrides: Partial<SourceQuestion> = {}): SourceQuestion {
  return {
    id: 'sample',
    lessonId: 'printing',
    category: 'output',
    difficulty: 'beginner',
    stem: 'What is the result of running this program?',
    code: 'print(1)',
    optionFormat: 'code',
    options: ['1', '2', '(no output)', 'NameError'],
    correctIndex: 0,
    explanation: 'It prints its argument.',
    proof: { kind: 'output' },
    location: LOCATION,
    ...overrides,
  };
}

export function writeContentFile(contentDirectory: string, file: string, text: string): void {
  mkdirSync(path.dirname(path.join(contentDirectory, file)), { recursive: true });
  writeFileSync(path.join(contentDirectory, file), text);
}

/** Returns the content/ of a new temporary directory, which holds one module with SAMPLE_LESSON. */
export function createContentDirectory(): string {
  const directory = path.join(mkdtempSync(path.join(tmpdir(), 'snakelet-')), 'content');
  cpSync(path.join(CONTENT_DIRECTORY, LESSON_PATH), path.join(directory, LESSON_PATH), {
    recursive: true,
  });
  writeContentFile(directory, `${LESSON_PATH}/lesson.md`, SAMPLE_LESSON);
  writeContentFile(
    directory,
    'modules/getting-started/module.yaml',
    '{ order: 1, title: Start, summary: Begin., level: expert, lessons: [{ id: first-program }] }',
  );
  cpSync(path.join(CONTENT_DIRECTORY, COVER_PATH), path.join(directory, COVER_PATH));
  return directory;
}
