import type { AppStates } from './appState';

const referenceRoute = { name: 'Reference' } as const;
const guideRoute = { name: 'Guide', params: { guideId: 'planning-a-program' } } as const;
const sheetRoute = { name: 'CheatSheet', params: { moduleId: 'lists' } } as const;

export const REFERENCE_STATES: AppStates = {
  'reference-sheets': { route: referenceRoute, expectedText: 'Module 7', isAudited: true },
  'reference-guides': { route: referenceRoute, steps: ['Guides'] },
  'reference-glossary': { route: referenceRoute, steps: ['Glossary'] },
  'cheat-sheet': { route: sheetRoute, steps: ['Add and remove'] },
  'cheat-sheet-traps': {
    route: { name: 'CheatSheet', params: { moduleId: 'lists', rowId: 'split' } },
    steps: [/into a list of words/],
  },
  'cheat-sheet-largest-font': {
    scenario: 'largestCodeFont',
    route: { name: 'CheatSheet', params: { moduleId: 'lists', rowId: 'zip' } },
    expectedText: 'Lesson:',
  },
  'cheat-sheet-marked-row': {
    route: { name: 'CheatSheet', params: { moduleId: 'lists', rowId: 'update-each' } },
    expectedText: 'Lesson:',
    isAudited: true,
  },
  guide: { route: guideRoute },
  'guide-contents': { route: guideRoute, steps: ['Contents'], expectedText: 'In this guide' },
  'guide-ending': {
    route: guideRoute,
    steps: ['Contents', 'Recap'],
    expectedText: 'Back to the course',
    isAudited: true,
  },
};
