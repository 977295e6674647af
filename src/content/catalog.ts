import type { CheatSheet } from './cheatSheetTypes';
import { isChallenge } from './exercises';
import type { Challenge, Exercise, LessonExercise } from './exerciseTypes';
import type { Task } from './taskTypes';
import type { ContentBundle, Guide, Lesson, Module, Project, Question, Test } from './types';

/**
 * A content bundle with its look-ups. A `find` function returns `undefined` for an unknown id and
 * is for stored ids, which a newer bundle may lack. A `get` function throws and is for ids that
 * come from the bundle itself. Only getQuestion and getTask include the items of guides.
 */
export interface Catalog extends ContentBundle {
  /** The daily questions in rotation order. */
  dailyPool: Question[];
  /** In course order, and from easy to hard within a lesson. */
  challenges: Challenge[];
  findExercise: (exerciseId: string) => Exercise | undefined;
  findLesson: (lessonId: string) => Lesson | undefined;
  findQuestion: (questionId: string) => Question | undefined;
  findTask: (taskId: string) => Task | undefined;
  findTest: (testId: string) => Test | undefined;
  getModule: (moduleId: string) => Module;
  getLesson: (lessonId: string) => Lesson;
  getQuestion: (questionId: string) => Question;
  getTask: (taskId: string) => Task;
  getTest: (testId: string) => Test;
  getProject: (projectId: string) => Project;
  getExercise: (exerciseId: string) => Exercise;
  getGuide: (guideId: string) => Guide;
  getCheatSheet: (moduleId: string) => CheatSheet;
  getModuleLessons: (moduleId: string) => Lesson[];
  getLessonExercises: (lessonId: string) => LessonExercise[];
  getModuleChallenges: (moduleId: string) => Challenge[];
}

interface RecordIndex<Item> {
  findItem: (id: string) => Item | undefined;
  getItem: (id: string) => Item;
}

function indexById<Item extends { id: string }>(kind: string, items: Item[]): RecordIndex<Item> {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return {
    findItem: (id) => itemsById.get(id),
    getItem: (id) => {
      const item = itemsById.get(id);
      if (!item) throw new Error(`The content bundle has no ${kind} with id "${id}"`);
      return item;
    },
  };
}

export function createCatalog(bundle: ContentBundle): Catalog {
  const lessons = indexById('lesson', bundle.lessons);
  const questions = indexById('question', bundle.questions);
  const tasks = indexById('task', bundle.tasks);
  const tests = indexById('test', bundle.tests);
  const guideChecks = indexById(
    'question',
    bundle.guides.flatMap((guide) => guide.checks),
  );
  const guideTasks = indexById(
    'task',
    bundle.guides.flatMap((guide) => guide.tasks),
  );
  const cheatSheets = bundle.cheatSheets.map((sheet) => ({ ...sheet, id: sheet.moduleId }));
  const exercises = indexById('exercise', bundle.exercises);
  const lessonExercises = bundle.exercises.filter((exercise) => exercise.kind === 'lesson');
  const challenges = bundle.exercises.filter(isChallenge);
  return {
    ...bundle,
    dailyPool: bundle.questions.filter((question) => question.pool === 'daily'),
    challenges,
    findExercise: exercises.findItem,
    findLesson: lessons.findItem,
    findQuestion: questions.findItem,
    findTask: tasks.findItem,
    findTest: tests.findItem,
    getModule: indexById('module', bundle.modules).getItem,
    getLesson: lessons.getItem,
    getQuestion: (questionId) => questions.findItem(questionId) ?? guideChecks.getItem(questionId),
    getTask: (taskId) => tasks.findItem(taskId) ?? guideTasks.getItem(taskId),
    getTest: tests.getItem,
    getProject: indexById('project', bundle.projects).getItem,
    getExercise: exercises.getItem,
    getGuide: indexById('guide', bundle.guides).getItem,
    getCheatSheet: indexById('cheat sheet', cheatSheets).getItem,
    getModuleLessons: (moduleId) => bundle.lessons.filter((lesson) => lesson.moduleId === moduleId),
    getLessonExercises: (lessonId) =>
      lessonExercises.filter((exercise) => exercise.lessonId === lessonId),
    getModuleChallenges: (moduleId) =>
      challenges.filter((challenge) => challenge.moduleId === moduleId),
  };
}
