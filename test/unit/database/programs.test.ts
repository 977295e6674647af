import { deleteProgram, listPrograms } from '@/src/database/repositories/programList';
import {
  findTabProgram,
  saveProgram,
  selectTabProgram,
} from '@/src/database/repositories/programs';
import { openTestDatabase, readAllTables, type TestDatabase } from '@/test/support/testDatabase';

const EXAMPLES = [{ id: 'race', title: 'Snail race', code: 'race()', stdin: '3' }];

let database: TestDatabase;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function savePrograms(...programs: { id: string; name?: string; code?: string }[]) {
  for (const [index, program] of programs.entries()) {
    await database.write(saveProgram, { code: 'x = 1', stdin: 'Ada', ...program }, new Date(index));
  }
}

async function listNames() {
  return (await database.read(listPrograms, { searchText: '', limit: 10 })).map(({ name }) => name);
}

describe('saveProgram', () => {
  it('names the first unnamed program "Program 1"', async () => {
    await savePrograms({ id: 'a', name: 'Snail race' }, { id: 'b' });

    expect(await listNames()).toEqual(['Program 1', 'Snail race']);
  });

  it('numbers an unnamed program after the highest number in use', async () => {
    await savePrograms(
      { id: 'a', name: 'Program 10' },
      { id: 'b', name: 'Program 9' },
      { id: 'c' },
    );

    expect(await listNames()).toEqual(['Program 11', 'Program 9', 'Program 10']);
  });

  it('does not rename a saved program', async () => {
    await savePrograms({ id: 'a' }, { id: 'a' }, { id: 'a', name: 'Old name' });

    expect(await listNames()).toEqual(['Program 1']);
  });

  it('creates no row for blank code', async () => {
    await savePrograms({ id: 'a', code: ' \n' });

    expect((await database.read(readAllTables)).programs).toEqual([]);
  });
});

describe('findTabProgram', () => {
  it('returns the selected example until it is edited', async () => {
    await database.write(selectTabProgram, { programId: 'new', exampleId: 'race' });

    expect(await database.read(findTabProgram, EXAMPLES)).toEqual({
      id: 'new',
      name: 'Snail race',
      code: 'race()',
      stdin: '3',
    });
  });

  it('returns a blank program once the last edited one that it fell back to is deleted', async () => {
    await savePrograms({ id: 'older' }, { id: 'newer' });

    await database.write(deleteProgram, { programId: 'newer', replacementId: 'blank' });

    expect(await database.read(findTabProgram, EXAMPLES)).toMatchObject({ id: 'blank', code: '' });
  });

  it('returns empty code and stdin for a new program', async () => {
    await savePrograms({ id: 'a' });
    await database.write(selectTabProgram, { programId: 'new' });

    expect(await database.read(findTabProgram, EXAMPLES)).toEqual({
      id: 'new',
      code: '',
      stdin: '',
    });
  });
});
