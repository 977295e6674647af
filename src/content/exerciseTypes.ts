/** Types of the bundle's graded programs. `docs/exercise-format.md` describes the source format. */
import type { ExpectedDrawing } from './drawingTypes';

/** A case with a `description` reads the program's syntax. Any other runs the program. */
export interface ExerciseCase {
  /** The learner sees the case only when it fails. */
  isHidden?: boolean;
  stdin?: string;
  /** Text files, by name, that exist in the working directory before the program runs. */
  files?: Record<string, string>;
  /** Python expressions, by variable name. Each replaces that of the first top-level assignment. */
  startingValues?: Record<string, string>;
  /** Statements that run after the program. They read its names, and bind names of their own. */
  testCode?: string;
  /** What testCode prints or, without testCode, what the program prints. */
  expectedOutput?: string;
  /** Python literal that equals the last expression of testCode. */
  expectedValue?: string;
  /** Name of the exception class that testCode raises. */
  expectedError?: string;
  /** What testCode draws or, without testCode, what the program draws. */
  expectedDrawing?: ExpectedDrawing;
  /** Inline Markdown that states requiresAnyOf and forbids to the learner. */
  description?: string;
  /** Feature names, such as `recursion`, `for` and `sorted()`. The program must use at least one. */
  requiresAnyOf?: string[];
  /** Feature names. The program must use none. */
  forbids?: string[];
}

export interface WrongAnswer {
  code: string;
  /** Inline Markdown, shown for any program that has the same results as `code`. */
  message: string;
}

interface ExerciseFields {
  id: string;
  title: string;
  /** Markdown. Its first paragraph is a summary. */
  task: string;
  estMinutes: number;
  starterCode: string;
  solutionCode: string;
  /** One sentence of inline Markdown on why solutionCode is good. */
  solutionNote: string;
  wrongAnswers: WrongAnswer[];
  /** Inline Markdown, from the gentlest to the most explicit. */
  hints: string[];
  cases: ExerciseCase[];
}

export interface LessonExercise extends ExerciseFields {
  kind: 'lesson';
  lessonId: string;
  /** Incorrect lines, with their indentation, that line ordering mixes into the solution's. */
  distractorLines: string[];
}

export type ChallengeKind = 'write' | 'debug' | 'build' | 'drawing';

export type ChallengeDifficulty = 'easy' | 'medium' | 'hard';

export interface Challenge extends ExerciseFields {
  kind: ChallengeKind;
  moduleId: string;
  /** The last lesson that the challenge needs. */
  lessonId: string;
  /** For a learner who has just finished lessonId. */
  difficulty: ChallengeDifficulty;
  isClassic: boolean;
}

export type Exercise = LessonExercise | Challenge;
