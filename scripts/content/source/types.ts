/** Loaded source records. Unlike the bundle's, they have a location and verification fields. */
import type { z } from 'zod';

import type { Location } from '@/scripts/content/problems';
import type { SourceCheatSheet } from '@/scripts/content/source/cheatSheets';
import type {
  challengeSchema,
  lessonExerciseSchema,
} from '@/scripts/content/source/exerciseSchemas';
import type { guideSchema } from '@/scripts/content/source/guideSchema';
import type * as schemas from '@/scripts/content/source/schemas';
import type { taskSchema } from '@/scripts/content/source/taskSchema';
import type {
  CheckBlock,
  CodeBlock,
  Difficulty,
  ImageBlock,
  TaskBlock,
  TextBlock,
} from '@/src/content/types';

type Located<Fields> = Fields & { location: Location };
type SourceRecord<Schema, DerivedFields = unknown> = Located<z.output<Schema> & DerivedFields>;

export type SourceModule = SourceRecord<typeof schemas.moduleSchema, { id: string }>;
export type SourceQuestion = SourceRecord<
  typeof schemas.questionSchema,
  { difficulty: Difficulty }
>;
export type SourceDailyQuestion = SourceQuestion & { topic: string };
export type SourceGlossaryEntry = SourceRecord<typeof schemas.glossaryEntrySchema>;
export type SourceErrorHint = SourceRecord<typeof schemas.errorHintSchema>;

export type SourceLessonExercise = SourceRecord<
  typeof lessonExerciseSchema,
  { kind: 'lesson'; lessonId: string }
>;
export type SourceChallenge = SourceRecord<
  typeof challengeSchema,
  { id: string; moduleId: string }
>;
export type SourceExercise = SourceLessonExercise | SourceChallenge;

export type SourceTask = SourceRecord<typeof taskSchema, { lessonId: string }>;
export type SourceBlanksTask = Extract<SourceTask, { kind: 'blanks' }>;
export type SourceFaultyLineTask = Extract<SourceTask, { kind: 'faultyLine' }>;

export type SourceCodeBlock = Located<CodeBlock & { outputPattern?: string }>;
type SourceImageBlock = Pick<ImageBlock, 'type' | 'altText' | 'caption'>;
export type SourceBlock = TextBlock | SourceCodeBlock | SourceImageBlock | CheckBlock | TaskBlock;

export type SourceLesson = SourceRecord<
  typeof schemas.frontMatterSchema,
  { id: string; blocks: SourceBlock[]; checks: SourceQuestion[]; tasks: SourceTask[] }
>;

export type SourceGuide = SourceLesson & z.output<typeof guideSchema>;

/** `lessonId` is the id of a lesson or a guide. */
export type SourceDiagram = Located<{ lessonId: string; svg: string; height: number }>;

/** `id` is that of the cover's module or project. */
export type SourceCover = Located<{ id: string; svg: string }>;

export type SourceTest = Located<
  Omit<z.output<typeof schemas.testSchema>, 'questions'> & {
    id: string;
    questions: SourceQuestion[];
  }
>;

export type SourceProject = SourceRecord<
  typeof schemas.projectSchema,
  { id: string; starterCode: string; solutionCode: string }
>;

export type SourcePlaygroundExample = SourceRecord<
  typeof schemas.playgroundExampleSchema,
  { topic: string; topicOrder: number }
>;

export interface ContentSource {
  /** Every module in course order, whichever paths were loaded. */
  modules: SourceModule[];
  lessons: SourceLesson[];
  diagrams: SourceDiagram[];
  covers: SourceCover[];
  exercises: SourceExercise[];
  glossary: SourceGlossaryEntry[];
  cheatSheets: SourceCheatSheet[];
  guides: SourceGuide[];
  tests: SourceTest[];
  dailyQuestions: SourceDailyQuestion[];
  projects: SourceProject[];
  playgroundExamples: SourcePlaygroundExample[];
  errorHints: SourceErrorHint[];
}
