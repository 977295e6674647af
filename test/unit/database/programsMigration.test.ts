import { getSavedExerciseState } from '@/src/database/repositories/exerciseProgress';
import { listPrograms } from '@/src/database/repositories/programList';
import { findTabProgram, getProgram } from '@/src/database/repositories/programs';
import { createFixtureDriver } from '@/test/support/fixtureDriver';
import { openTestDatabase } from '@/test/support/testDatabase';

/** Runs `statements` on the version 2 fixture, and then migrates it. */
async function migrateVersion2(...statements: string[]) {
  const driver = await createFixtureDriver('version-2.sql', ...statements);
  const database = await openTestDatabase(driver);
  return {
    database,
    programs: await database.read(listPrograms, { searchText: '', limit: 10 }),
    tabProgram: await database.read(findTabProgram, []),
  };
}

const NEWEST_CODE = 'scores = [7, 9, 10]\ntotal = sum(scores)\nprint("Total: " + total)\n';

describe('the drafts of version 2', () => {
  it('become programs that are numbered from the oldest', async () => {
    const { programs } = await migrateVersion2();

    expect(programs.map(({ id, name }) => [id, name])).toEqual([
      ['draft-0', 'Program 4'],
      ['draft-1', 'Program 3'],
      ['draft-2', 'Program 2'],
      ['draft-3', 'Program 1'],
    ]);
  });

  it('keep their code, stdin and updatedAt', async () => {
    const { database } = await migrateVersion2();

    expect(await database.read(getProgram, 'draft-3')).toMatchObject({
      code: 'print("Hello!")',
      stdin: 'Ada',
      updatedAt: new Date(1799244000000),
    });
  });

  it.each(['program 1', 'hello!'])('are found by a search for %s', async (searchText) => {
    const { database } = await migrateVersion2();

    expect(await database.read(listPrograms, { searchText, limit: 10 })).toMatchObject([
      { id: 'draft-3' },
    ]);
  });

  it("open the program of the tab's history row", async () => {
    const { tabProgram } = await migrateVersion2(
      `UPDATE playground_draft SET history_id = 'draft-3', code = 'print("Hello!")'`,
    );

    expect(tabProgram).toMatchObject({ id: 'draft-3', name: 'Program 1' });
  });

  it.each([
    ['other code than its history row', `code = 'x = 1'`, { code: 'x = 1', stdin: 'Ada' }],
    ['other stdin than its history row', `stdin = 'Bo'`, { code: NEWEST_CODE, stdin: 'Bo' }],
    ['no code', `code = '', stdin = 'Bo'`, { code: '', stdin: 'Bo' }],
    ['no history row', `history_id = 'new', code = 'x = 1'`, { code: 'x = 1', stdin: 'Ada' }],
  ])('include a new program for a tab draft with %s', async (_name, assignments, expected) => {
    const { database, tabProgram } = await migrateVersion2(
      `UPDATE playground_draft SET ${assignments}`,
    );

    expect(tabProgram).toMatchObject({ name: 'Program 5', ...expected });
    expect(await database.read(getProgram, 'draft-0')).toMatchObject({
      code: NEWEST_CODE,
      stdin: 'Ada',
    });
  });

  it('include no new program for a cleared tab', async () => {
    const { programs, tabProgram } = await migrateVersion2(
      `UPDATE playground_draft SET history_id = 'new', code = '', stdin = ''`,
    );

    expect(programs).toHaveLength(4);
    expect(tabProgram).toEqual({ id: 'new', code: '', stdin: '' });
  });

  it('open the newest program in a tab that had no draft', async () => {
    const { tabProgram } = await migrateVersion2('DELETE FROM playground_draft');

    expect(tabProgram.id).toBe('draft-0');
  });
});

describe('the exercises of version 2', () => {
  it('keep the mode of the one that was started last', async () => {
    const { database } = await migrateVersion2(
      `INSERT INTO exercise_progress VALUES ('last', 'lineOrdering', '', '[]', 0, NULL)`,
    );

    expect((await database.read(getSavedExerciseState, 'next')).lastMode).toBe('lineOrdering');
  });
});
