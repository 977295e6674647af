import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CaseRun, RunRequest } from '@/src/python/types';

import type { ProjectSection } from './projectSections';

export type TabParamList = {
  LearnTab: undefined;
  TestsTab: undefined;
  DailyTab: undefined;
  ProjectsTab: undefined;
  PlaygroundTab: undefined;
};

export interface ProgramParams {
  code: string;
  stdin?: string;
}

export interface PlaygroundParams extends ProgramParams {
  /** The title of the lesson, example or project, which names the program once it is edited. */
  name?: string;
}

interface TraceParams
  extends ProgramParams, Pick<RunRequest, 'files' | 'recording' | 'timeLimitMs'> {
  /** Replaces `files` with the stored files of that program. */
  programId?: string;
  /** Traces this case of an exercise, with its own input and files. */
  caseRun?: CaseRun;
}

/** `offer` asks to complete the lesson, `completion` directly follows that, and `review` is later. */
export type SummaryMode = 'offer' | 'completion' | 'review';

export interface LessonParams {
  lessonId: string;
  /** Opens at this block instead of at the saved position, and marks it. */
  blockIndex?: number;
  /** Changes neither Continue nor the saved position, until the learner answers or completes. */
  isLookup?: boolean;
  /** Shows the summary sheet over the lesson. */
  summaryMode?: SummaryMode;
}

/**
 * `review` is what is due, `mixed` is every known lesson, and `level` is the furthest of those.
 * itemCount defaults to 10.
 */
export type PracticeRoundParams =
  | { type: 'review' }
  | { type: 'mixed' | 'level'; itemCount?: number }
  | { type: 'lessons'; lessonIds: string[]; itemCount?: number };

export interface CheatSheetParams {
  moduleId: string;
  /** Opens at this row, and marks it. */
  rowId?: string;
  /** Opens at the "Watch out" of this section, and marks it. */
  trapSectionId?: string;
}

export interface GuideParams {
  guideId: string;
  /** Opens at this block, as a look-up, instead of at the saved position, and marks it. */
  blockIndex?: number;
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Opens at `moduleId` and marks it. The default is the learner's current module. */
  Modules: { moduleId: string } | undefined;
  Lesson: LessonParams;
  /** Starts a new program, or opens the saved program `programId`. */
  Playground: PlaygroundParams | { programId: string };
  Programs: { openProgramId: string } | undefined;
  Trace: TraceParams;
  Exercise: { exerciseId: string };
  /** Opens at the challenges of `moduleId`, or at For you without one. */
  Challenges: { moduleId?: string } | undefined;
  ChallengeSearch: undefined;
  /** Resumes the test's attempt in progress, or starts one. */
  TestAttempt: { testId: string };
  /** `isNewResult` is set directly after Submit, and animates and announces the score. */
  TestResult: { attemptId: string; isNewResult?: boolean };
  TestHistory: undefined;
  Placement: undefined;
  DailyHistory: undefined;
  /** Opens at `section`, and within it at the step, explanation topic or extension `blockIndex`. */
  ProjectDetail: { projectId: string; section?: ProjectSection; blockIndex?: number };
  Practice: undefined;
  PracticeRound: PracticeRoundParams;
  Progress: undefined;
  Reference: undefined;
  CheatSheet: CheatSheetParams;
  Guide: GuideParams;
  Search: undefined;
  Settings: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
