import type { AppStates, Step } from './appState';
import { getEditor, pasteCode } from '../playwright/editor';

const scenario = 'statementsFail';

function createHistoryStates(tabName: string): AppStates {
  const name = `${tabName.toLowerCase()}-history`;
  const steps: Step[] = [(page) => page.getByRole('tab', { name: tabName }).tap(), /^History$/];
  return {
    [`${name}-loading`]: { scenario: 'statementsHang', steps, isLoading: true },
    [`${name}-load-failed`]: { scenario, steps },
  };
}

export const FAILURE_STATES: AppStates = {
  ...createHistoryStates('Tests'),
  ...createHistoryStates('Daily'),
  'lesson-load-failed': { scenario, steps: ['Continue:'], expectedText: 'could not be loaded' },
  'lesson-save-failed': {
    scenario: 'insertsFail',
    steps: ['Continue:', 'Mark complete'],
    expectedText: 'That was not saved',
  },
  'daily-save-failed': {
    scenario,
    steps: ['Daily question', /^A: /, 'Check answer'],
    expectedText: 'That was not saved',
    isAudited: true,
  },
  'playground-save-failed': {
    scenario: 'insertsFail',
    route: { name: 'Playground', params: { code: '' } },
    steps: [
      (page) => pasteCode(getEditor(page), 'pass'),
      (page) => page.getByRole('alert').waitFor(),
      /^Back$/,
    ],
    expectedText: 'Leave without saving?',
    isAudited: true,
  },
  'storage-corrupt': { scenario: 'corruptStorage', isAudited: true },
  'storage-reset': {
    scenario: 'corruptStorage',
    steps: ['Reset local data'],
    expectedText: 'Reset local data?',
    isAudited: true,
  },
  'storage-full-disk': { scenario: 'fullDisk' },
  'storage-unreadable': { scenario: 'unreadableStorage' },
  'unexpected-error': { scenario: 'renderFails', isAudited: true },
};
