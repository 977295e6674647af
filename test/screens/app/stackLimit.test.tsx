import { navigationRef } from '@/src/navigation/navigationRef';
import { getEditor, typeCode, waitForAutosave } from '@/test/support/editor';
import { pressButton } from '@/test/support/interactions';
import { openRoute, renderApp } from '@/test/support/renderApp';
import { createSampleLessonServices } from '@/test/support/sampleLesson';
import { isWriteStatement } from '@/test/support/sqlJsDriver';

function openLesson() {
  return openRoute({ name: 'Lesson', params: { lessonId: 'first-program', isLookup: true } });
}

async function openPrograms(...codes: string[]) {
  for (const code of codes) {
    await openLesson();
    await openRoute({ name: 'Playground', params: { code } });
  }
}

describe('a cycle of links', () => {
  it('does not grow the stack after three iterations', async () => {
    await renderApp({ services: createSampleLessonServices() });

    await openPrograms('a', 'b', 'c', 'd');

    expect(navigationRef.getRootState().routes).toHaveLength(7);
  });

  it('keeps a covered screen whose code could not be saved', async () => {
    const { databaseDriver } = await renderApp({ services: createSampleLessonServices() });
    await openPrograms('a', 'b');
    databaseDriver.shouldFail = isWriteStatement;
    await typeCode('unsaved = 1');
    await waitForAutosave();

    await openPrograms('c');
    await openLesson();
    for (let count = 0; count < 3; count++) await pressButton('Back');

    expect(getEditor()).toHaveDisplayValue('unsaved = 1');
  });
});
