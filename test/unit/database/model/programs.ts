import * as fc from 'fast-check';

import {
  deleteProgramFile,
  listProgramFiles,
  replaceProgramFiles,
} from '@/src/database/repositories/programFiles';
import {
  deleteProgram,
  duplicateProgram,
  listPrograms,
  renameProgram,
  restoreProgram,
} from '@/src/database/repositories/programList';
import { findTabProgram, saveProgram, saveTabProgram } from '@/src/database/repositories/programs';
import { listVersions } from '@/src/database/repositories/programVersions';
import { ensureProjectProgram } from '@/src/database/repositories/projectPrograms';

import {
  defineCommand,
  getNow,
  itemIndexes,
  selectItem,
  type FeatureModel,
  type Model,
} from './command';

const FILE_PATHS = ['a.txt', 'data/b.db'];

const programIds = fc.constantFrom('first', 'second', 'project-quiz');
const names = fc.constantFrom('Dice game', 'Quiz');
const saveInputs = fc.record({
  program: fc.record({
    id: programIds,
    name: names,
    code: fc.oneof(fc.constantFrom('', ' \n', 'print("🐍")\r\n'), fc.string()),
    stdin: fc.string(),
  }),
  versionCodes: fc.subarray(['old = 1', 'old = 2'], { maxLength: 1 }),
  isTab: fc.boolean(),
});

function getTabProgramId({ tabProgramId, programs }: Model['expected']) {
  const [lastEdited] = [...programs.values()].sort(
    (left, right) => right.updatedAt.getTime() - left.updatedAt.getTime(),
  );
  return tabProgramId ?? lastEdited?.id;
}

function selectProgram({ expected }: Model, index: number) {
  return selectItem([...expected.programs.values()], index);
}

/** These need a stored program. */
const LIST_COMMANDS = [
  defineCommand(
    'rename program',
    2,
    fc.tuple(itemIndexes, names),
    async (model, database, [index, name]) => {
      const program = selectProgram(model, index);
      await database.write(renameProgram, { programId: program.id, name });
      program.name = name;
    },
  ),
  defineCommand('duplicate program', 2, itemIndexes, async (model, database, index) => {
    const original = selectProgram(model, index);
    const [id, name, updatedAt] = [`copy-${model.commandIndex}`, 'Copy', getNow(model)];
    await database.write(duplicateProgram, { programId: original.id, copyId: id, name }, updatedAt);
    model.expected.programs.set(id, { ...original, id, name, updatedAt, versionCodes: [] });
  }),
  defineCommand(
    'delete program',
    2,
    fc.tuple(itemIndexes, fc.boolean()),
    async (model, database, [index, shouldUndo]) => {
      const programId = selectProgram(model, index).id;
      const deletion = await database.write(deleteProgram, { programId, replacementId: 'new' });
      if (getTabProgramId(model.expected) === programId) {
        model.expected.tabProgramId = shouldUndo ? programId : 'new';
      }
      if (shouldUndo) return database.write(restoreProgram, deletion);
      model.expected.programs.delete(programId);
    },
  ),
  defineCommand('delete file', 2, itemIndexes, async (model, database, index) => {
    const program = selectProgram(model, index);
    await database.write(deleteProgramFile, { programId: program.id, path: 'a.txt' });
    program.filePaths = program.filePaths.filter((path) => path !== 'a.txt');
  }),
];

export const programModel: FeatureModel = {
  commands: [
    defineCommand(
      'save program',
      4,
      saveInputs,
      async (model, database, { program, versionCodes, isTab }) => {
        const updatedAt = getNow(model);
        const versions = versionCodes.map((code) => ({ kind: 'edit' as const, code }));
        await database.write(
          isTab ? saveTabProgram : saveProgram,
          { ...program, versions },
          updatedAt,
        );
        const stored = model.expected.programs.get(program.id);
        if (stored || /\S/.test(program.code) || versions.length > 0) {
          model.expected.programs.set(program.id, {
            ...program,
            updatedAt,
            name: stored?.name ?? program.name,
            versionCodes: [...new Set([...versionCodes, ...(stored?.versionCodes ?? [])])],
            filePaths: stored?.filePaths ?? [],
          });
        }
        if (isTab) model.expected.tabProgramId = program.id;
      },
    ),
    defineCommand(
      'open project starter',
      1,
      fc.constant('ask()'),
      async (model, database, code) => {
        const [id, name, updatedAt] = ['project-quiz', 'Quiz', getNow(model)];
        await database.write(
          ensureProjectProgram,
          { id: 'quiz', title: name, starterCode: code },
          updatedAt,
        );
        if (model.expected.programs.has(id)) return;
        const program = { id, name, code, stdin: '', updatedAt, versionCodes: [], filePaths: [] };
        model.expected.programs.set(id, program);
      },
    ),
    defineCommand(
      'replace files',
      2,
      fc.tuple(programIds, fc.subarray(FILE_PATHS)),
      async ({ expected }, database, [programId, paths]) => {
        const files = paths.map((path) => ({ path, base64: 'YQ==' }));
        await database.write(replaceProgramFiles, { programId, files });
        const program = expected.programs.get(programId);
        if (program) program.filePaths = paths;
      },
    ),
    ...LIST_COMMANDS.map((command) => ({
      ...command,
      check: ({ expected }: Model) => expected.programs.size > 0,
    })),
  ],

  async assertState({ expected }, database) {
    const listed = [...expected.programs.values()]
      .sort((left, right) => right.updatedAt.getTime() - left.updatedAt.getTime())
      .map(({ id, name, code, updatedAt, filePaths }) => ({
        id,
        name,
        updatedAt,
        codePrefix: code,
        fileCount: filePaths.length,
      }));
    expect(await database.read(listPrograms, { searchText: '', limit: 99 })).toMatchObject(listed);
    expect(await database.read(listPrograms, { searchText: 'dice game', limit: 99 })).toMatchObject(
      listed.filter(({ name }) => name === 'Dice game'),
    );

    for (const { id, versionCodes, filePaths } of expected.programs.values()) {
      const versions = await database.read(listVersions, `program/${id}`);
      const files = await database.read(listProgramFiles, id);
      expect(versions.map(({ code }) => code)).toEqual(versionCodes);
      expect(files.map(({ path }) => path)).toEqual(filePaths);
    }

    const expectedId = getTabProgramId(expected);
    const expectedProgram = expected.programs.get(expectedId);
    const tabProgram = await database.read(findTabProgram, []);
    expect(tabProgram?.id).toBe(expectedId);
    expect(tabProgram?.code ?? '').toBe(expectedProgram?.code ?? '');
    if (expectedProgram) expect(tabProgram.stdin).toBe(expectedProgram.stdin);
  },
};
