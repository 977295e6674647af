import { fireEvent, screen } from '@testing-library/react-native';
import MiniSearch from 'minisearch';

import { SearchScreen } from '@/components/features/search/SearchScreen';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { flushUpdates, renderApp } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';
import { createSampleLessonServices } from '@/test/support/sampleLesson';

function renderSearch() {
  return renderScreen(SearchScreen, { services: createSampleLessonServices() });
}

async function enterQuery(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await flushUpdates();
}

describe('Search', () => {
  it('indexes nothing before it opens', async () => {
    const addDocument = jest.spyOn(MiniSearch.prototype, 'add');
    await renderApp({ services: createSampleLessonServices() });
    expect(addDocument).not.toHaveBeenCalled();

    await pressButton('Search');

    expect(addDocument).toHaveBeenCalled();
    addDocument.mockRestore();
  });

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
