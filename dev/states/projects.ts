import type { ProjectSection } from '@/src/navigation/projectSections';
import { expect } from '@playwright/test';

import { PROJECTS_TAB_ROUTE } from '../tabRoutes';
import type { AppState, AppStates, Step } from './appState';

function createSectionState(section: ProjectSection, name: string, ...steps: Step[]): AppState {
  return {
    route: { name: 'ProjectDetail', params: { projectId: 'temperature-converter', section } },
    steps: [(page) => expect(page.getByRole('heading', { name })).toBeInViewport(), ...steps],
  };
}

export const PROJECT_STATES: AppStates = {
  projects: { route: PROJECTS_TAB_ROUTE, scenario: 'activitiesDone', isAudited: true },
  'project-overview': createSectionState('overview', 'Overview'),
  'project-started': { ...createSectionState('overview', 'Overview'), scenario: 'projectStarted' },
  'project-guidance': createSectionState('guidance', 'Guidance steps'),
  'project-starter': createSectionState('starterCode', 'Starter code'),
  'project-code-20': {
    ...createSectionState('starterCode', 'Starter code'),
    scenario: 'largestCodeFont',
  },
  'project-solution-hidden': createSectionState('solution', 'Solution'),
  'project-solution-shown': {
    ...createSectionState('solution', 'Solution', 'Show solution'),
    expectedText: 'lines added',
    isAudited: true,
  },
  'project-switch-pinned': createSectionState(
    'solution',
    'Solution',
    'Show solution',
    async (page) => {
      await page.getByText('"Nothing is that cold!"').scrollIntoViewIfNeeded();
      await page.getByTestId('pinned-switch').waitFor();
    },
  ),
  'project-expected-output': createSectionState('expectedOutput', 'Expected output'),
  'project-extensions': createSectionState('extensions', 'Take it further'),
  'project-longest-title': {
    route: {
      name: 'ProjectDetail',
      params: { projectId: 'inventory-and-sales-management-system' },
    },
  },
};
