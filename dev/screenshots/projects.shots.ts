import { defineScreenshot } from './defineScreenshot';

const params = { projectId: 'temperature-converter' };

defineScreenshot('projects', { route: { name: 'Tabs', params: { screen: 'ProjectsTab' } } });
defineScreenshot('project-overview', { route: { name: 'ProjectDetail', params } });
defineScreenshot('project-guidance', {
  route: { name: 'ProjectDetail', params: { ...params, section: 'guidance', stepIndex: 1 } },
});
defineScreenshot('project-solution-hidden', {
  route: { name: 'ProjectDetail', params: { ...params, section: 'solution' } },
});
defineScreenshot('project-solution-shown', {
  route: { name: 'ProjectDetail', params: { ...params, section: 'solution' } },
  prepareScreen: (page) => page.getByRole('button', { name: 'Show solution' }).click(),
});
defineScreenshot('project-expected-output', {
  route: { name: 'ProjectDetail', params: { ...params, section: 'expectedOutput' } },
});
defineScreenshot('project-not-runnable', {
  route: { name: 'ProjectDetail', params: { projectId: 'inventory-and-sales-management-system' } },
});
