import type { Page } from '@playwright/test';

import { tapControls } from '@/dev/playwright/controls';
import { getEditor, pasteCode } from '@/dev/playwright/editor';
import { submitPrediction, tapInTask, TASK_IDS } from '@/dev/playwright/tasks';
import { stepForward } from '@/dev/playwright/trace';
import type { PreviewOptions } from '@/dev/previewUrl';
import {
  DAILY_TAB_ROUTE,
  PLAYGROUND_TAB_ROUTE,
  PROJECTS_TAB_ROUTE,
  TESTS_TAB_ROUTE,
} from '@/dev/tabRoutes';

interface AuditedState extends PreviewOptions {
  prepareScreen?: (page: Page) => Promise<void>;
}

/** Returns the state that follows from tapping `controlNames`, once `expectedText` is visible. */
function createState(
  options: PreviewOptions,
  controlNames: (string | RegExp)[],
  expectedText: string,
): AuditedState {
  return {
    ...options,
    async prepareScreen(page) {
      await tapControls(...controlNames)(page);
      await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
    },
  };
}

/** Returns `state`, with an edit of the exercise's code before its own steps. */
function withEditedExercise(state: AuditedState): AuditedState {
  return {
    ...state,
    async prepareScreen(page) {
      await tapControls('Type it')(page);
      await pasteCode(getEditor(page), 'pass');
      await state.prepareScreen?.(page);
    },
  };
}

const scenario = 'learner';
const LESSON: PreviewOptions = {
  route: { name: 'Lesson', params: { lessonId: 'with-and-file-modes' } },
};
const EXERCISE: PreviewOptions = {
  route: { name: 'Exercise', params: { exerciseId: 'tap-a-travel-card' } },
};
const TEST_ATTEMPT: PreviewOptions = {
  scenario,
  route: { name: 'TestAttempt', params: { testId: 'conditions-and-loops' } },
};
const HISTORY: PreviewOptions = { scenario, route: { name: 'TestHistory' } };
const DAILY: PreviewOptions = { route: DAILY_TAB_ROUTE };
const DAILY_HISTORY: PreviewOptions = { scenario: 'activeStreak', route: { name: 'DailyHistory' } };
const PLAYGROUND: PreviewOptions = {
  scenario: 'fourPrograms',
  route: PLAYGROUND_TAB_ROUTE,
};
const DRAWING: PreviewOptions = {
  route: { name: 'Playground', params: { code: 'import turtle\nturtle.dot(50)' } },
};
const PROMPT: PreviewOptions = {
  route: { name: 'Playground', params: { code: 'input("Name? ")' } },
};
const PROGRAMS: PreviewOptions = { scenario: 'fourPrograms', route: { name: 'Programs' } };
const SETTINGS: PreviewOptions = { route: { name: 'Settings' } };

