import { defineScreenshot } from './defineScreenshot';
import { tapControls } from '../playwright/controls';

const route = { name: 'Practice' } as const;

defineScreenshot('practice-home-card', {
  scenario: 'learner',
  prepareScreen: (page) =>
    page
      .getByText('Practise your mistakes')
      .evaluate((element) => element.scrollIntoView({ block: 'center' })),
});
defineScreenshot('practice-empty', { route });
defineScreenshot('practice-caught-up', { scenario: 'mistakeDueTomorrow', route });
defineScreenshot('practice-question', { scenario: 'twelveMistakes', route });
defineScreenshot('practice-feedback', {
  scenario: 'twelveMistakes',
  route,
  async prepareScreen(page) {
    await page.getByRole('radio').first().tap();
    await page.getByRole('link').waitFor();
  },
});
defineScreenshot('practice-summary', {
  scenario: 'twoMistakes',
  route,
  prepareScreen: tapControls(/^A: /, 'Next', /^A: /, 'See summary'),
});
