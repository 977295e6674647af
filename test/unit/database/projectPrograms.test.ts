import {
  deleteProgram,
  listPrograms,
  renameProgram,
} from '@/src/database/repositories/programList';
import { getProgram, saveProgram } from '@/src/database/repositories/programs';
import {
  ensureProjectProgram,
  listStartedProjectIds,
} from '@/src/database/repositories/projectPrograms';
import { openTestDatabase, type TestDatabase } from '@/test/support/testDatabase';

const now = new Date(0);

let database: TestDatabase;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function openProject(id = 'game') {
  const project = { id, title: 'Game', starterCode: 'secret = 50' };
  return database.read(getProgram, await database.write(ensureProjectProgram, project, now));
}

describe('ensureProjectProgram', () => {
  it('creates a program from the starter, without input', async () => {
    expect(await openProject()).toMatchObject({ name: 'Game', code: 'secret = 50', stdin: '' });
  });

  it('returns the same program after an edit and a rename', async () => {
    const { id } = await openProject();
    await database.write(saveProgram, { id, code: 'secret = 7', stdin: '' }, now);
    await database.write(renameProgram, { programId: id, name: 'Mine' });

    expect(await openProject()).toMatchObject({ name: 'Mine', code: 'secret = 7' });
  });

  it('starts from the starter again after a deletion', async () => {
    const { id } = await openProject();
    await database.write(saveProgram, { id, code: 'secret = 7', stdin: '' }, now);
    await database.write(deleteProgram, { programId: id, replacementId: 'new' });

    expect(await openProject()).toMatchObject({ code: 'secret = 50' });
  });

  it('creates one program for each project under concurrent calls', async () => {
    await Promise.all([openProject('game'), openProject('game'), openProject('quiz')]);

    expect(await database.read(listPrograms, { searchText: '', limit: 9 })).toHaveLength(2);
  });
});

describe('listStartedProjectIds', () => {
  it('ignores programs that belong to no project', async () => {
    await openProject('word-counter');
    await database.write(saveProgram, { id: 'other', code: 'pass', stdin: '' }, now);

    expect(await database.read(listStartedProjectIds)).toEqual(['word-counter']);
  });
});
