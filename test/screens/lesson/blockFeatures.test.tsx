import { screen } from '@testing-library/react-native';
import MarkdownIt from 'markdown-it';

import { LessonScreen } from '@/components/features/lesson/LessonScreen';
import { renderScreen } from '@/test/support/renderScreen';
import { catalog } from '@/test/support/testDatabase';

const markdown = new MarkdownIt();

/** Returns what selects a renderer for `block`: its fields, its item's fields and its Markdown. */
function listFeatures(block) {
  const item = catalog.findTask(block.taskId) ?? catalog.findQuestion(block.checkId) ?? block;
  const kind = `${block.type} ${item.kind ?? item.optionFormat ?? item.language}`;
  const tokens = markdown.parse(block.text ?? '', {}).flatMap((token) => token.children ?? token);
  return [
    `${kind} in ${block.calloutType}`,
    ...Object.keys(item).map((field) => `${kind} with ${field}`),
    ...tokens.map(({ type }) => type),
  ];
}

const lessonIdsByFeature = new Map(
  catalog.lessons.flatMap(({ id, blocks }) =>
    blocks.flatMap(listFeatures).map((feature) => [feature, id]),
  ),
);

describe('a lesson for each feature that the blocks of the course use', () => {
  it.each([...new Set(lessonIdsByFeature.values())])(
    'renders %s through to its recap',
    async (lessonId) => {
      const blockIndex = catalog.getLesson(lessonId).blocks.length - 1;

      await renderScreen(LessonScreen, { params: { lessonId, blockIndex } });

      expect(screen.getAllByText(/^(Why it works|Common mistake|Recap)$/)).toHaveLength(3);
    },
  );
});
