import { fireEvent, screen } from '@testing-library/react-native';

import { GuideScreen } from '@/components/features/reference/guide/GuideScreen';
import { ReferenceScreen } from '@/components/features/reference/ReferenceScreen';
import { CheatSheetScreen } from '@/components/features/reference/sheet/CheatSheetScreen';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { recordLessonOpened } from '@/src/database/repositories/lessonProgress';
import { pressButton, pressButtons, pressByRole } from '@/test/support/interactions';
import { getMarkedView } from '@/test/support/markedView';
import { createTestServices } from '@/test/support/renderApp';
import { onNavigate, renderScreen, restartScreen } from '@/test/support/renderScreen';

const POP_ROW = {
  id: 'pop',
  code: 'a.pop()',
  value: '2',
  variables: { a: '[3]' },
  changes: ['a'],
  explanation: 'Removes the last item.',
  lessonId: 'changing-a-list',
};
const LEN_ROW = {
  id: 'len',
  code: 'len([])',
  value: '0',
  changes: [],
  explanation: 'Counts the items.',
  lessonId: 'planning',
};
const SHEET = {
  moduleId: 'lists',
  sections: [
    { id: 'remove', title: 'Remove', setupCode: 'a = [3, 2]', rows: [POP_ROW], traps: [] },
    { id: 'count', title: 'Count', rows: [LEN_ROW], traps: ['A number has no length.'] },
  ],
};
const CHECK = {
  ...contentBundle.questions[0],
  id: 'planning-check',
  lessonId: 'planning',
  optionFormat: 'text',
  options: ['One', 'Two', 'Three', 'Four'],
  correctIndex: 1,
};
const GUIDE = {
  ...contentBundle.guides[0],
  id: 'planning',
  order: 1,
  title: 'Planning',
  blocks: [
    { type: 'check', checkId: 'planning-check' },
    { type: 'text', text: '`len` counts items.' },
  ],
  checks: [CHECK],
  tasks: [],
};
const catalog = createCatalog({
  ...contentBundle,
  cheatSheets: [SHEET],
  guides: [GUIDE, { ...GUIDE, id: 'testing', order: 2, title: 'Testing', checks: [] }],
});

const openedLessonScenario = {
  seedDatabase: (transaction) => recordLessonOpened(transaction, 'slicing', new Date(0)),
};

function createOptions(params?: object) {
  return { services: { ...createTestServices(), catalog }, params };
}

/** A touch at `pageY` on a control that `measure` reports at `measuredY`. */
function createTouchEvent(pageY: number, measuredY: number) {
  return {
    persist: () => undefined,
    nativeEvent: { pageX: 50, pageY },
    currentTarget: { measure: (onSuccess) => onSuccess(0, 0, 100, 44, 0, measuredY) },
  };
}

describe('ReferenceScreen', () => {
  it('opens a cheat sheet', async () => {
    await renderScreen(ReferenceScreen, createOptions());

    await pressButton('Lists, Module 7');

    expect(onNavigate).toHaveBeenCalledWith({ name: 'CheatSheet', params: { moduleId: 'lists' } });
  });

  it('opens a guide', async () => {
    await renderScreen(ReferenceScreen, createOptions());

    await pressByRole('radio', 'Guides');
    await pressButton(/^Testing/);

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Guide', params: { guideId: 'testing' } });
  });
});

