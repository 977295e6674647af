/** Converts source records to the bundle's, leaving out locations and verification fields. */
import { convertCheatSheets } from '@/scripts/content/bundle/convertCheatSheets';
import { convertExercises } from '@/scripts/content/bundle/convertExercises';
import { convertTask } from '@/scripts/content/bundle/convertTask';
import { orderDailyQuestions } from '@/scripts/content/bundle/dailyOrder';
import { hashText } from '@/scripts/content/bundle/hashText';
import { omitFields } from '@/scripts/content/bundle/omitFields';
import { DIAGRAM_WIDTH } from '@/scripts/content/diagrams/renderDiagram';
import { getCompletedCode, getQuestionPools } from '@/scripts/content/source/questions';
import { listTasks } from '@/scripts/content/source/tasks';
import type {
  ContentSource,
  SourceBlock,
  SourceDiagram,
  SourceGuide,
  SourceLesson,
  SourceProject,
  SourceQuestion,
} from '@/scripts/content/source/types';
import type {
  ContentBlock,
  ContentBundle,
  Guide,
  Lesson,
  Project,
  Question,
} from '@/src/content/types';

function sortByOrder<Entry extends { order: number }>(records: Entry[]): Entry[] {
  return records.toSorted((first, second) => first.order - second.order);
}

function convertBlock(block: SourceBlock, diagram: SourceDiagram): ContentBlock {
  switch (block.type) {
    case 'code':
      return {
        ...omitFields(block, ['location', 'outputPattern']),
        isOutputVariable: block.outputPattern ? true : undefined,
      };
    case 'image':
      return {
        ...block,
        imageAsset: diagram.lessonId,
        aspectRatio: DIAGRAM_WIDTH / diagram.height,
      };
    default:
      return block;
  }
}

function convertLesson(
  { id, title, estMinutes, blocks }: SourceLesson,
  source: ContentSource,
): Lesson {
  const module = source.modules.find(({ lessons }) => lessons.some((lesson) => lesson.id === id));
  const diagram = source.diagrams.find(({ lessonId }) => lessonId === id);
  if (!module || !diagram) throw new Error(`Lesson ${id} has no module or no diagram`);
  return {
    id,
    moduleId: module.id,
    order: module.lessons.findIndex((lesson) => lesson.id === id) + 1,
    title,
    estMinutes,
    blocks: blocks.map((block) => convertBlock(block, diagram)),
  };
}

function convertQuestions(
  questions: (SourceQuestion & { topic?: string })[],
  pool: Question['pool'],
): Question[] {
  return questions.map((question) => ({
    ...omitFields(question, ['location', 'proof', 'topic']),
    completedCode: getCompletedCode(question),
    pool,
  }));
}

function convertProject(project: SourceProject): Project {
  const isSeeded = project.sampleSeed !== undefined;
  return {
    ...omitFields(project, [
      'location',
      'previews',
      'sampleSeed',
      'outputPattern',
      'invalidInputCases',
    ]),
    // The app runs without sampleSeed, so the sample's answers would not fit.
    sampleStdin: isSeeded ? undefined : project.sampleStdin,
    steps: project.steps.map(({ text }) => text),
    stepDetails: project.steps.map(({ title, lessonIds }) => ({ title, lessonIds })),
    isOutputVariable: isSeeded || project.outputPattern ? true : undefined,
  };
}

function convertGuide(guide: SourceGuide, { diagrams }: ContentSource): Guide {
  const diagram = diagrams.find(({ lessonId }) => lessonId === guide.id);
  if (!diagram) throw new Error(`Guide ${guide.id} has no diagram`);
  return {
    ...omitFields(guide, ['location', 'introduces', 'previews']),
    blocks: guide.blocks.map((block) => convertBlock(block, diagram)),
    checks: convertQuestions(guide.checks, 'check'),
    tasks: guide.tasks.map(convertTask),
  };
}

export function createBundle(source: ContentSource): ContentBundle {
  const tests = sortByOrder(source.tests);
  const pools = getQuestionPools({ ...source, tests });
  return {
    version: hashText(JSON.stringify(source)),
    modules: source.modules.map((module) => omitFields(module, ['location', 'lessons'])),
    lessons: source.lessons.map((lesson) => convertLesson(lesson, source)),
    questions: [
      ...convertQuestions(pools.check, 'check'),
      ...convertQuestions(pools.test, 'test'),
      ...convertQuestions(orderDailyQuestions(source.dailyQuestions, source.modules), 'daily'),
    ],
    tasks: listTasks(source).map(convertTask),
    tests: tests.map((test) => ({
      ...omitFields(test, ['location', 'questions']),
      questionIds: test.questions.map(({ id }) => id),
    })),
    projects: sortByOrder(source.projects).map(convertProject),
    playgroundExamples: source.playgroundExamples
      .toSorted((first, second) => first.topicOrder - second.topicOrder)
      .map((example) =>
        omitFields(example, ['location', 'topicOrder', 'expectedOutput', 'outputPattern']),
      ),
    errorHints: source.errorHints.map((hint) =>
      omitFields(hint, ['location', 'sampleCode', 'sampleStdin']),
    ),
    exercises: convertExercises(source),
    glossary: source.glossary
      .map((entry) => omitFields(entry, ['location']))
      .sort((first, second) => first.term.localeCompare(second.term, 'en')),
    cheatSheets: convertCheatSheets(source),
    guides: sortByOrder(source.guides).map((guide) => convertGuide(guide, source)),
  };
}
