import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { CONFIRMATION_DELAY_MS } from '@/components/features/settings/ConfirmDeletionButton';
import { pressButton } from '@/test/support/interactions';
import { createTestServices, openRoute, renderApp, unmountApp } from '@/test/support/renderApp';
import { renderComponent } from '@/test/support/renderScreen';
import { openTestDatabase } from '@/test/support/testDatabase';
import { advanceTime } from '@/test/support/time';

const PAGE_SIZE = 4096;

/** Starts the app on a learner's database file that has 100 bytes overwritten at `byteOffset`. */
async function renderWithCorruptFile(byteOffset = 0) {
  const services = await renderComponent(null, { scenario: 'lastLessonOfModule' });
  await unmountApp();
  const intactBytes = services.databaseDriver.fileBytes!;
  const corruptBytes = intactBytes.slice().fill(0xff, byteOffset, byteOffset + 100);
  services.databaseDriver.fileBytes = corruptBytes.slice();
  await renderApp({ services });
  return { databaseDriver: services.databaseDriver, intactBytes, corruptBytes };
}

async function resetLocalData() {
  await pressButton('Reset local data');
  await advanceTime(CONFIRMATION_DELAY_MS);
  await pressButton('Delete and start afresh');
}

describe('corrupt storage', () => {
  it.each([
    { region: 'header', byteOffset: 0 },
    { region: 'page', byteOffset: 2 * PAGE_SIZE },
  ])('recovers from a bad $region with Reset local data', async ({ byteOffset }) => {
    await renderWithCorruptFile(byteOffset);
    expect(screen.getByRole('heading', { name: 'Your saved data is damaged' })).toBeVisible();

    await resetLocalData();

    expect(await screen.findByText('0/91 lessons')).toBeVisible();
  });

  it('recovers from a corrupt page that is first read after the start', async () => {
    const database = await openTestDatabase();
    const [[rootPage]] = await database.read((reader) =>
      reader.values(sql`SELECT rootpage FROM sqlite_schema WHERE name = 'answer_events_by_item'`),
    );
    await renderWithCorruptFile((rootPage - 1) * PAGE_SIZE);
    expect(screen.getByText('4/91 lessons')).toBeVisible();

    await openRoute({ name: 'PracticeRound', params: { type: 'level' } });
    await resetLocalData();

    expect(await screen.findByText('0/91 lessons')).toBeVisible();
  });

  it('keeps the file when the reset is cancelled', async () => {
    const { databaseDriver, corruptBytes } = await renderWithCorruptFile();

    await pressButton('Reset local data');
    await pressButton('Cancel');

    expect(Buffer.compare(databaseDriver.fileBytes!, corruptBytes)).toBe(0);
  });

  it('opens the stored progress on Try again once the file is readable', async () => {
    const { databaseDriver, intactBytes } = await renderWithCorruptFile();
    databaseDriver.fileBytes = intactBytes;

    await pressButton('Try again');

    expect(await screen.findByText('4/91 lessons')).toBeVisible();
  });

  it('reports that Try again failed', async () => {
    await renderWithCorruptFile();

    await pressButton('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent('Your saved data still does not open');
  });

  it('reports that the file could not be deleted', async () => {
    const { databaseDriver } = await renderWithCorruptFile();
    databaseDriver.deleteDatabase = () => Promise.reject(new Error('disk I/O error'));

    await resetLocalData();

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be reset/);
  });
});

describe('full disk', () => {
  it('asks for free space instead of a reset', async () => {
    const services = createTestServices();
    services.databaseDriver.shouldFail = (sql) => sql === 'commit';

    await renderApp({ services });

    expect(screen.getByRole('heading', { name: 'Your phone is out of space' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Reset local data' })).toBeNull();
  });
});
