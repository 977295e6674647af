import { fireEvent, screen } from '@testing-library/react-native';

import { SearchScreen } from '@/components/features/search/SearchScreen';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { flushUpdates, renderApp } from '@/test/support/renderApp';
import { onNavigate, renderScreen } from '@/test/support/renderScreen';
import { createSampleLessonServices } from '@/test/support/sampleLesson';

function renderSearch() {
  return renderScreen(SearchScreen, { services: createSampleLessonServices() });
}

async function enterQuery(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await flushUpdates();
}

describe('Search', () => {
  it('opens from Modules on the glossary', async () => {
    await renderApp({ services: createSampleLessonServices(), route: { name: 'Modules' } });

    await pressButton('Search');

    expect(screen.getByRole('heading', { name: 'Glossary' })).toBeVisible();
  });

  it('filters the glossary by initial', async () => {
    await renderSearch();

    await pressByRole('radio', 'Z');

    expect(screen.getByRole('button', { name: /^zip:/ })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Absolute value:/ })).toBeNull();
  });

  it('expands a term to its example and lesson', async () => {
    await renderSearch();

    await pressButton(/^Absolute value:/);

    expect(screen.getByText('print(abs(3 - 10))')).toBeVisible();
    expect(screen.getByRole('link', { name: 'Lesson: Floats and rounding' })).toBeVisible();
  });

  it('names the alias that matched', async () => {
    await renderSearch();

    await enterQuery('hashmap');

    expect(screen.getByRole('button', { name: /^Dictionary:/ })).toHaveTextContent(
      /Related to hashmap/,
    );
  });

  it('shows the result of a cheat sheet row', async () => {
    await renderSearch();

    await enterQuery('get');

    expect(
      screen.getByRole('button', { name: /returns None for a missing key/ }),
    ).toHaveTextContent(/d\.get\("jam"\)None/);
  });

  it.each([
    ['advanced python', /^Advanced Python, Module/, 'Modules', { moduleId: 'advanced-python' }],
    ['list methods', /^Lists cheat sheet/, 'CheatSheet', { moduleId: 'lists' }],
    [
      'get',
      /returns None for a missing key/,
      'CheatSheet',
      { moduleId: 'dictionaries', rowId: 'get-missing' },
    ],
    [
      'binary search',
      /^Searching, sorting/,
      'Guide',
      { guideId: 'searching-and-sorting', blockIndex: expect.any(Number) },
    ],
    ['fizzbuzz', /^FizzBuzz, Challenge/, 'Exercise', { exerciseId: 'fizzbuzz' }],
  ])('opens a result of %j', async (query, resultName, name, params) => {
    await renderSearch();
    await enterQuery(query);

    await pressButton(resultName);

    expect(onNavigate).toHaveBeenCalledWith({ name, params });
  });

  it('explains the exception of a pasted traceback', async () => {
    await renderSearch();

    await enterQuery('Traceback (most recent call last): ZeroDivisionError: division by zero');

    expect(screen.getByRole('heading', { name: 'ZeroDivisionError' })).toBeVisible();
  });

  it('navigates to the glossary when there are no results', async () => {
    await renderSearch();
    await enterQuery('xylophone');

    await pressButton('Browse the glossary');

    expect(screen.getByRole('heading', { name: 'Glossary' })).toBeVisible();
  });
});