/** Every screen, dialog and sheet of the app. */
export const AUDITED_STATES: Record<string, AuditedState> = {
  Home: { scenario },
  Modules: { scenario, route: { name: 'Modules' } },
  Lesson: createState(LESSON, [/^A: /], 'Your answer'),
  'Lesson with answered tasks': {
    route: { name: 'Lesson', params: { lessonId: 'first-program' } },
    async prepareScreen(page) {
      await tapInTask(page, TASK_IDS.oneGap, ['Show me']);
      await submitPrediction(page, '4');
      await tapInTask(page, TASK_IDS.faultyLine, [/^Line 2/]);
      const card = await tapInTask(page, TASK_IDS.twoGaps, [/^quote Milan/, 'Paris']);
      await card.getByText('Not yet').waitFor();
    },
  },
  'the contents sheet': createState(LESSON, [/^Contents$/], 'In this lesson'),
  'the diagram sheet': { ...LESSON, prepareScreen: tapControls('Enlarge diagram') },
  'the completion offer': createState(
    { scenario: 'activitiesDone' },
    ['Continue:', /^Next$/],
    'Mark it complete?',
  ),
  'the lesson summary': createState(
    { scenario: 'activitiesDone' },
    ['Continue:', 'Exercise solved', 'Complete lesson'],
    'right first time',
  ),
  'the module summary': createState(
    { scenario: 'lastLessonOfModule' },
    ['Continue:', 'Mark complete'],
    'Module 1 complete!',
  ),
  'Exercise with ordered lines': createState(EXERCISE, [/^Add balance = /, /^Line 1/], 'Move up'),
  'Exercise with failed checks': createState(EXERCISE, ['Type it', 'Check my code'], 'Not yet'),
  'the Start over dialog': withEditedExercise(createState(EXERCISE, ['Start over'], 'Start over?')),
  'the unsaved code dialog': {
    scenario: 'insertsFail',
    route: { name: 'Playground', params: { code: '' } },
    async prepareScreen(page) {
      await pasteCode(getEditor(page), 'pass');
      await page.getByRole('alert').waitFor();
      await tapControls(/^Back$/)(page);
      await page.getByText('Leave without saving?').waitFor();
    },
  },
  'the hints sheet': createState(EXERCISE, ['Hints'], 'Hint 1'),
  Practice: createState(
    { scenario: 'twoMistakes', route: { name: 'Practice' } },
    [/^A: /],
    'Your answer',
  ),
  'the practice summary': createState(
    { scenario: 'twoMistakes', route: { name: 'Practice' } },
    [/^A: /, /^Next$/, /^A: /, 'See summary'],
    'of 2 correct',
  ),
  'the glossary': createState({ route: { name: 'Search' } }, [/^Absolute value/], 'Lesson:'),
  Search: {
    route: { name: 'Search' },
    async prepareScreen(page) {
      await page.getByRole('searchbox').fill('array');
      await page.getByRole('heading', { name: 'results' }).waitFor();
    },
  },
  Tests: { scenario, route: TESTS_TAB_ROUTE },
  'Test attempt': TEST_ATTEMPT,
  'the question grid': { ...TEST_ATTEMPT, prepareScreen: tapControls('show all questions') },
  'the discard dialog': createState(TEST_ATTEMPT, ['Close'], 'Discard attempt?'),
  Result: createState(
    {
      scenario: 'failingAnswers',
      route: { name: 'TestAttempt', params: { testId: 'first-steps' } },
    },
    ['Submit'],
    'Lessons to reread',
  ),
  'the retake dialog': createState(
    {
      scenario: 'unfinishedRetake',
      route: { name: 'TestResult', params: { attemptId: 'attempt-0' } },
    },
    ['Retake'],
    'Resume your attempt?',
  ),
  History: { ...HISTORY, prepareScreen: tapControls('Test 2') },
  'the delete dialog': createState(HISTORY, ['Delete attempt'], 'Delete this attempt?'),
  Daily: createState(DAILY, [/^A: /, 'Check answer'], 'Your answer'),
  'Daily after midnight': {
    ...DAILY,
    async prepareScreen(page) {
      await tapControls(/^A: /)(page);
      await page.clock.setSystemTime(await page.evaluate(() => new Date().setHours(24, 0, 0, 0)));
      await page.getByText('A new day has started').waitFor();
    },
  },
  'the streak dialog': createState(
    { ...DAILY, scenario: 'dayBeforeMilestone' },
    [/^A: /, 'Check answer'],
    'days in a row!',
  ),
  'Daily History': DAILY_HISTORY,
  'the day sheet': { ...DAILY_HISTORY, prepareScreen: tapControls(/: (Correct|Incorrect)/) },
  Projects: { route: PROJECTS_TAB_ROUTE },
  'Project Detail': createState(
    { route: { name: 'ProjectDetail', params: { projectId: 'temperature-converter' } } },
    ['Show solution'],
    'lines added',
  ),
  Playground: createState(PLAYGROUND, [/^Run$/], 'What went wrong'),
  'Playground with the keyboard open': {
    ...PLAYGROUND,
    scenario: 'keyboardOpen',
    prepareScreen: (page) => getEditor(page).fill('input()'),
  },
  'the console': createState(PROMPT, [/^Run$/], 'Waiting for you'),
  'a drawing': createState(DRAWING, [/^Run$/], 'Enlarge'),
  'the drawing sheet': createState(DRAWING, [/^Run$/, 'Enlarge'], 'Pinch to zoom'),
  'the examples sheet': createState(PLAYGROUND, ['Examples'], 'Snail race'),
  'the versions sheet': createState(PLAYGROUND, ['Earlier versions'], 'When you ran it'),
  'a version': createState(PLAYGROUND, ['Earlier versions', 'When you ran it'], 'Restore'),
  'the files sheet': createState(PLAYGROUND, ['Files'], 'scores.txt'),
  'a file': createState(PLAYGROUND, ['Files', 'scores.txt', 'Delete'], 'Yes, delete'),
  'My programs': createState(PROGRAMS, ['Options for', 'Delete'], 'Undo'),
  'the program menu': createState(PROGRAMS, ['Options for'], 'Copy all'),
  'the rename sheet': createState(PROGRAMS, ['Options for', 'Rename'], 'Save'),
  'the extra keys': {
    ...PLAYGROUND,
    async prepareScreen(page) {
      await pasteCode(getEditor(page), 'i');
      await tapControls('More keys')(page);
    },
  },
  'Step through': {
    route: { name: 'Trace', params: { code: 'a = [1, 2]\nb = a\nb.append(3)\nprint(a)' } },
    prepareScreen: (page) => stepForward(page, 3),
  },
  Settings: { ...SETTINGS, scenario: 'reminderOnAndroid14' },
  'the time picker': { ...SETTINGS, prepareScreen: tapControls('Reminder time') },
  'the first reset dialog': createState(SETTINGS, ['Reset progress'], 'Reset progress?'),
  'the second reset dialog': createState(
    SETTINGS,
    ['Reset progress', 'Continue'],
    'Delete all progress?',
  ),
  About: { route: { name: 'About' } },
  'the license sheet': {
    route: { name: 'About' },
    prepareScreen: tapControls('Emscripten, MIT'),
  },
  'the storage failure screen': { scenario: 'corruptStorage' },
  'the storage reset dialog': createState(
    { scenario: 'corruptStorage' },
    ['Reset local data'],
    'Reset local data?',
  ),
  'the failed save toast': createState(
    { scenario: 'insertsFail' },
    ['Settings', 'Increase code font size'],
    'That was not saved',
  ),
  'the unexpected error screen': { scenario: 'renderFails' },
};
