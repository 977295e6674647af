import { LessonScreen } from '@/components/features/lesson/LessonScreen';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';

import { createTestServices } from './renderApp';
import { renderScreen } from './renderScreen';

const [firstLesson, ...otherLessons] = contentBundle.lessons;

const question = {
  id: 'sample-check',
  lessonId: firstLesson.id,
  stem: 'What is one plus one?',
  code: 'print(1 + 1)',
  optionFormat: 'text',
  options: ['One', 'Two', 'Three', 'Four'],
  correctIndex: 1,
  explanation: 'One and one make two.',
  difficulty: 'beginner',
  pool: 'check',
  category: 'concept',
};

const blocks = [
  { type: 'text', text: 'First paragraph' },
  {
    type: 'code',
    language: 'python',
    code: 'print("Hello, world!")',
    expectedOutput: 'Hello, world!\n',
  },
  firstLesson.blocks.find((block) => block.type === 'image'),
  ...[3, 4, 5, 6, 7].map((index) => ({ type: 'text', text: `Block ${index}` })),
  { type: 'check', checkId: question.id },
  { type: 'text', text: '## Heading in block 9' },
  { type: 'text', text: 'Last paragraph', calloutType: 'recap' },
];

const catalog = createCatalog({
  ...contentBundle,
  lessons: [
    { ...firstLesson, blocks, estMinutes: 5 },
    ...otherLessons.map((lesson) => ({ ...lesson, blocks: [{ type: 'text', text: 'Prose' }] })),
  ],
  questions: [question, { ...question, id: 'sample-check-2' }, ...contentBundle.questions],
});

/** Services in whose catalog `first-program` has fixed blocks, and other lessons one paragraph. */
export function createSampleLessonServices() {
  return { ...createTestServices(), catalog };
}

export function renderLesson(options = {}) {
  const params = { lessonId: firstLesson.id };
  return renderScreen(LessonScreen, { services: createSampleLessonServices(), params, ...options });
}
