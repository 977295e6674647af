import { LessonTask } from '@/components/lesson/LessonTask';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { recordItemAnswer } from '@/src/database/repositories/lessonAnswers';

import { createTestServices } from './renderApp';
import { renderComponent } from './renderScreen';

const fields = {
  lessonId: 'first-program',
  goal: 'The goal.',
  hint: 'The hint.',
  explanation: 'The explanation.',
};

const errorHints = [
  { exceptionType: 'ZeroDivisionError', hintTemplate: 'The error hint. General advice.' },
];

export const blanksTask = {
  ...fields,
  id: 'sample-blanks',
  kind: 'blanks',
  code: 'print(____ + ____)',
  solutionCode: 'print(1 + 2)',
  tokens: ['5', '2', '1'],
  answers: ['1', '2'],
  expectedOutput: '3',
};

export const faultyLineTask = {
  ...fields,
  id: 'sample-faulty-line',
  kind: 'faultyLine',
  code: 'x = 1\nprint(x)',
  solutionCode: 'x = 7\nprint(x)',
  lineNumber: 1,
  repairs: ['x = 8', 'x = 7'],
  correctIndex: 1,
  actualOutput: '1',
  expectedOutput: '7',
};

export const predictionTask = {
  ...fields,
  id: 'sample-prediction',
  kind: 'prediction',
  code: 'print([1] + [2])',
  solutionCode: 'print([1] + [2])',
  expectedOutput: '[1, 2]',
};

/** Renders a card for each of `tasks`. `storedAnswer` is an earlier answer to the first. */
export function renderTasks(tasks, storedAnswer?) {
  const services = {
    ...createTestServices(),
    catalog: createCatalog({ ...contentBundle, tasks, errorHints }),
  };
  const answer = {
    source: 'task',
    itemId: tasks[0].id,
    lessonId: fields.lessonId,
    ...storedAnswer,
  };
  const scenario = storedAnswer && {
    seedDatabase: (transaction) => recordItemAnswer(transaction, answer, new Date(0)),
  };
  const cards = tasks.map(({ id }) => <LessonTask key={id} taskId={id} />);
  return renderComponent(cards, { services, scenario });
}
