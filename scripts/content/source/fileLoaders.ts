/** One loader for each kind of source file. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { z } from 'zod';

import { DIAGRAM_WIDTH } from '@/scripts/content/diagrams/renderDiagram';
import type { Location, Problem } from '@/scripts/content/problems';
import { cheatSheetSchema } from '@/scripts/content/source/cheatSheets';
import { challengeSchema, lessonExerciseSchema } from '@/scripts/content/source/exerciseSchemas';
import { parseGuide } from '@/scripts/content/source/parseGuide';
import { parseLesson, type LessonIdentity } from '@/scripts/content/source/parseLesson';
import { parseYaml } from '@/scripts/content/source/parseYaml';
import * as schemas from '@/scripts/content/source/schemas';
import type { ContentSource, SourceModule } from '@/scripts/content/source/types';

interface LoaderContext {
  absolutePath: string;
  location: Location;
  source: ContentSource;
  problems: Problem[];
}

/** Adds the file's records to `context.source`. An error that it throws becomes a problem. */
type FileLoader = (context: LoaderContext) => void;

function readText(absolutePath: string): string {
  return readFileSync(absolutePath, 'utf8').replaceAll('\r\n', '\n');
}

function readYaml<Value>(context: LoaderContext, schema: z.ZodType<Value>): Value | undefined {
  return parseYaml(readText(context.absolutePath), schema, context.location, context.problems);
}

function getParentName(absolutePath: string): string {
  return path.basename(path.dirname(absolutePath));
}

function locateEntries<Entry extends { id: string }>(
  { location }: LoaderContext,
  entries: Entry[] = [],
): (Entry & { location: Location })[] {
  return entries.map((entry) => ({ ...entry, location: { ...location, field: entry.id } }));
}

/** Returns the module `moduleId`, and throws unless it lists `lessonId`. */
function getLessonModule(source: ContentSource, moduleId: string, lessonId: string): SourceModule {
  const module = source.modules.find(({ id }) => id === moduleId);
  if (!module?.lessons.some(({ id }) => id === lessonId)) {
    throw new Error(`Lesson "${lessonId}" is not listed in a valid ${moduleId}/module.yaml`);
  }
  return module;
}

/** Returns the lesson whose directory contains the file. */
function resolveLesson({ absolutePath, location, source }: LoaderContext): LessonIdentity {
  const lessonId = getParentName(absolutePath);
  const module = getLessonModule(source, getParentName(path.dirname(absolutePath)), lessonId);
  return { id: lessonId, file: location.file, difficulty: module.level };
}

function loadModule(context: LoaderContext): void {
  const { absolutePath, location, source } = context;
  const module = readYaml(context, schemas.moduleSchema);
  if (module) source.modules.push({ ...module, id: getParentName(absolutePath), location });
}

function loadLesson(context: LoaderContext): void {
  const identity = resolveLesson(context);
  const lesson = parseLesson(readText(context.absolutePath), identity, context.problems);
  if (lesson) context.source.lessons.push(lesson);
}

function loadDiagram(context: LoaderContext, lessonId = resolveLesson(context).id): void {
  const svg = readText(context.absolutePath);
  const [, viewBox = ''] = /viewBox="([^"]*)"/.exec(svg) ?? [];
  const height = Number(new RegExp(`^0 0 ${DIAGRAM_WIDTH} (\\d+)$`).exec(viewBox)?.[1]);
  if (!height) throw new Error(`viewBox "${viewBox}" is not "0 0 ${DIAGRAM_WIDTH} HEIGHT"`);
  context.source.diagrams.push({ lessonId, svg, height, location: context.location });
}

function loadCover({ absolutePath, location, source }: LoaderContext): void {
  source.covers.push({ id: getParentName(absolutePath), svg: readText(absolutePath), location });
}

function loadExercise(context: LoaderContext): void {
  const { location, source } = context;
  const lessonId = resolveLesson(context).id;
  const exercise = readYaml(context, lessonExerciseSchema);
  if (exercise) source.exercises.push({ ...exercise, kind: 'lesson', lessonId, location });
}

function loadChallenge(context: LoaderContext): void {
  const { absolutePath, location, source } = context;
  const challenge = readYaml(context, challengeSchema);
  if (!challenge) return;
  const moduleId = getLessonModule(source, getParentName(absolutePath), challenge.lessonId).id;
  source.exercises.push({ ...challenge, id: path.parse(absolutePath).name, moduleId, location });
}

