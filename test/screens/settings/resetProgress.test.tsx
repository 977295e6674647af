import { fireEvent, screen } from '@testing-library/react-native';

import { CONFIRMATION_DELAY_MS } from '@/components/features/settings/ConfirmDeletionButton';
import { SettingsScreen } from '@/components/features/settings/SettingsScreen';
import { typeCode } from '@/test/support/editor';
import { pressButton, pressByRole } from '@/test/support/interactions';
import { openRoute, renderApp, unmountApp, type TestServices } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';
import { isWriteStatement } from '@/test/support/sqlJsDriver';
import { openTestDatabase, readAllTables } from '@/test/support/testDatabase';
import { advanceTime } from '@/test/support/time';

const route = { name: 'Settings' } as const;
const scenario = 'learner';

const ALL_TABLES = [
  'answer_events',
  'daily_entries',
  'exercise_progress',
  'lesson_progress',
  'placements',
  'practice_cards',
  'program_files',
  'program_versions',
  'programs',
  'settings',
  'tab_program',
  'test_attempts',
];

async function openSecondConfirmation() {
  await pressButton('Reset progress');
  await pressButton('Continue');
  await advanceTime(CONFIRMATION_DELAY_MS);
}

async function confirmReset() {
  await openSecondConfirmation();
  await pressButton('Delete all progress');
}

/** Unmounts the app, and returns the names of the tables that have rows. */
async function listNonEmptyTables({ databaseDriver }: TestServices) {
  await unmountApp();
  const database = await openTestDatabase(databaseDriver);
  const tables = await database.read(readAllTables);
  return Object.keys(tables).filter((name) => tables[name].length > 0);
}

describe('Reset progress', () => {
  it('clears lessons, tests, daily answers, programs, exercises and practice', async () => {
    const services = await renderApp({ scenario, route });

    await confirmReset();

    expect(screen.getByRole('alert')).toHaveTextContent('Progress reset');
    expect(await listNonEmptyTables(services)).toEqual(['settings']);
  });

  it('deletes nothing when the second confirmation is cancelled', async () => {
    const services = await renderScreen(SettingsScreen, { scenario });

    await openSecondConfirmation();
    await pressButton('Cancel');

    expect(await listNonEmptyTables(services)).toEqual(ALL_TABLES);
  });

  it('cannot be confirmed by a double tap', async () => {
    await renderScreen(SettingsScreen);

    await pressButton('Reset progress');
    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Delete all progress' })).toBeDisabled();
  });

  it('reports a failed write', async () => {
    const { databaseDriver } = await renderScreen(SettingsScreen);
    databaseDriver.shouldFail = isWriteStatement;

    await confirmReset();

    expect(screen.getByRole('alert')).toHaveTextContent(/That was not saved/);
  });

  it('closes a covered screen without saving its unsaved code', async () => {
    const services = await renderApp({ route: { name: 'Playground', params: { code: '' } } });
    services.databaseDriver.shouldFail = isWriteStatement;
    await typeCode('x = 1');
    await openRoute(route);
    services.databaseDriver.shouldFail = () => false;

    await confirmReset();

    expect(screen.queryByLabelText('Python code', { includeHiddenElements: true })).toBeNull();
    expect(await listNonEmptyTables(services)).toEqual(['settings']);
  });

  it('keeps the reminder', async () => {
    const { reminderScheduler } = await renderApp({ route });
    await pressByRole('switch', 'Daily reminder');

    await confirmReset();

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
    expect(reminderScheduler.scheduledReminder?.time).toBe('19:00');
  });

  it('clears the code of a mounted Playground tab', async () => {
    await renderApp();
    await pressByRole('tab', 'Playground');
    fireEvent.changeText(screen.getByLabelText('Python code'), 'old_code = 1');
    await pressButton('Settings');

    await confirmReset();
    await pressButton('Back');
    await pressByRole('tab', 'Playground');

    expect(screen.getByLabelText('Python code')).not.toHaveDisplayValue('old_code = 1');
  });
});
