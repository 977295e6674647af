import type { ProjectSection } from '@/src/navigation/projectSections';
import { expect } from '@playwright/test';

import { PROJECTS_TAB_ROUTE } from '../tabRoutes';
import { defineScreenshot } from './defineScreenshot';

const projectId = 'temperature-converter';

function defineSectionScreenshot(name: string, section: ProjectSection, heading: string): void {
  defineScreenshot(name, {
    route: { name: 'ProjectDetail', params: { projectId, section } },
    prepareScreen: (page) => expect(page.getByRole('heading', { name: heading })).toBeInViewport(),
  });
}

defineScreenshot('projects', { route: PROJECTS_TAB_ROUTE });
defineSectionScreenshot('project-overview', 'overview', 'Overview');
defineSectionScreenshot('project-guidance', 'guidance', 'Guidance steps');
defineSectionScreenshot('project-solution-hidden', 'solution', 'Solution');
defineSectionScreenshot('project-expected-output', 'expectedOutput', 'Expected output');
defineScreenshot('project-solution-shown', {
  route: { name: 'ProjectDetail', params: { projectId, section: 'solution' } },
  async prepareScreen(page) {
    const button = page.getByRole('button', { name: 'Show solution' });
    await expect(button).toBeInViewport();
    await button.tap();
  },
});
defineScreenshot('project-not-runnable', {
  route: { name: 'ProjectDetail', params: { projectId: 'inventory-and-sales-management-system' } },
});
