import { screen } from '@testing-library/react-native';

import { contentBundle } from '@/src/content/bundle';
import { renderApp } from '@/test/support/renderApp';

it.each(contentBundle.lessons)('renders the lesson $id through to its recap', async ({ id }) => {
  await renderApp({ route: { name: 'Lesson', params: { lessonId: id } } });

  expect(screen.getAllByText(/^(Why it works|Common mistake|Recap)$/)).toHaveLength(3);
});
