import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { ScrollView } from 'react-native';

import { ProjectDetailScreen } from '@/components/features/projects/ProjectDetailScreen';
import { ProjectsScreen } from '@/components/features/projects/ProjectsScreen';
import { activitiesDone } from '@/dev/scenarios/learn';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { getMarkedView } from '@/test/support/markedView';
import { createTestServices } from '@/test/support/renderApp';
import { onNavigate, renderScreen } from '@/test/support/renderScreen';
import { advanceFrame } from '@/test/support/scrolling';

const params = { projectId: 'temperature-converter' };
const SOLUTION_LINE = /\(value - 32\)/;
const SECTION_TITLES = [
  'Overview',
  'Guidance steps',
  'Starter code',
  'Solution',
  'Explanation',
  'Expected output',
];

function emitLayout(name: string | RegExp, layout: { y?: number; height?: number }) {
  fireEvent(screen.getByRole('heading', { name }), 'layout', { nativeEvent: { layout } });
}

function emitSectionLayouts() {
  SECTION_TITLES.forEach((title) => emitLayout(title, { height: 500 }));
}

function emitScroll(y: number) {
  fireEvent.scroll(screen.getByRole('heading', { name: 'Overview' }), {
    nativeEvent: {
      contentOffset: { y },
      contentSize: { height: 3000 },
      layoutMeasurement: { height: 1200 },
    },
  });
}

describe('Projects', () => {
  it('lists the 11 projects with their levels', async () => {
    await renderScreen(ProjectsScreen);

    fireEvent.scroll(screen.getByText('Interest calculator'));

    expect(
      screen.getAllByRole('button', { name: /, (Beginner|Intermediate|Advanced|Expert), / }),
    ).toHaveLength(11);
  });

  it('labels each project by readiness after Module 6', async () => {
    await renderScreen(ProjectsScreen, { scenario: activitiesDone });

    expect(screen.getAllByText('You are ready')).toHaveLength(3);
    expect(
      screen.getByRole('button', { name: /^Word counter.*Best after Module 9$/ }),
    ).toBeVisible();
  });

  it('labels a project that has a program as started', async () => {
    await renderScreen(ProjectsScreen, { scenario: 'projectStarted' });

    expect(screen.getByLabelText(/^Temperature converter.*Started$/)).toBeVisible();
  });
});

describe('Project Detail', () => {
  it('links to the program of a started project from the overview and the starter', async () => {
    await renderScreen(ProjectDetailScreen, { params, scenario: 'projectStarted' });

    expect(screen.getAllByText('Open my program')).toHaveLength(2);
  });

  it('does not render the solution before it is requested', async () => {
    await renderScreen(ProjectDetailScreen, { params });

    expect(screen.queryByText(SOLUTION_LINE, { includeHiddenElements: true })).toBeNull();
  });

  it('marks the lines that the solution adds', async () => {
    await renderScreen(ProjectDetailScreen, { params });

    await pressButton('Show solution');

    expect(screen.getByText(SOLUTION_LINE)).toHaveAccessibleName(/^Added:/);
  });

  it('switches from the solution to the starter', async () => {
    await renderScreen(ProjectDetailScreen, { params });
    await pressButton('Show solution');

    await pressByRole('radio', 'Starter');

    expect(screen.queryByText(SOLUTION_LINE)).toBeNull();
    expect(screen.getAllByText(/# Step 3: change it to Celsius/)).toHaveLength(2);
  });

  it('copies the code without line numbers', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync');
    await renderScreen(ProjectDetailScreen, { params });

    await pressButton('Copy');

    expect(setString).toHaveBeenLastCalledWith(expect.stringMatching(/^# Temperature converter/));
  });

  it('shows the sample input with its blank line', async () => {
    await renderScreen(ProjectDetailScreen, { params: { projectId: 'word-counter' } });

    expect(screen.getByText(/on me!\s+\(blank line\)$/)).toBeVisible();
  });

  it('links a step to its lesson', async () => {
    await renderScreen(ProjectDetailScreen, { params });

    await pressByRole('link', 'Lesson: Order of operations');

    expect(onNavigate.mock.lastCall).toMatchObject([
      { params: { lessonId: 'order-of-operations' } },
    ]);
  });

  it('has no Run example for a project that is not runnable', async () => {
    const projects = contentBundle.projects.map((project) => ({ ...project, runnable: false }));
    const catalog = createCatalog({ ...contentBundle, projects });
    await renderScreen(ProjectDetailScreen, {
      params,
      services: { ...createTestServices(), catalog },
    });

    expect(screen.getByRole('heading', { name: 'Overview' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Run example' })).toBeNull();
  });

  it('runs the guessing game without sample input', async () => {
    await renderScreen(ProjectDetailScreen, { params: { projectId: 'number-guessing-game' } });

    await pressButton('Run example');

    expect(onNavigate.mock.lastCall).toMatchObject([
      { name: 'Playground', params: { stdin: undefined } },
    ]);
  });

  it('starts at the step of blockIndex', async () => {
    await renderScreen(ProjectDetailScreen, {
      params: { ...params, section: 'guidance', blockIndex: 1 },
    });

    emitSectionLayouts();
    emitLayout(/^Step 2/, { y: 120 });
    advanceFrame();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 612, animated: false });
  });

  it('marks the step of blockIndex', async () => {
    await renderScreen(ProjectDetailScreen, {
      params: { ...params, section: 'guidance', blockIndex: 1 },
    });

    expect(getMarkedView()).toContainElement(screen.getByRole('heading', { name: /^Step 2/ }));
  });

  it('mounts Take it further on demand, and then scrolls to it', async () => {
    await renderScreen(ProjectDetailScreen, { params });
    emitSectionLayouts();
    expect(screen.queryByRole('heading', { name: 'Take it further' })).toBeNull();

    await pressByRole('radio', 'Take it further');
    emitLayout('Take it further', { height: 500 });
    advanceFrame();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 3000, animated: false });
  });

  it('ignores a scroll before the sections are measured', async () => {
    await renderScreen(ProjectDetailScreen, { params });

    emitScroll(10);

    expect(screen.getByRole('radio', { name: 'Overview' })).toBeChecked();
  });

  it('selects the last chip at the end of the content', async () => {
    await renderScreen(ProjectDetailScreen, { params });
    emitSectionLayouts();

    emitScroll(1800);

    expect(screen.getByRole('radio', { name: 'Take it further' })).toBeChecked();
  });

  it('keeps the pressed chip selected when a clamped scroll is reported twice', async () => {
    await renderScreen(ProjectDetailScreen, { params });
    emitSectionLayouts();

    await pressByRole('radio', 'Explanation');
    emitLayout('Take it further', { height: 100 });
    emitScroll(1800);
    emitScroll(1800);

    expect(screen.getByRole('radio', { name: 'Explanation' })).toBeChecked();
  });
});
