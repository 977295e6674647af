import type { Locator } from '@playwright/test';

import { defineScreenshot } from './defineScreenshot';
import { tapButton, tapControls } from '../playwright/controls';

const ALIASES_LESSON = {
  scenario: 'learner',
  route: { name: 'Lesson', params: { lessonId: 'aliases-and-copies' } },
} as const;
const ACTIVITIES_DONE = { ...ALIASES_LESSON, scenario: 'activitiesDone' } as const;

function scrollToTop(locator: Locator): Promise<void> {
  return locator.first().evaluate((element) => element.scrollIntoView());
}

defineScreenshot('home-first-start');
defineScreenshot('home', { scenario: 'learner' });
defineScreenshot('home-course-complete', { scenario: 'courseComplete' });
defineScreenshot('home-lesson-complete', {
  ...ALIASES_LESSON,
  async prepareScreen(page) {
    await page.getByRole('button', { name: 'Mark complete' }).tap();
    await tapButton(page, 'Back');
    await page.getByRole('alert').waitFor({ state: 'hidden' });
  },
});
defineScreenshot('modules', { scenario: 'learner', route: { name: 'Modules' } });
defineScreenshot('home-longest-title', { scenario: 'longestLessonTitle' });
defineScreenshot('modules-longest-title', {
  scenario: 'longestLessonTitle',
  route: { name: 'Modules' },
});
defineScreenshot('lesson-longest-title', {
  route: { name: 'Lesson', params: { lessonId: 'dict-and-set-comprehensions' } },
});
defineScreenshot('lesson-table', {
  route: { name: 'Lesson', params: { lessonId: 'with-and-file-modes' } },
  prepareScreen: (page) => scrollToTop(page.getByText('Mode', { exact: true })),
});
defineScreenshot('lesson', ALIASES_LESSON);
defineScreenshot('lesson-diagram', {
  ...ALIASES_LESSON,
  prepareScreen: (page) => scrollToTop(page.getByRole('button', { name: 'Enlarge diagram' })),
});
defineScreenshot('lesson-diagram-enlarged', {
  ...ALIASES_LESSON,
  prepareScreen: (page) => page.getByRole('button', { name: 'Enlarge diagram' }).tap(),
});
defineScreenshot('lesson-common-mistake', {
  ...ALIASES_LESSON,
  prepareScreen: (page) => scrollToTop(page.getByText('Common mistake')),
});
defineScreenshot('lesson-quick-check', {
  route: { name: 'Lesson', params: { lessonId: 'first-program' } },
  async prepareScreen(page) {
    await tapControls(/^A: /)(page);
    await page.getByRole('button', { name: 'Try again' }).waitFor();
  },
});
defineScreenshot('lesson-contents', {
  ...ALIASES_LESSON,
  prepareScreen: (page) => page.getByRole('button', { name: 'Contents' }).tap(),
});
defineScreenshot('lesson-complete', {
  ...ALIASES_LESSON,
  prepareScreen: tapControls('Mark complete'),
});
defineScreenshot('lesson-activities-done', ACTIVITIES_DONE);
defineScreenshot('lesson-completion-offer', {
  ...ACTIVITIES_DONE,
  prepareScreen: tapControls(/^Next$/),
});
defineScreenshot('lesson-solved-exercise', {
  ...ACTIVITIES_DONE,
  prepareScreen: tapControls('Exercise solved'),
});
defineScreenshot('lesson-summary', {
  ...ACTIVITIES_DONE,
  prepareScreen: tapControls('Exercise solved', 'Complete lesson'),
});

for (const [name, scenario] of [
  ['module-complete', 'lastLessonOfModule'],
  ['course-complete', 'lastLessonOfCourse'],
] as const) {
  defineScreenshot(name, {
    scenario,
    async prepareScreen(page) {
      await page.getByRole('button', { name: 'Continue:' }).tap();
      await page.getByRole('button', { name: 'Mark complete' }).tap();
      await page.getByRole('dialog').waitFor();
    },
  });
}
