import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { AppRoute } from '@/dev/navigateToRoute';
import {
  DAILY_TAB_ROUTE,
  LEARN_TAB_ROUTE,
  PLAYGROUND_TAB_ROUTE,
  PROJECTS_TAB_ROUTE,
  TESTS_TAB_ROUTE,
} from '@/dev/tabRoutes';
import type { RootStackParamList, TabParamList } from '@/src/navigation/routes';
import type { TraceStep } from '@/src/python/trace/types';
import { pressButton } from '@/test/support/interactions';
import { createTestServices, openRoute, renderApp } from '@/test/support/renderApp';
import { advanceTime } from '@/test/support/time';

type HostElement = typeof screen.root;
type ScreenName = Exclude<keyof RootStackParamList, 'Tabs'> | keyof TabParamList;

const CODE = 'x = 1';

/** The type makes a new route or tab an error until it has an entry. */
const ROUTES: Record<ScreenName, AppRoute> = {
  LearnTab: LEARN_TAB_ROUTE,
  TestsTab: TESTS_TAB_ROUTE,
  DailyTab: DAILY_TAB_ROUTE,
  ProjectsTab: PROJECTS_TAB_ROUTE,
  PlaygroundTab: PLAYGROUND_TAB_ROUTE,
  Modules: { name: 'Modules' },
  // A link to the last block mounts the whole lesson.
  Lesson: { name: 'Lesson', params: { lessonId: 'first-program', blockIndex: 26 } },
  Playground: { name: 'Playground', params: { code: 'print(input())' } },
  Programs: { name: 'Programs' },
  Trace: { name: 'Trace', params: { code: CODE } },
  Exercise: { name: 'Exercise', params: { exerciseId: 'rank-the-hotels' } },
  Challenges: { name: 'Challenges' },
  ChallengeSearch: { name: 'ChallengeSearch' },
  TestAttempt: { name: 'TestAttempt', params: { testId: 'first-steps' } },
  TestResult: { name: 'TestResult', params: { attemptId: 'attempt-0' } },
  TestHistory: { name: 'TestHistory' },
  Placement: { name: 'Placement' },
  DailyHistory: { name: 'DailyHistory' },
  ProjectDetail: { name: 'ProjectDetail', params: { projectId: 'temperature-converter' } },
  Practice: { name: 'Practice' },
  PracticeRound: { name: 'PracticeRound', params: { type: 'review' } },
  Progress: { name: 'Progress' },
  Reference: { name: 'Reference' },
  CheatSheet: { name: 'CheatSheet', params: { moduleId: 'lists' } },
  Guide: { name: 'Guide', params: { guideId: 'planning-a-program' } },
  Search: { name: 'Search' },
  Settings: { name: 'Settings' },
  About: { name: 'About' },
};

const OVERLAY_BUTTONS: [ScreenName, RegExp][] = [
  ['PlaygroundTab', /^Examples$/],
  ['Lesson', /contents/i],
  ['Exercise', /^Hints$/],
  ['TestAttempt', /show all questions/],
  ['Settings', /^Reset progress/],
];

function createStep(event: TraceStep['event']): TraceStep {
  const entries = [{ label: 'x', value: { typeName: 'int', text: '1' } }];
  return {
    event,
    frames: [{ id: 1, kind: 'module', name: 'module', lineNumber: 1 }],
    objects: { 1: { kind: 'record', typeName: 'frame', entries } },
    outputLength: 0,
  };
}

async function renderRoute(route: AppRoute) {
  const services = createTestServices();
  services.pythonRunner.setResult(CODE, { steps: [createStep('line'), createStep('end')] });
  await renderApp({ services, scenario: 'learner', route });
}

function isTextInput({ props }: HostElement) {
  return props.onChangeText !== undefined;
}

/** Returns the native views of pressables and text inputs, except a modal's hidden scrim. */
function listControls(): HostElement[] {
  return screen.UNSAFE_root.findAll(
    (element: HostElement) =>
      typeof element.type === 'string' &&
      (element.props.onClick !== undefined || isTextInput(element)) &&
      !element.props['aria-hidden'],
  );
}

function hasAccessibleAncestor({ parent }: HostElement): boolean {
  if (!parent) return false;
  const isAccessibleView = typeof parent.type === 'string' && parent.props.accessible === true;
  return isAccessibleView || hasAccessibleAncestor(parent);
}

function listViolations(control: HostElement): string[] {
  const label: string | undefined = control.props.accessibilityLabel ?? control.props['aria-label'];
  const violations = [];
  // A text input has its role from the system.
  if (!control.props.role && !isTextInput(control)) violations.push('has no role');
  if (!label && within(control).queryAllByText(/\S/).length === 0) violations.push('has no name');
  // VoiceOver cannot focus a descendant of an accessible view.
  if (hasAccessibleAncestor(control)) violations.push('is inside an accessible view');
  return violations.map((violation) => `Control "${label ?? ''}" ${violation}`);
}

// setUpScreenTests also fails each of these tests on a console warning or error.
describe(`every screen on ${Platform.OS}`, () => {
  it.each(Object.entries(ROUTES))('%s has only accessible controls', async (_name, route) => {
    await renderRoute(route);

    expect(listControls().length).toBeGreaterThan(0);
    expect(listControls().flatMap(listViolations)).toEqual([]);
  });

  it.each(OVERLAY_BUTTONS)('%s has only accessible controls after %s', async (name, buttonName) => {
    await renderRoute(ROUTES[name]);

    await pressButton(buttonName);

    expect(listControls().flatMap(listViolations)).toEqual([]);
  });
});

describe(`a sheet on ${Platform.OS}`, () => {
  const SUMMARY_ROUTE: AppRoute = {
    name: 'Lesson',
    params: { lessonId: 'first-program', summaryMode: 'offer' },
  };

  function querySummary() {
    return screen.queryByText('Mark it complete?', { includeHiddenElements: true });
  }

  function endTransition() {
    fireEvent(screen.getByRole('button', { name: 'Back' }), 'appear');
  }

  it('waits for the transition to its screen, on iOS only', async () => {
    await renderRoute(ROUTES.Settings);
    endTransition();

    await openRoute(SUMMARY_ROUTE);
    expect(querySummary() === null).toBe(Platform.OS === 'ios');

    endTransition();
    expect(querySummary()).toBeOnTheScreen();
  });

  it('waits until an earlier sheet has closed', async () => {
    await renderRoute(ROUTES.Lesson);
    await pressButton(/contents/i);

    await openRoute(SUMMARY_ROUTE);
    expect(querySummary()).not.toBeOnTheScreen();

    await pressButton('Close');
    await advanceTime(100);
    expect(querySummary()).toBeOnTheScreen();
  });

  it('is removed while another screen covers its own', async () => {
    await renderRoute(SUMMARY_ROUTE);

    await openRoute(ROUTES.Settings);

    expect(querySummary()).not.toBeOnTheScreen();
  });
});
