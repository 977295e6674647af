import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import ConfettiCannon from 'react-native-confetti-cannon';

import { NextStepButton } from '@/components/features/exercises/NextStepButton';
import { LessonScreen } from '@/components/features/lesson/LessonScreen';
import { seedDoneActivities } from '@/dev/scenarios/learn';
import { recordItemAnswer } from '@/src/database/repositories/lessonAnswers';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { onNavigate, renderComponent, renderScreen } from '@/test/support/renderScreen';
import { createSampleLessonServices } from '@/test/support/sampleLesson';
import { isWriteStatement } from '@/test/support/sqlJsDriver';
import { catalog } from '@/test/support/testDatabase';

const lessonId = 'first-program';
const activitiesDone = {
  seedDatabase: (transaction, services) => seedDoneActivities(transaction, services, lessonId),
};

function renderLesson(scenario, params = { lessonId }) {
  return renderScreen(LessonScreen, { services: createSampleLessonServices(), scenario, params });
}

describe('the lesson summary', () => {
  it('shows the score after Mark complete when every activity is done', async () => {
    await renderLesson(activitiesDone);

    await pressButton('Mark complete');

    expect(screen.getByText('1/1')).toBeVisible();
  });

  it('counts the activities that are not done', async () => {
    await renderLesson('lastLessonOfModule', { lessonId, summaryMode: 'review' });

    expect(screen.getByText('2 things left to do')).toBeVisible();
  });

  it('omits the score when no first answer is correct', async () => {
    const check = { source: 'check', itemId: 'sample-check', lessonId };
    const seedDatabase = (transaction) =>
      recordItemAnswer(transaction, { ...check, response: 0, isCorrect: false }, new Date(0));

    await renderLesson({ seedDatabase }, { lessonId, summaryMode: 'review' });

    expect(screen.queryByText('right first time')).toBeNull();
  });

  it('opens the next module after the last lesson of a module', async () => {
    await renderLesson('lastLessonOfModule', { lessonId: 'reading-error-messages' });

    await pressButton('Mark complete');
    await pressButton('Next: Variables');

    expect(screen.getByRole('heading', { name: 'Variables' })).toBeVisible();
  });

  it('opens a challenge on the lesson', async () => {
    await renderLesson(undefined, { lessonId: 'nested-loops', summaryMode: 'review' });

    await pressButton(/A challenge on this lesson$/);

    expect(onNavigate.mock.lastCall).toMatchObject([{ name: 'Exercise' }]);
  });

  it('offers no solved challenge', async () => {
    await renderLesson('allChallengesSolved', { lessonId: 'nested-loops', summaryMode: 'review' });

    expect(screen.queryByText('A challenge on this lesson')).toBeNull();
  });

  it('opens Projects when the course is complete', async () => {
    await renderLesson('courseComplete', { lessonId, summaryMode: 'review' });

    await pressButton('See projects');

    expect(onNavigate.mock.lastCall).toMatchObject([{ params: { screen: 'ProjectsTab' } }]);
  });

  it.each([
    [1, 'completion'],
    [0, 'review'],
  ])('has %i confetti cannons for a completed module in %s mode', async (count, summaryMode) => {
    await renderLesson('courseComplete', { lessonId, summaryMode });

    expect(screen.UNSAFE_queryAllByType(ConfettiCannon)).toHaveLength(count);
  });
});

describe('Next', () => {
  it.each([
    ['Complete and continue', 'Completed'],
    ['Continue without marking', 'Mark complete'],
  ])(
    'offers "%s" when every activity is done, which leaves "%s"',
    async (choice, expectedLabel) => {
      await renderLesson(activitiesDone);

      await pressButton('Next');
      await pressButton(choice);
      await pressButton('Previous');

      expect(screen.getByRole('button', { name: expectedLabel })).toBeVisible();
    },
  );

  it('makes no offer while an activity is not done', async () => {
    await renderLesson(undefined);
    await pressByRole('radio', 'B: Two');

    await pressButton('Next');

    expect(screen.getByRole('heading', { name: 'Printing output' })).toBeVisible();
  });

  it('makes no offer in a completed lesson', async () => {
    await renderLesson(activitiesDone);
    await pressButton('Mark complete');
    await pressButton('Close');

    await pressButton('Next');

    expect(screen.getByRole('heading', { name: 'Printing output' })).toBeVisible();
  });
});

describe('a solved exercise', () => {
  const [exercise] = catalog.getLessonExercises(lessonId);
  const button = <NextStepButton exercise={exercise} />;

  function UnmountingButton() {
    const [isMounted, setIsMounted] = useState(true);
    return isMounted && <NextStepButton exercise={exercise} onPress={() => setIsMounted(false)} />;
  }

  it('opens the summary with Complete lesson', async () => {
    await renderApp({
      services: createSampleLessonServices(),
      scenario: activitiesDone,
      route: { name: 'Lesson', params: { lessonId, blockIndex: 10 } },
    });
    await pressButton(/Exercise solved$/);

    await pressButton('Complete lesson');

    expect(screen.getByText('4 more lessons to finish “Getting started”.')).toBeVisible();
  });

  it('opens the summary when Complete lesson unmounts during the write', async () => {
    await renderComponent(<UnmountingButton />);

    await pressButton('Complete lesson');

    expect(onNavigate.mock.lastCall).toMatchObject([{ params: { summaryMode: 'completion' } }]);
  });

  it('stays open when the completion is not stored', async () => {
    const { databaseDriver } = await renderComponent(button);
    databaseDriver.shouldFail = isWriteStatement;

    await pressButton('Complete lesson');

    expect(onNavigate).not.toHaveBeenCalled();
  });

  it('opens the summary of a completed lesson for review', async () => {
    await renderComponent(button, { scenario: 'lastLessonOfModule' });

    await pressButton('See summary');

    expect(onNavigate.mock.lastCall).toMatchObject([{ params: { summaryMode: 'review' } }]);
  });
});
