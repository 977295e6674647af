import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { LessonScreen } from '@/components/features/lesson/LessonScreen';
import { seedMistakes } from '@/dev/scenarios/practice';
import { recordLessonOpened, saveScrollPosition } from '@/src/database/repositories/lessonProgress';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { getMarkedView } from '@/test/support/markedView';
import { emitAppState, openRoute, renderApp, type TestServices } from '@/test/support/renderApp';
import { restartScreen } from '@/test/support/renderScreen';
import { createSampleLessonServices, renderLesson } from '@/test/support/sampleLesson';
import { advanceFrame, getLastScrollOffset } from '@/test/support/scrolling';
import { isWriteStatement } from '@/test/support/sqlJsDriver';
import { advanceTime } from '@/test/support/time';

const lessonId = 'first-program';
const route = { name: 'Lesson', params: { lessonId } } as const;
const lookupRoute = { name: 'Lesson', params: { lessonId, isLookup: true } } as const;

function renderSampleApp(options) {
  return renderApp({ services: createSampleLessonServices(), ...options });
}

function getFirstParagraph() {
  return screen.getByText('First paragraph');
}

function scrollLesson(y: number) {
  fireEvent.scroll(getFirstParagraph(), { nativeEvent: { contentOffset: { y } } });
}

/** Lays the lesson out with block N at N times `blockHeight`. */
function emitLayout(blockHeight = 100) {
  let top = 0;
  jest.mocked(View.prototype.measureLayout).mockImplementation((_content, onSuccess) => {
    top += blockHeight;
    onSuccess(0, top);
  });
  fireEvent(getFirstParagraph(), 'layout', {
    nativeEvent: { layout: { height: 10 * blockHeight } },
  });
  advanceFrame();
}

function renderAtSavedPosition(blockIndex: number, scrollOffset: number) {
  async function seedDatabase(transaction) {
    await recordLessonOpened(transaction, lessonId, new Date(0));
    await saveScrollPosition(transaction, { lessonId, blockIndex, scrollOffset });
  }
  return renderLesson({ scenario: { seedDatabase } });
}

function reopenLesson(services: TestServices, params = { lessonId }) {
  return restartScreen(LessonScreen, { services, params });
}

/** A killed app writes nothing on exit. */
async function killAndRestartApp(services: TestServices) {
  services.databaseDriver.shouldFail = isWriteStatement;
  await reopenLesson(services);
}

describe('a link to a block', () => {
  it('marks the block', async () => {
    await renderLesson({ params: { lessonId, blockIndex: 0, isLookup: true } });

    expect(getMarkedView()).toHaveTextContent('First paragraph');
  });
});

describe('the reading position', () => {
  it('is restored at the same block after the blocks change height', async () => {
    await renderSampleApp({ route });
    emitLayout(100);
    scrollLesson(620);
    await pressButton('Back');

    await openRoute(route);
    emitLayout(150);

    expect(getLastScrollOffset()).toBe(920);
  });

  it('is saved 400 ms after scrolling stops', async () => {
    const services = await renderLesson();
    scrollLesson(320);

    await advanceTime(400);
    await killAndRestartApp(services);
    emitLayout();

    expect(getLastScrollOffset()).toBe(320);
  });

  it('is saved when the app enters the background', async () => {
    const services = await renderLesson();
    scrollLesson(320);

    await emitAppState('background');
    await killAndRestartApp(services);
    emitLayout();

    expect(getLastScrollOffset()).toBe(320);
  });

  it('is restored again after a second layout pass', async () => {
    await renderAtSavedPosition(6, 20);
    emitLayout(100);
    scrollLesson(620);

    emitLayout(110);

    expect(getLastScrollOffset()).toBe(680);
  });

  it('mounts every section when it is a page offset of schema version 2', async () => {
    await renderAtSavedPosition(0, 2000);

    expect(screen.getByText('Last paragraph')).toBeOnTheScreen();
  });

  it('is restored after a touch that precedes the layout', async () => {
    await renderAtSavedPosition(6, 20);

    fireEvent(getFirstParagraph(), 'touchStart');
    emitLayout();

    expect(getLastScrollOffset()).toBe(620);
  });

  it.each([
    ['a touch', () => fireEvent(getFirstParagraph(), 'touchStart')],
    ['a scroll', () => scrollLesson(900)],
  ])('is not restored again after %s', async (_name, interact) => {
    await renderAtSavedPosition(6, 20);
    emitLayout(100);

    interact();
    emitLayout(110);

    expect(getLastScrollOffset()).toBe(620);
  });

  it('waits for the layout of a block that is chosen in the contents sheet', async () => {
    await renderLesson();
    await pressButton('Contents');
    await pressButton('Heading in block 9');

    emitLayout();

    expect(getLastScrollOffset()).toBe(900);
  });
});

describe('code above the saved position', () => {
  it('is highlighted only after a scroll up', async () => {
    await renderAtSavedPosition(6, 20);
    scrollLesson(620);
    expect(screen.queryByText('"Hello, world!"')).toBeNull();

    scrollLesson(600);

    expect(screen.getByText('"Hello, world!"')).toBeOnTheScreen();
  });
});

describe('the feedback of a new answer', () => {
  it.each([
    ['is scrolled above the footer', 100, 178],
    ['is scrolled to its top when it is taller than the viewport', 900, 650],
  ])('%s', async (_name, feedbackHeight, expectedOffset) => {
    await renderLesson();
    fireEvent(
      screen.UNSAFE_getByProps({ scrollEventThrottle: 16, keyboardShouldPersistTaps: 'handled' }),
      'layout',
      { nativeEvent: { layout: { height: 600 } } },
    );
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_content, onSuccess) => onSuccess(0, 650, 350, feedbackHeight));

    await pressByRole('radio', 'B: Two');
    await advanceTime(16);

    expect(getLastScrollOffset()).toBe(expectedOffset);
  });
});

describe('a look-up', () => {
  it('does not change Continue', async () => {
    await renderSampleApp({ route: lookupRoute });

    await pressButton('Next');
    await pressButton('Back');

    expect(screen.getByText('Start Module 1')).toBeVisible();
  });

  it('does not change the saved position', async () => {
    const services = await renderAtSavedPosition(6, 20);

    await reopenLesson(services, lookupRoute.params);
    scrollLesson(1500);
    await advanceTime(400);
    await reopenLesson(services);
    emitLayout();

    expect(getLastScrollOffset()).toBe(620);
  });

  it('sets Continue to its position after an answer', async () => {
    await renderSampleApp({ route: lookupRoute });
    scrollLesson(800);

    await pressByRole('radio', 'B: Two');
    await pressButton('Back');
    await pressButton(/^Continue/);
    emitLayout();

    expect(getLastScrollOffset()).toBe(800);
  });

  it('opens at the quick check whose link is pressed', async () => {
    const seedDatabase = (transaction, services) => seedMistakes(transaction, services, 1);
    const reviewRoute = { name: 'PracticeRound', params: { type: 'review' } };
    await renderSampleApp({ scenario: { seedDatabase }, route: reviewRoute });
    await pressByRole('radio', /: Two/);

    await pressByRole('link', /^Lesson: /);
    emitLayout();

    expect(getLastScrollOffset()).toBe(792);
  });
});
