/** Types of the generated content bundle. `docs/content.md` describes the source format. */
import type { CheatSheet } from './cheatSheetTypes';
import type { Exercise } from './exerciseTypes';
import type { Task } from './taskTypes';

export type Difficulty = 'beginner' | 'intermediate' | 'advanced' | 'expert';

export interface Module {
  id: string;
  order: number;
  title: string;
  summary: string;
  level: Difficulty;
}

export type CalloutType = 'why' | 'mistake' | 'recap';

export interface TextBlock {
  type: 'text';
  /** Markdown of one heading, paragraph, list or table. */
  text: string;
  /** Consecutive blocks with the same calloutType form one callout. */
  calloutType?: CalloutType;
}

export interface CodeBlock {
  type: 'code';
  code: string;
  /** Only `python` blocks are runnable. */
  language: 'python' | 'shell' | 'text';
  stdin?: string;
  expectedOutput?: string;
  /** Present when the example fails on purpose. */
  expectedTraceback?: string;
  /** True when expectedOutput is one sample of output that differs between runs. */
  isOutputVariable?: boolean;
  /** Present when the program draws with the turtle. Describes the finished drawing. */
  drawingAltText?: string;
  calloutType?: CalloutType;
}

export interface ImageBlock {
  type: 'image';
  /** Key into the generated diagram map. */
  imageAsset: string;
  altText: string;
  caption: string;
  /** Width divided by height. */
  aspectRatio: number;
}

export interface CheckBlock {
  type: 'check';
  checkId: string;
}

export interface TaskBlock {
  type: 'task';
  taskId: string;
}

export type ContentBlock = TextBlock | CodeBlock | ImageBlock | CheckBlock | TaskBlock;

export interface Lesson {
  id: string;
  moduleId: string;
  /** 1-based position within the module. */
  order: number;
  title: string;
  blocks: ContentBlock[];
  estMinutes: number;
}

export interface Guide {
  /** Differs from every lesson's id, and is the `lessonId` of the guide's checks and tasks. */
  id: string;
  order: number;
  title: string;
  summary: string;
  /** Kebab-case Lucide icon name. */
  icon: string;
  /** The last module that the guide depends on. */
  afterModuleId: string;
  estMinutes: number;
  blocks: ContentBlock[];
  checks: Question[];
  tasks: Task[];
}

export type QuestionCategory = 'syntax' | 'output' | 'logic' | 'concept' | 'problem-solving';

export interface Question {
  id: string;
  /** Inline Markdown. */
  stem: string;
  /** May contain the blank `____`, which the options fill. */
  code?: string;
  /** The complete program, present when `code` has a blank. */
  completedCode?: string;
  stdin?: string;
  /** `code` options are literal monospace text; `text` options are inline Markdown. */
  optionFormat: 'code' | 'text';
  options: string[];
  correctIndex: number;
  /** Inline Markdown. */
  explanation: string;
  difficulty: Difficulty;
  pool: 'test' | 'daily' | 'check';
  category: QuestionCategory;
  lessonId: string;
}

export interface Test {
  id: string;
  order: number;
  title: string;
  difficulty: Difficulty;
  moduleIds: string[];
  questionIds: string[];
}

export interface ProjectStepDetail {
  title: string;
  lessonIds: string[];
}

/** An idea of "Take it further". */
export interface ProjectExtension {
  title: string;
  /** Markdown. */
  text: string;
  lessonIds: string[];
  example?: { code: string; stdin?: string; expectedOutput: string };
}

export interface Project {
  id: string;
  order: number;
  title: string;
  level: Difficulty;
  /** The last module that the starter and the solution use. */
  afterModuleId: string;
  summary: string;
  /** Markdown. */
  overview: string;
  /** Lessons that the project builds on. */
  lessonIds: string[];
  /** Markdown of each guidance step. */
  steps: string[];
  /** Title and lessons of the entry of `steps` at the same index. */
  stepDetails: ProjectStepDetail[];
  starterCode: string;
  solutionCode: string;
  /** Markdown. */
  explanation: string;
  expectedOutput: string;
  isOutputVariable?: boolean;
  extensions: ProjectExtension[];
  runnable: boolean;
  sampleStdin?: string;
}

export interface PlaygroundExample {
  id: string;
  title: string;
  topic: string;
  /** One line that suggests what to change. */
  summary: string;
  code: string;
  stdin?: string;
}

export interface ErrorHint {
  id: string;
  /** A Python exception class name, or `TimeLimit` for a run that reached the time limit. */
  exceptionType: string;
  /** Regular expression over the message. A hint without any condition is its type's fallback. */
  messagePattern?: string;
  /** Regular expression over the failing line, trimmed and after `stripLiterals`. */
  linePattern?: string;
  /** Like linePattern, but over each logical line of the program. One must match. */
  statementPattern?: string;
  /** Requires a misspelt keyword on the failing line, and captures the word and the keyword. */
  matchesKeywordTypo?: boolean;
  /** Inline Markdown in which `$1`, `$2`, … are the groups of the conditions, in the order above. */
  hintTemplate: string;
  lessonId: string;
}

export interface GlossaryEntry {
  id: string;
  term: string;
  /** Other search terms: symbols, spellings and other languages' words. */
  aliases: string[];
  /** Inline Markdown. */
  definition: string;
  code?: string;
  expectedOutput?: string;
  lessonId: string;
}

export interface ContentBundle {
  /** Hash of the content source. */
  version: string;
  modules: Module[];
  /** In course order. */
  lessons: Lesson[];
  /** The questions of the `daily` pool are in rotation order. */
  questions: Question[];
  /** In course order. */
  tasks: Task[];
  tests: Test[];
  projects: Project[];
  playgroundExamples: PlaygroundExample[];
  errorHints: ErrorHint[];
  /** The lessons' exercises in course order, then the challenges by lesson and difficulty. */
  exercises: Exercise[];
  glossary: GlossaryEntry[];
  /** In course order. */
  cheatSheets: CheatSheet[];
  guides: Guide[];
}
