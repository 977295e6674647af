import { ScrollView } from 'react-native';

import { pressByRole } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

it.each([
  ['Learn', 'LearnTab'],
  ['Tests', 'TestsTab'],
  ['Daily', 'DailyTab'],
  ['Projects', 'ProjectsTab'],
  ['Playground', 'PlaygroundTab'],
] as const)('scrolls %s to the top on a press of its active tab', async (label, screen) => {
  await renderApp({ route: { name: 'Tabs', params: { screen } } });

  await pressByRole('tab', label);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
});

it('keeps the scroll offset on a press of another tab', async () => {
  await renderApp();

  await pressByRole('tab', 'Projects');

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
