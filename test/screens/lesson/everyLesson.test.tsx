import { screen } from '@testing-library/react-native';

import { LessonScreen } from '@/components/features/lesson/LessonScreen';
import { contentBundle } from '@/src/content/bundle';
import { renderScreen } from '@/test/support/renderScreen';

it.each(contentBundle.lessons)('renders the lesson $id through to its recap', async ({ id }) => {
  await renderScreen(LessonScreen, { params: { lessonId: id } });

  expect(screen.getAllByText(/^(Why it works|Common mistake|Recap)$/)).toHaveLength(3);
});
