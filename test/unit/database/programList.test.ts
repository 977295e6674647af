import { listPrograms } from '@/src/database/repositories/programList';
import { saveProgram } from '@/src/database/repositories/programs';
import { openTestDatabase, type TestDatabase } from '@/test/support/testDatabase';

/** Oldest first. */
const CODES_BY_NAME = {
  Star: 'draw()',
  Café: 'print("Привет")',
  Remainder: 'start = 7 % 2\n\nprint(start)\n\n',
  "Ada's quiz": 'high_score = 0',
  Long: 'pass\n'.repeat(1000),
};

let database: TestDatabase;

beforeAll(async () => {
  database = await openTestDatabase();
  for (const [index, [name, code]] of Object.entries(CODES_BY_NAME).entries()) {
    await database.write(saveProgram, { id: name, name, code, stdin: '' }, new Date(index));
  }
});

function searchPrograms(searchText: string, limit = 10) {
  return database.read(listPrograms, { searchText, limit });
}

describe('listPrograms', () => {
  it.each([
    ['CAFE', ['Café']],
    ['cafe\u0301', ['Café']],
    ['привет', ['Café']],
    ['%', ['Remainder']],
    ['_', ["Ada's quiz"]],
    [' ada’s  quiz\n', ["Ada's quiz"]],
    ['*', []],
  ])('finds %j in %j', async (searchText, expectedNames) => {
    expect((await searchPrograms(searchText)).map(({ name }) => name)).toEqual(expectedNames);
  });

  it('lists a match in the name before a newer match in the code', async () => {
    expect(await searchPrograms('star')).toMatchObject([{ name: 'Star' }, { name: 'Remainder' }]);
  });

  it('returns the newest programs up to limit for blank searchText', async () => {
    expect(await searchPrograms(' ', 2)).toMatchObject([{ name: 'Long' }, { name: "Ada's quiz" }]);
  });

  it('excludes trailing blank lines from lineCount', async () => {
    expect(await searchPrograms('Remainder')).toMatchObject([{ lineCount: 3 }]);
  });

  it('returns only the start of long code', async () => {
    const [{ codePrefix }] = await searchPrograms('Long');

    expect(codePrefix).toHaveLength(400);
  });
});