describe('CheatSheetScreen', () => {
  it('marks a row that changes its object', async () => {
    await renderScreen(CheatSheetScreen, createOptions({ moduleId: 'lists' }));

    expect(screen.getByText('Changes a')).toBeVisible();
  });

  it('shows the traps of the selected section', async () => {
    await renderScreen(CheatSheetScreen, createOptions({ moduleId: 'lists' }));

    await pressByRole('radio', 'Count');

    expect(screen.getByText('A number has no length.')).toBeVisible();
  });

  it('accepts a tap on a pinned chip that is measured at its unpinned position', async () => {
    await renderScreen(CheatSheetScreen, createOptions({ moduleId: 'lists' }));
    const chip = screen.getByRole('radio', { name: 'Count' });

    fireEvent(chip, 'responderGrant', createTouchEvent(120, -400));
    fireEvent(chip, 'responderMove', createTouchEvent(121, -400));
    fireEvent(chip, 'responderRelease', createTouchEvent(121, -400));

    expect(chip).toBeChecked();
  });

  it('opens a row in the Playground as a complete program', async () => {
    await renderScreen(CheatSheetScreen, createOptions({ moduleId: 'lists' }));

    await pressButtons(/Removes the last item/, 'Try in playground');

    expect(onNavigate).toHaveBeenCalledWith({
      name: 'Playground',
      params: { name: 'Lists cheat sheet', code: 'a = [3, 2]\nprint(a.pop())\nprint("a is", a)' },
    });
  });

  it("opens a row's lesson as a look-up", async () => {
    await renderScreen(CheatSheetScreen, createOptions({ moduleId: 'lists', rowId: 'pop' }));

    await pressByRole('link', 'Lesson: Changing a list');

    expect(onNavigate).toHaveBeenCalledWith({
      name: 'Lesson',
      params: expect.objectContaining({ lessonId: 'changing-a-list', isLookup: true }),
    });
  });

  it("opens a row's guide at the passage that matches the row's id", async () => {
    await renderScreen(CheatSheetScreen, createOptions({ moduleId: 'lists', rowId: 'len' }));

    await pressByRole('link', 'Guide: Planning');

    expect(onNavigate).toHaveBeenCalledWith({
      name: 'Guide',
      params: { guideId: 'planning', blockIndex: 1 },
    });
  });

  it('opens with the row of rowId expanded', async () => {
    await renderScreen(CheatSheetScreen, createOptions({ moduleId: 'lists', rowId: 'len' }));

    expect(screen.getByRole('button', { name: /Counts the items/ })).toBeExpanded();
  });

  it('marks the traps of trapSectionId', async () => {
    await renderScreen(
      CheatSheetScreen,
      createOptions({ moduleId: 'lists', trapSectionId: 'count' }),
    );

    expect(getMarkedView()).toHaveTextContent(/A number has no length/);
  });
});

describe('GuideScreen', () => {
  it('restores an answer after a restart', async () => {
    const options = createOptions({ guideId: 'planning' });
    await renderScreen(GuideScreen, options);

    await pressByRole('radio', 'B: Two');
    await restartScreen(GuideScreen, options);

    expect(await screen.findByRole('radio', { name: /^B: Two/ })).toBeChecked();
  });

  it("keeps the learner's next lesson after an answer", async () => {
    const options = createOptions({ guideId: 'planning' });
    await renderScreen(GuideScreen, { ...options, scenario: openedLessonScenario });

    await pressByRole('radio', 'B: Two');
    await pressButton('Next: Slicing');

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Lesson', params: { lessonId: 'slicing' } });
  });

  it('offers a placed learner the first lesson of the placed module', async () => {
    const options = createOptions({ guideId: 'planning' });

    await renderScreen(GuideScreen, { ...options, scenario: 'placedAtLists' });
    await pressButton(/^Next: /);

    expect(onNavigate.mock.lastCall).toMatchObject([{ params: { lessonId: 'creating-lists' } }]);
  });

  it('mounts more sections when a scroll approaches the end of the mounted ones', async () => {
    await renderScreen(GuideScreen, { params: { guideId: 'planning-a-program' } });
    const heading = await screen.findByText('Solve one example by hand');
    fireEvent(heading, 'layout', { nativeEvent: { layout: { height: 10_000 } } });
    expect(screen.queryByText(/^Now look at what you did/)).toBeNull();

    fireEvent.scroll(heading, { nativeEvent: { contentOffset: { y: 9_000 } } });

    expect(screen.getByText(/^Now look at what you did/)).toBeOnTheScreen();
  });

  it('mounts no section far below the block that it opens at', async () => {
    await renderScreen(GuideScreen, { params: { guideId: 'planning-a-program', blockIndex: 10 } });

    expect(await screen.findByText(/^Now look at what you did/)).toBeOnTheScreen();
    expect(screen.queryByText('Try to break it')).toBeNull();
  });

  it('mounts the sections up to the target of a jump from Contents', async () => {
    await renderScreen(GuideScreen, { params: { guideId: 'planning-a-program' } });

    await pressButton('Contents');
    await pressButton('Try to break it');

    expect(
      screen.getByRole('heading', { name: 'Try to break it', includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('ends with the next guide', async () => {
    await renderScreen(GuideScreen, createOptions({ guideId: 'planning' }));

    await pressButton(/^Testing/);

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Guide', params: { guideId: 'testing' } });
  });
});
