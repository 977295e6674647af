import { contentBundle } from '@/src/content/bundle';

import type { AppState, AppStates } from './appState';
import { mountWholeLesson } from '../playwright/lesson';
import { scrollToTop } from '../playwright/viewport';

const LESSON: AppState = { route: { name: 'Lesson', params: { lessonId: 'aliases-and-copies' } } };
const ACTIVITIES_DONE: AppState = { ...LESSON, scenario: 'activitiesDone' };

function findFirstTable(): { lessonId: string; blockIndex: number } {
  for (const { id: lessonId, blocks } of contentBundle.lessons) {
    const blockIndex = blocks.findIndex(
      (block) => block.type === 'text' && /^\|/m.test(block.text),
    );
    if (blockIndex >= 0) return { lessonId, blockIndex };
  }
  throw new Error('No lesson of contentBundle has a table');
}

export const LEARN_STATES: AppStates = {
  'home-first-start': {},
  home: { scenario: 'learner', isAudited: true },
  'home-suggestions': {
    scenario: 'learner',
    steps: [(page) => scrollToTop(page.getByText('Suggested for you'))],
  },
  'home-course-complete': { scenario: 'courseComplete' },
  'home-lesson-complete': {
    ...LESSON,
    scenario: 'learner',
    steps: [
      'Mark complete',
      /^Back$/,
      (page) => page.getByRole('alert').waitFor({ state: 'hidden' }),
    ],
  },
  'home-longest-title': { scenario: 'longestLessonTitle' },
  modules: { scenario: 'learner', route: { name: 'Modules' }, isAudited: true },
  'modules-first-start': { route: { name: 'Modules' } },
  'modules-expanded': { route: { name: 'Modules' }, steps: [/^Variables and data types,/] },
  'modules-longest-title': { scenario: 'longestLessonTitle', route: { name: 'Modules' } },
  lesson: LESSON,
  'lesson-code-20': { ...LESSON, scenario: 'largestCodeFont' },
  'lesson-longest-title': { scenario: 'longestLessonTitle', steps: ['Continue:'] },
  'lesson-table': { route: { name: 'Lesson', params: findFirstTable() }, isAudited: true },
  'lesson-diagram': {
    ...LESSON,
    steps: [
      mountWholeLesson,
      (page) => scrollToTop(page.getByRole('button', { name: 'Enlarge diagram' })),
    ],
  },
  'lesson-diagram-enlarged': {
    ...LESSON,
    steps: [mountWholeLesson, 'Enlarge diagram'],
    isAudited: true,
  },
  'lesson-common-mistake': {
    ...LESSON,
    steps: [mountWholeLesson, (page) => scrollToTop(page.getByText('Common mistake'))],
  },
  'lesson-recap': { ...LESSON, steps: [mountWholeLesson] },
  'lesson-quick-check': {
    ...LESSON,
    steps: [/^A: /],
    expectedText: 'Your answer',
    isAudited: true,
  },
  'lesson-contents': {
    ...LESSON,
    steps: [/^Contents$/],
    expectedText: 'In this lesson',
    isAudited: true,
  },
  'lesson-complete': { ...LESSON, steps: ['Mark complete'], expectedText: /^Completed$/ },
  'lesson-activities-done': ACTIVITIES_DONE,
  'lesson-completion-offer': {
    ...ACTIVITIES_DONE,
    steps: [/^Next$/],
    expectedText: 'Mark it complete?',
    isAudited: true,
  },
  'lesson-solved-exercise': { ...ACTIVITIES_DONE, steps: [mountWholeLesson, 'Exercise solved'] },
  'lesson-summary': {
    ...ACTIVITIES_DONE,
    steps: [mountWholeLesson, 'Exercise solved', 'Complete lesson'],
    expectedText: 'right first time',
    isAudited: true,
  },
  'module-complete': {
    scenario: 'lastLessonOfModule',
    steps: ['Continue:', 'Mark complete'],
    expectedText: 'Module 1 complete!',
    isAudited: true,
  },
  'course-complete': {
    scenario: 'lastLessonOfCourse',
    steps: ['Continue:', 'Mark complete', (page) => page.getByRole('dialog').waitFor()],
  },
};
