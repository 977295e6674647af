import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { PLAYGROUND_TAB_ROUTE } from '@/dev/tabRoutes';
import { navigationRef } from '@/src/navigation/navigationRef';
import { getEditor, typeCode, waitForAutosave } from '@/test/support/editor';
import { pressButton, pressButtons, pressByRole } from '@/test/support/interactions';
import { openRoute, renderApp, type TestServices } from '@/test/support/renderApp';
import { createSampleLessonServices } from '@/test/support/sampleLesson';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

const lessonRoute = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;
const attemptRoute = { name: 'TestAttempt', params: { testId: 'first-steps' } } as const;
const exerciseRoute = { name: 'Exercise', params: { exerciseId: 'start-the-race' } } as const;
const playgroundRoute = { name: 'Playground', params: { code: 'example = 1' } } as const;

async function editCode() {
  await typeCode('x = 1');
  await waitForAutosave();
}

async function scrollAndLeaveLesson() {
  fireEvent.scroll(screen.getByText('First paragraph'), {
    nativeEvent: { contentOffset: { y: 640 } },
  });
  await pressButton('Back');
}

// The features' own tests cover the three kinds of answer, completion, solving, theme and reset.
describe('a failed write', () => {
  it.each([
    ['opening a lesson', {}, () => openRoute(lessonRoute)],
    ['a scroll position', { route: lessonRoute }, scrollAndLeaveLesson],
    ['a wrong quick check', { route: lessonRoute }, () => pressByRole('radio', 'A: One')],
    ['moving to the next question', { route: attemptRoute }, () => pressButton('Next')],
    [
      'a submission',
      { route: attemptRoute, scenario: 'passingAnswers' },
      () => pressButton('Submit'),
    ],
    ['discarding an attempt', { route: attemptRoute }, () => pressButtons('Close', 'Discard')],
    [
      'deleting an attempt',
      { route: { name: 'TestHistory' }, scenario: 'oneAttempt' },
      () => pressButtons(/^Delete ./, 'Delete'),
    ],
    ['a program', { route: PLAYGROUND_TAB_ROUTE }, editCode],
    [
      'deleting a program',
      { route: { name: 'Programs' }, scenario: 'fourPrograms' },
      () => pressButtons('Options for Quiz scores', 'Delete'),
    ],
    ['work on an exercise', { route: exerciseRoute, scenario: 'learner' }, editCode],
    [
      'the reminder',
      { route: { name: 'Settings' } },
      () => pressByRole('switch', 'Daily reminder'),
    ],
  ] as const)('is reported for %s', async (_name, renderOptions, triggerWrite) => {
    const services = createSampleLessonServices();
    const { databaseDriver } = await renderApp({ services, ...renderOptions });
    databaseDriver.shouldFail = (sql) => sql === 'commit';

    await triggerWrite();

    expect(screen.getByRole('alert', { name: /^That was not saved/ })).toBeOnTheScreen();
  });
});

describe.each([
  { route: exerciseRoute, savedCodeRoute: exerciseRoute, scenario: 'learner' },
  { route: playgroundRoute, savedCodeRoute: PLAYGROUND_TAB_ROUTE },
] as const)(
  'leaving $route.name after a failed autosave',
  ({ route, savedCodeRoute, scenario }) => {
    let services: TestServices;

    beforeEach(async () => {
      services = await renderApp({ route, scenario });
      services.databaseDriver.shouldFail = isWriteStatement;
      await editCode();
    });

    it('asks before leaving while a later edit waits for its autosave', async () => {
      await typeCode('x = 2');

      await pressButtons('Back', 'Stay here');

      expect(getEditor()).toHaveDisplayValue('x = 2');
    });

    it('closes the screen after a confirmation', async () => {
      await pressButtons('Back', 'Leave anyway');

      expect(screen.queryByLabelText('Python code')).toBeNull();
    });

    it('saves the code once writes succeed again', async () => {
      services.databaseDriver.shouldFail = () => false;

      await pressButton('Back');
      expect(screen.queryByLabelText('Python code')).toBeNull();
      await openRoute(savedCodeRoute);

      expect(getEditor()).toHaveDisplayValue('x = 1');
    });
  },
);

describe('a covered screen with unsaved code', () => {
  it('asks before a link to a tab removes it', async () => {
    const { databaseDriver } = await renderApp({ route: playgroundRoute });
    databaseDriver.shouldFail = isWriteStatement;
    await typeCode('x = 1');
    await openRoute({ name: 'Settings' });

    act(() => navigationRef.dispatch(StackActions.popTo('Tabs')));
    await pressButton('Stay here');

    expect(getEditor()).toHaveDisplayValue('x = 1');
  });
});
