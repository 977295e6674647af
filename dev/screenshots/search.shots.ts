import { defineScreenshot } from './defineScreenshot';
import { tapButton } from '../playwright/controls';

const route = { name: 'Search' } as const;

function defineQueryScreenshot(name: string, query: string): void {
  defineScreenshot(name, {
    route,
    async prepareScreen(page) {
      await page.getByRole('searchbox').fill(query);
      await page.getByRole('heading', { name: /results|Nothing found/ }).waitFor();
    },
  });
}

defineScreenshot('search-glossary', {
  route,
  prepareScreen: (page) => tapButton(page, /^Absolute value/),
});
defineQueryScreenshot('search-results', 'how do I reverse a string');
defineQueryScreenshot('search-alias', 'array');
defineQueryScreenshot('search-error-message', "NameError: name 'total' is not defined");
defineQueryScreenshot('search-no-results', 'xylophone');
