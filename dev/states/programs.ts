import { getOutput } from '../playwright/console';
import { runInPlayground } from '../playwright/editor';
import { PLAYGROUND_TAB_ROUTE as route } from '../tabRoutes';
import type { AppState, AppStates, Step } from './appState';

const SPIRAL_CODE =
  'from turtle import *\nfor n in range(120):\n    pencolor(["red", "orange", "green", "blue"][n % 4])\n    forward(n)\n    left(89)';
const INFINITE_WRITE_CODE = 'log = open("log.txt", "w")\nprint("Writing")\nwhile True: pass';
const WRITE_CODE = 'with open("notes.txt", "w") as file:\n    file.write("Milk")\nprint("Saved")';

function createState(steps: Step[], expectedText?: string): AppState {
  return { route, scenario: 'fourPrograms', steps, expectedText };
}

function createAuditedState(steps: Step[], expectedText: string): AppState {
  return { ...createState(steps, expectedText), isAudited: true };
}

const enterLongName: Step = (page) =>
  page.getByRole('textbox', { name: 'Name' }).fill('A very long name. '.repeat(4));

export const PROGRAM_STATES: AppStates = {
  'programs-saved': createState([]),
  'programs-empty': { route: { name: 'Programs' } },
  'programs-undo': createAuditedState(['My programs', 'Options for Program 1', 'Delete'], 'Undo'),
  'programs-drawing': createState(
    [
      (page) => runInPlayground(page, SPIRAL_CODE),
      (page) => page.getByRole('button', { name: 'Enlarge' }).waitFor(),
      (page) => page.getByRole('button', { name: 'Step through' }).waitFor(),
      'My programs',
    ],
    'Open now',
  ),
  'programs-no-results': createState([
    'My programs',
    (page) => page.getByRole('searchbox').fill('dragon'),
  ]),
  'programs-menu': createAuditedState(['My programs', 'Options for Spell'], 'Copy all'),
  'programs-rename': createAuditedState(
    ['My programs', 'Options for Spell', 'Rename', enterLongName],
    'Save',
  ),
  'programs-versions-empty': { route, steps: ['Earlier versions'] },
  'programs-versions': createAuditedState(['Earlier versions'], 'When you ran it'),
  'programs-version-preview': createAuditedState(['Earlier versions', 'Before a big'], 'Restore'),
  'programs-files-empty': { route, steps: ['Files'] },
  'programs-files': createAuditedState(['Files'], 'scores.txt'),
  'programs-file-deletion': createAuditedState(['Files', 'scores.txt', 'Delete'], 'Yes, delete'),
  'programs-files-discarded': createState([
    (page) => runInPlayground(page, INFINITE_WRITE_CODE),
    (page) => getOutput(page).getByText('Writing').waitFor(),
    'Stop',
  ]),
  'programs-files-example': {
    route: { name: 'Playground', params: { name: 'Writing files', code: WRITE_CODE } },
    steps: [/^Run$/],
    expectedText: 'Finished',
  },
};