function loadGlossary(context: LoaderContext): void {
  const entries = readYaml(context, schemas.glossaryEntrySchema.array());
  context.source.glossary.push(...locateEntries(context, entries));
}

function loadCheatSheet(context: LoaderContext): void {
  const { absolutePath, location, source } = context;
  const sheet = readYaml(context, cheatSheetSchema);
  if (sheet) source.cheatSheets.push({ ...sheet, moduleId: getParentName(absolutePath), location });
}

function loadGuide({ absolutePath, location, source, problems }: LoaderContext): void {
  const identity = { id: getParentName(absolutePath), file: location.file };
  const guide = parseGuide(readText(absolutePath), identity, source.modules, problems);
  if (guide) source.guides.push(guide);
}

function loadGuideDiagram(context: LoaderContext): void {
  loadDiagram(context, getParentName(context.absolutePath));
}

function loadTest(context: LoaderContext): void {
  const test = readYaml(context, schemas.testSchema);
  if (!test) return;
  const questions = test.questions.map((question) => ({
    ...question,
    difficulty: test.difficulty,
  }));
  context.source.tests.push({
    ...test,
    id: path.parse(context.absolutePath).name,
    questions: locateEntries(context, questions),
    location: context.location,
  });
}

function loadDailyQuestions(context: LoaderContext): void {
  const directoryName = getParentName(context.absolutePath);
  const difficulty = schemas.DIFFICULTIES.find((name) => name === directoryName);
  if (!difficulty) throw new Error(`Directory "${directoryName}" is not a difficulty`);
  const topic = path.parse(context.absolutePath).name;
  const questions = locateEntries(context, readYaml(context, schemas.questionSchema.array()));
  context.source.dailyQuestions.push(
    ...questions.map((question) => ({ ...question, difficulty, topic })),
  );
}

function loadProject(context: LoaderContext): void {
  const { absolutePath, location, source } = context;
  const project = readYaml(context, schemas.projectSchema);
  if (!project) return;
  const directory = path.dirname(absolutePath);
  source.projects.push({
    ...project,
    id: path.basename(directory),
    starterCode: readText(path.join(directory, 'starter.py')).trimEnd(),
    solutionCode: readText(path.join(directory, 'solution.py')).trimEnd(),
    location,
  });
}

function loadPlaygroundExamples(context: LoaderContext): void {
  const file = readYaml(context, schemas.playgroundTopicSchema);
  if (!file) return;
  const { topic, order: topicOrder } = file;
  const examples = file.examples.map((example) => ({ ...example, topic, topicOrder }));
  context.source.playgroundExamples.push(...locateEntries(context, examples));
}

function loadErrorHints(context: LoaderContext): void {
  const hints = readYaml(context, schemas.errorHintSchema.array());
  context.source.errorHints.push(...locateEntries(context, hints));
}

const FILE_LOADERS: [RegExp, FileLoader][] = [
  [/^modules\/[^/]+\/module\.yaml$/, loadModule],
  [/^(modules|projects)\/[^/]+\/cover\.svg$/, loadCover],
  [/^modules\/[^/]+\/glossary\.yaml$/, loadGlossary],
  [/^modules\/[^/]+\/[^/]+\/lesson\.md$/, loadLesson],
  [/^modules\/[^/]+\/[^/]+\/diagram\.svg$/, loadDiagram],
  [/^modules\/[^/]+\/[^/]+\/exercise(-\d+)?\.yaml$/, loadExercise],
  [/^modules\/[^/]+\/cheat-sheet\.yaml$/, loadCheatSheet],
  [/^guides\/[^/]+\/guide\.md$/, loadGuide],
  [/^guides\/[^/]+\/diagram\.svg$/, loadGuideDiagram],
  [/^challenges\/[^/]+\/[^/]+\.yaml$/, loadChallenge],
  [/^tests\/[^/]+\.yaml$/, loadTest],
  [/^daily\/[^/]+\/[^/]+\.yaml$/, loadDailyQuestions],
  [/^projects\/[^/]+\/project\.yaml$/, loadProject],
  [/^playground-examples\/[^/]+\.yaml$/, loadPlaygroundExamples],
  [/^error-hints\/[^/]+\.yaml$/, loadErrorHints],
];

/** `relativePath` is relative to the content directory. */
export function getFileLoader(relativePath: string): FileLoader {
  const posixPath = relativePath.replaceAll(path.sep, '/');
  for (const [pattern, loader] of FILE_LOADERS) if (pattern.test(posixPath)) return loader;
  throw new Error(`Unexpected path "${posixPath}"; docs/content.md lists the layout of content/`);
}
