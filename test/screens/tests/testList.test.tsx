import { fireEvent, screen } from '@testing-library/react-native';

import { ModulesScreen } from '@/components/features/modules/ModulesScreen';
import { TestsScreen } from '@/components/features/tests/list/TestsScreen';
import { createCatalog } from '@/src/content/catalog';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { renderComponent, renderScreen, restartScreen } from '@/test/support/renderScreen';
import { createSampleLessonServices } from '@/test/support/sampleLesson';

function scrollList() {
  fireEvent.scroll(screen.getByText('First steps'));
}

describe('Tests tab', () => {
  it('offers to start 10 tests on first use', async () => {
    await renderScreen(TestsScreen);

    scrollList();

    expect(screen.getAllByRole('button', { name: /^Start Test/ })).toHaveLength(10);
  });

  it('shows the best score and the attempt count', async () => {
    await renderScreen(TestsScreen, { scenario: 'learner' });

    expect(screen.getByText('Best 18/20 · 2 attempts')).toBeVisible();
  });

  it('shows the position of an attempt in progress', async () => {
    await renderScreen(TestsScreen, { scenario: 'learner' });

    expect(screen.getByText('In progress · question 8 of 20')).toBeVisible();
  });

  it('shows how many modules of each test are done', async () => {
    await renderScreen(TestsScreen, { scenario: 'learner' });

    scrollList();

    expect(screen.getByText('Modules 5–6 done')).toBeVisible();
    expect(screen.getByText('Modules 1–18 · 6/18 done')).toBeVisible();
  });

  it('counts the passed tests that the bundle has', async () => {
    const services = await renderComponent(null, { scenario: 'learner' });
    const catalog = createCatalog({ ...services.catalog, tests: services.catalog.tests.slice(1) });

    await restartScreen(TestsScreen, { services: { ...services, catalog } });

    expect(screen.getByText('1 of 9 passed')).toBeVisible();
  });
});

describe('test offer', () => {
  it('opens the test from the summary of its last module', async () => {
    await renderApp({
      services: createSampleLessonServices(),
      scenario: 'lastLessonOfSecondModule',
    });
    await pressButton(/^Continue:/);
    await pressButton('Mark complete');

    await pressButton('Take Test 1, Covers Modules 1–2');

    expect(screen.getByText('1/20')).toBeVisible();
  });

  it('appears in Modules only under a completed module', async () => {
    await renderScreen(ModulesScreen, { scenario: 'learner' });

    await pressButton(/^Loops, Module 6/);

    expect(screen.getByRole('button', { name: /Covers Module/ })).toHaveAccessibleName(
      'Resume Test 3, Covers Modules 5–6',
    );
  });
});
