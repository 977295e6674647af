import { tapButton, tapControls } from '../playwright/controls';
import { PLAYGROUND_TAB_ROUTE } from '../tabRoutes';
import { defineScreenshot } from './defineScreenshot';

const scenario = 'largestCodeFont';

defineScreenshot('code-20-lesson', {
  scenario,
  route: { name: 'Lesson', params: { lessonId: 'aliases-and-copies', blockIndex: 1 } },
});
defineScreenshot('code-20-exercise', {
  scenario,
  route: { name: 'Exercise', params: { exerciseId: 'rank-the-hotels' } },
  prepareScreen: tapControls('Arrange lines', /^Add /),
});
defineScreenshot('code-20-test', {
  scenario,
  route: { name: 'TestAttempt', params: { testId: 'conditions-and-loops' } },
});
defineScreenshot('code-20-project', {
  scenario,
  route: {
    name: 'ProjectDetail',
    params: { projectId: 'expense-tracker', section: 'starterCode' },
  },
});
defineScreenshot('code-20-playground', {
  scenario,
  route: PLAYGROUND_TAB_ROUTE,
  async prepareScreen(page) {
    await tapButton(page, 'Run');
    await page.getByText('What went wrong').waitFor();
  },
});
