import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';

import { createTestServices } from './renderApp';

const [firstLesson, ...otherLessons] = contentBundle.lessons;

const question = {
  id: 'sample-check',
  lessonId: firstLesson.id,
  stem: 'What is one plus one?',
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
  lessons: [{ ...firstLesson, blocks, estMinutes: 5 }, ...otherLessons],
  questions: [question, ...contentBundle.questions],
});

/** Services in whose catalog `first-program` has fixed blocks, independent of the course text. */
export function createSampleLessonServices() {
  return { ...createTestServices(), catalog };
}
