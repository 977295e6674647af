import { getSavedExerciseState } from '@/src/database/repositories/exerciseProgress';
import { listPrograms } from '@/src/database/repositories/programList';
import { findTabProgram, getProgram } from '@/src/database/repositories/programs';
import { createFixtureDriver } from '@/test/support/fixtureDriver';
import { catalog, openTestDatabase } from '@/test/support/testDatabase';

/** Runs `statements` on the version 2 fixture, and then migrates it. */
async function migrateVersion2(...statements: string[]) {
  const driver = await createFixtureDriver('version-2.sql', ...statements);
  const database = await openTestDatabase(driver);
  return {
    database,
    programs: await database.read(listPrograms, { searchText: '', limit: 10 }),
    tabProgram: await database.read(findTabProgram, catalog.playgroundExamples),
  };
}

const INPUT_CODE = 'name = input("Your name: ")\nfor letter in name:\n    print(letter.upper())\n';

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

    expect(await database.read(getProgram, 'draft-1')).toMatchObject({
      code: INPUT_CODE,
      stdin: 'Ada',
      updatedAt: new Date(1799352000000),
    });
  });

  it.each([
    ['drop the default stdin', 'input()', '42', ''],
    ['keep a stdin that only starts with the default', 'input()', '42\n7', '42\n7'],
    ['drop a stdin that their code does not read', 'print(1)', 'Ada', ''],
    ['keep a stdin that sys.stdin reads', 'sys.stdin.read()', 'Ada', 'Ada'],
    ['drop the line terminator of the last stdin line', 'input()', 'Zoë 🐍\n', 'Zoë 🐍'],
    ['keep a last stdin line that is empty', 'input()', 'Ada\n\n', 'Ada\n'],
  ])('%s', async (_name, code, stdin, expectedStdin) => {
    const { database } = await migrateVersion2(
      `INSERT INTO draft_history VALUES ('new', '${code}', '${stdin}', 0)`,
    );

    expect((await database.read(getProgram, 'new')).stdin).toBe(expectedStdin);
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
    ['other code than its history row', `code = 'input()'`, { code: 'input()', stdin: 'Ada' }],
    ['other stdin than its history row', `stdin = 'Bo'`, { code: INPUT_CODE, stdin: 'Bo' }],
    ['no history row', `history_id = 'new', code = 'input()'`, { code: 'input()', stdin: 'Ada' }],
  ])('include a new program for a tab draft with %s', async (_name, assignments, expected) => {
    const { database, tabProgram } = await migrateVersion2(
      `UPDATE playground_draft SET history_id = 'draft-1', code = '${INPUT_CODE}'`,
      `UPDATE playground_draft SET ${assignments}`,
    );

    expect(tabProgram).toMatchObject({ name: 'Program 5', ...expected });
    expect(await database.read(getProgram, 'draft-1')).toMatchObject({
      code: INPUT_CODE,
      stdin: 'Ada',
    });
  });

  it.each(['', ' \t\n'])('include no program for a tab draft whose code is %j', async (code) => {
    const { programs, tabProgram } = await migrateVersion2(
      `UPDATE playground_draft SET history_id = 'new', code = '${code}', stdin = '42'`,
    );

    expect(programs).toHaveLength(4);
    expect(tabProgram).toEqual({ id: 'new', code: '', stdin: '' });
  });

  it('include no program for an unedited example, which the tab still shows', async () => {
    const { code } = catalog.playgroundExamples.find(({ id }) => id === 'say-hello');

    const { programs, tabProgram } = await migrateVersion2(
      `UPDATE playground_draft SET history_id = 'new', code = '${code}', stdin = '42'`,
    );

    expect(programs).toHaveLength(4);
    expect(tabProgram).toEqual({ id: 'new', name: 'Say hello', code, stdin: '' });
  });

  it('keep the edited stdin of an example in the tab', async () => {
    const { code } = catalog.playgroundExamples.find(({ id }) => id === 'tiny-story');

    const { tabProgram } = await migrateVersion2(
      `UPDATE playground_draft SET code = '${code.replaceAll("'", "''")}', stdin = 'Bo'`,
    );

    expect(tabProgram).toMatchObject({ code, stdin: 'Bo' });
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

  it('keep an ordered line whose text changed in the bundle', async () => {
    const orderedLines = JSON.stringify(['print("Menu")', 'print("Apple tart")  # best seller']);
    const { database } = await migrateVersion2(
      `UPDATE exercise_progress SET ordered_lines = '${orderedLines}'`,
    );

    const { work } = await database.read(getSavedExerciseState, 'change-the-menu');

    expect(work.orderedLines).toEqual(['print("Menu")', 'print("Apple tart")']);
  });
});
