import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { pressButton } from '@/test/support/interactions';
import { emitAppState, openRoute, renderApp, restartApp } from '@/test/support/renderApp';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

const route = { name: 'Lesson', params: { lessonId: 'first-program' } } as const;

function scrollLesson(y: number) {
  fireEvent.scroll(screen.getByText(/^A ticket machine/), {
    nativeEvent: { contentOffset: { y } },
  });
}

function emitSectionLayout(text: string | RegExp, y: number) {
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { y } } });
}

function getLastScrollOffset() {
  return jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall?.[0].y;
}

describe('lesson scroll position', () => {
  it('is restored after leaving the lesson', async () => {
    await renderApp({ route });
    scrollLesson(640);
    await pressButton('Back');

    await openRoute(route);
    emitSectionLayout(/^A ticket machine/, 50);

    expect(getLastScrollOffset()).toBe(640);
  });

  it('is saved when the app enters the background', async () => {
    const services = await renderApp({ route });
    scrollLesson(320);

    await emitAppState('background');
    // A killed app writes nothing more.
    services.databaseDriver.shouldFail = isWriteStatement;
    await restartApp(services, route);
    emitSectionLayout(/^A ticket machine/, 50);

    expect(getLastScrollOffset()).toBe(320);
  });

  it('starts at the section of blockIndex', async () => {
    await renderApp({
      route: { name: 'Lesson', params: { lessonId: 'first-program', blockIndex: 1 } },
    });

    emitSectionLayout('One instruction', 210);

    expect(getLastScrollOffset()).toBe(210);
  });

  it('waits for the layout of a section that is chosen in the contents sheet', async () => {
    await renderApp({ route });
    await pressButton('Contents');
    await pressButton('One instruction');

    emitSectionLayout('One instruction', 210);

    expect(getLastScrollOffset()).toBe(210);
  });
});
